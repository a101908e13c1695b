export type HealthErrorCode = 'permission_denied' | 'rate_limited' | 'read_failed';

export class HealthError extends Error {
  constructor(
    readonly code: HealthErrorCode,
    cause?: unknown,
  ) {
    super(`Health store request failed: ${code}`, { cause });
    this.name = 'HealthError';
  }
}
