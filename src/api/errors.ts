import { type AxiosError, isAxiosError } from 'axios';
import errorMessages from '@/locales/en/errors.json';
import { i18n } from '@/locales/i18n';
import type { ErrorBody, Issue } from './generated/client.schemas';

function getResponse(error: unknown): AxiosError<Partial<ErrorBody> | null>['response'] {
  return isAxiosError<Partial<ErrorBody> | null>(error) ? error.response : undefined;
}

function hasMessage(code: string | undefined): code is keyof typeof errorMessages.codes {
  return code !== undefined && code in errorMessages.codes;
}

/** True when no response arrived: offline, unreachable or timed out. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

export function getErrorStatus(error: unknown): number | undefined {
  return getResponse(error)?.status;
}

export function getErrorCode(error: unknown): string | undefined {
  return getResponse(error)?.data?.code;
}

export function getErrorIssues(error: unknown): Issue[] {
  return getResponse(error)?.data?.issues ?? [];
}

/** Returns a sentence for the member that names the cause of a failed request. */
export function describeError(error: unknown): string {
  if (isConnectionError(error)) return i18n.t('errors.needsConnection');
  if (getErrorCode(error) === 'rate_limited') {
    const retryAfterSeconds = Number(getResponse(error)?.headers['retry-after'] ?? 60);
    return i18n.t('errors.rateLimited', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  const code = [getErrorIssues(error)[0]?.code, getErrorCode(error)].find(hasMessage);
  return code ? i18n.t(`errors.codes.${code}`) : i18n.t('errors.unexpected');
}
