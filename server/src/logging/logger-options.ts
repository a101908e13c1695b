import type { Params } from 'nestjs-pino';
import type { Config } from '../config/config.js';
import { serializeError } from './serialize-error.js';

/** Automatic request logs contain URLs and headers, so RequestLogger writes them instead. */
export function createLoggerOptions(config: Config): Params {
  return {
    pinoHttp: {
      level: config.LOG_LEVEL,
      wrapSerializers: false,
      serializers: { err: serializeError },
    },
    forRoutes: [],
  };
}
