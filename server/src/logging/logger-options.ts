import type { Params } from 'nestjs-pino';
import type { LogFn, Logger } from 'pino';
import type { Config } from '../config/config.js';
import { serializeError } from './serialize-error.js';

/** For an entry with an error and no message, pino would log the error's own message. */
function logWithDefaultMessage(this: Logger, logArguments: Parameters<LogFn>, log: LogFn): void {
  const [entry, message] = logArguments;
  const hasError = entry instanceof Error || (entry instanceof Object && 'err' in entry);
  log.apply(this, hasError && message === undefined ? [entry, 'Unexpected error'] : logArguments);
}

/** Automatic request logs contain URLs and headers, so RequestLogger writes them instead. */
export function createLoggerOptions(config: Config): Params {
  return {
    pinoHttp: {
      level: config.LOG_LEVEL,
      wrapSerializers: false,
      serializers: { err: serializeError },
      hooks: { logMethod: logWithDefaultMessage },
    },
    forRoutes: [],
  };
}
