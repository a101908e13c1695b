import type { CrashReporter } from '@/services/crashReporter/crashReporter.types';

export interface FakeCrashReporter extends CrashReporter {
  recordedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const recordedErrors: unknown[] = [];
  return { recordedErrors, recordError: (error) => void recordedErrors.push(error) };
}
