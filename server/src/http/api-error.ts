import { HttpException, HttpStatus } from '@nestjs/common';
import { z } from 'zod';

const issueSchema = z
  .object({
    path: z.string(),
    code: z.string(),
    message: z.string(),
    limit: z.number().optional().describe('The violated bound, in the unit of the field'),
  })
  .meta({ id: 'Issue' });
export type Issue = z.infer<typeof issueSchema>;

export const errorBodySchema = z
  .object({ code: z.string(), message: z.string(), issues: z.array(issueSchema).optional() })
  .meta({ id: 'ErrorBody' });
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** An expected failure. The app translates code; message is for developers. */
export class ApiError extends HttpException {
  constructor(
    status: HttpStatus,
    readonly code: string,
    message: string,
    readonly issues?: Issue[],
  ) {
    super(message, status);
  }
}

export class ValidationError extends ApiError {
  constructor(issues: Issue[]) {
    const message = issues.map((issue) => `${issue.path}: ${issue.message}`).join('; ');
    super(HttpStatus.BAD_REQUEST, 'validation_failed', message, issues);
  }
}

/** Also the answer for another member's record, so that ids reveal nothing. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(HttpStatus.NOT_FOUND, 'not_found', `${resourceName} not found`);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    const message = `Rate limit exceeded; retry after ${retryAfterSeconds} seconds`;
    super(HttpStatus.TOO_MANY_REQUESTS, 'rate_limited', message);
  }
}
