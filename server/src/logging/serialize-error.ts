import { StartupError } from './startup-error.js';

interface SerializedError {
  type: string;
  message?: string;
  code?: string;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits the message, because database, SMTP and HTTP errors quote members' data in it. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: error instanceof StartupError ? error.message : undefined,
    code: 'code' in error ? String(error.code) : undefined,
    frames: stackLines.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
