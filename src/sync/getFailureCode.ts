import { HttpStatusCode } from 'axios';
import { getErrorCode, getErrorIssues, getErrorStatus, isConnectionError } from '@/api/errors';

const RETRYABLE_CLIENT_STATUSES: number[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

function isRetryable(error: unknown): boolean {
  const status = getErrorStatus(error);
  if (status === undefined) return isConnectionError(error);
  return status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Returns why a write was refused, or null when a later attempt can succeed unchanged. */
export function getFailureCode(error: unknown): string | null {
  if (isRetryable(error)) return null;
  return getErrorIssues(error)[0]?.code ?? getErrorCode(error) ?? 'unknown';
}
