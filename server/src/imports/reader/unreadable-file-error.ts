import { HttpStatus } from '@nestjs/common';
import { ApiError } from '../../http/api-error.js';

type UnreadableFileCode =
  | 'empty_file'
  | 'not_csv'
  | 'malformed_csv'
  | 'too_many_rows'
  | 'columns_not_found'
  | 'multiple_people';

export class UnreadableFileError extends ApiError {
  constructor(code: UnreadableFileCode, message: string) {
    super(HttpStatus.BAD_REQUEST, code, message);
  }
}
