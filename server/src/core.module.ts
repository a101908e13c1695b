import { type DynamicModule, Module } from '@nestjs/common';
import { LoggerModule } from 'nestjs-pino';
import { CONFIG, type Config } from './config/config.js';
import { Database } from './database/database.js';
import { HttpConventionsModule } from './http/http-conventions.module.js';
import { JobQueue } from './jobs/job-queue.js';
import { createLoggerOptions } from './logging/logger-options.js';
import { RateLimiter } from './rate-limit/rate-limiter.js';
import { PurchaseVerifier } from './subscription/purchase-verifier.js';
import { Clock } from './time/clock.js';

/** What an entry point supplies to the application. */
export interface AppDependencies {
  config: Config;
  clock: Clock;
  /** Null when no store adapter exists, which makes purchases unavailable. */
  purchaseVerifier: PurchaseVerifier | null;
}

/** Infrastructure that every feature module can inject without importing it. */
@Module({})
export class CoreModule {
  static register({ config, clock, purchaseVerifier }: AppDependencies): DynamicModule {
    return {
      module: CoreModule,
      global: true,
      imports: [LoggerModule.forRoot(createLoggerOptions(config)), HttpConventionsModule],
      providers: [
        { provide: CONFIG, useValue: config },
        { provide: Clock, useValue: clock },
        { provide: PurchaseVerifier, useValue: purchaseVerifier },
        Database,
        JobQueue,
        RateLimiter,
      ],
      exports: [CONFIG, Clock, PurchaseVerifier, Database, JobQueue, RateLimiter],
    };
  }
}
