import type { INestApplicationContext } from '@nestjs/common';
import type { AdjustableClock } from '../adjustable-clock.js';
import type { MessageLog } from './message-log.js';

/** The options of each Fastify plugin that the dev console serves. */
export interface StandInContext {
  messageLog: MessageLog;
  clock: AdjustableClock;
  /** The API's origin, to which webhooks are sent. */
  apiUrl: string;
  /** The application starts after the stand-ins, so only route handlers can call this. */
  getApp: () => INestApplicationContext;
}
