import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type Queue, type SendOptions } from 'pg-boss';
import { Database } from '../database/database.js';

/** Without burstWhenBatchFull, a worker handles one job per polling interval, whatever the backlog. */
const WORK_OPTIONS = { burstWhenBatchFull: true, pollingIntervalSeconds: 1 };

/** Background jobs in PostgreSQL. Features register workers in onApplicationBootstrap. */
@Injectable()
export class JobQueue implements OnModuleInit, OnModuleDestroy {
  private readonly boss: PgBoss;
  private readonly logger = new Logger(JobQueue.name);

  constructor(private readonly database: Database) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => database.pool.query(text, values) },
      migrate: false,
    });
    this.boss.on('error', (error) => this.logger.error({ err: error }, 'Job queue failed'));
  }

  async onModuleInit(): Promise<void> {
    await this.boss.start();
  }

  /** Waits for running jobs. The pool closes later, in onApplicationShutdown. */
  async onModuleDestroy(): Promise<void> {
    await this.boss.stop();
  }

  async registerWorker<Payload>(
    queueName: string,
    handleJob: (payload: Payload) => Promise<void>,
    queueOptions: Omit<Queue, 'name'> = {},
  ): Promise<void> {
    await this.boss.createQueue(queueName, queueOptions);
    await this.boss.work<Payload>(queueName, WORK_OPTIONS, async (jobs) => {
      try {
        for (const job of jobs) await handleJob(job.data);
      } catch (error) {
        this.logger.error({ err: error, queueName }, 'Job failed');
        // pg-boss stores the thrown error, and the original can quote members' data.
        throw new Error(`Job in queue ${queueName} failed`);
      }
    });
  }

  /** Runs handleJob in one process each time that cronExpression (UTC) matches. */
  async registerSchedule(
    queueName: string,
    cronExpression: string,
    handleJob: () => Promise<void>,
  ): Promise<void> {
    await this.registerWorker(queueName, handleJob);
    await this.boss.schedule(queueName, cronExpression);
  }

  /** Inside runInTransaction, the job exists only if the transaction commits. */
  async enqueueJob(queueName: string, payload: object, options: SendOptions = {}): Promise<void> {
    const db = fromDrizzle(this.database.client, sql);
    await this.boss.send(queueName, payload, { ...options, db });
  }
}
