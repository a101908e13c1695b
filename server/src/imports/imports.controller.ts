import { Body, Controller, HttpStatus, Post } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type ImportRequest,
  importRequestSchema,
  type ImportSummary,
  importSummarySchema,
} from './imports.dto.js';
import { ImportsService } from './imports.service.js';

export const IMPORTS_PATH = '/imports';

@Controller(IMPORTS_PATH)
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post()
  @RespondsWith(HttpStatus.OK, importSummarySchema)
  importFile(
    @CurrentUser() user: UserRow,
    @Body({ schema: importRequestSchema }) body: ImportRequest,
  ): Promise<ImportSummary> {
    return this.imports.importFile(user, body);
  }
}
