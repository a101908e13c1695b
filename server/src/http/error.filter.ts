import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ApiError, type ErrorBody, RateLimitError } from './api-error.js';

/** Gives every failure the ErrorBody format, and hides the detail of unexpected ones. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const error = this.toApiError(exception, reply.request.id);
    if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
    const body: ErrorBody = { code: error.code, message: error.message, issues: error.issues };
    reply.status(error.getStatus()).type('application/json').send(body);
  }

  private toApiError(exception: unknown, requestId: string): ApiError {
    if (exception instanceof ApiError) return exception;
    if (exception instanceof HttpException) {
      const status = exception.getStatus();
      return new ApiError(status, (HttpStatus[status] ?? 'error').toLowerCase(), exception.message);
    }
    this.logger.error({ err: exception, requestId }, 'Request failed');
    const message = `Internal error in request ${requestId}`;
    return new ApiError(HttpStatus.INTERNAL_SERVER_ERROR, 'internal_error', message);
  }
}
