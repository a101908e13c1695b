import { createHmac, randomInt } from 'node:crypto';
import { HttpStatus, Inject, Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { CONFIG, type Config } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import { JobQueue } from '../jobs/job-queue.js';
import { Clock } from '../time/clock.js';
import { CodeLimiter } from './code-limiter.js';
import { CodeSender, type Destination } from './code-sender.js';
import { type CodeKey, CodesRepository } from './codes.repository.js';

const CODE_LENGTH = 6;
const CODE_VALIDITY_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

/** One-time codes that prove control of an email address or phone number. */
@Injectable()
export class CodesService implements OnApplicationBootstrap {
  constructor(
    private readonly repository: CodesRepository,
    private readonly sender: CodeSender,
    private readonly limiter: CodeLimiter,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.registerSchedule('delete-expired-codes', '5 * * * *', () =>
      this.repository.deleteExpiredCodes(this.clock.now()),
    );
  }

  /** Sends a new code, which replaces any earlier one for the same purpose and destination. */
  async issueCode(purpose: string, destination: Destination, clientAddress: string): Promise<void> {
    await this.limiter.countRequest(destination, clientAddress);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await this.repository.upsertCode({
      ...this.buildKey(purpose, destination),
      codeHash: this.computeHash(destination.address, code),
      attemptCount: 0,
      expiresAt: addMinutes(this.clock.now(), CODE_VALIDITY_MINUTES),
    });
    try {
      await this.sender.sendCode(destination, code, CODE_VALIDITY_MINUTES);
    } catch (error) {
      await this.limiter.refundRequest(destination);
      throw error;
    }
  }

  /** Uses up the code, or throws code_expired or code_invalid. */
  async redeemCode(purpose: string, destination: Destination, code: string): Promise<void> {
    const key = this.buildKey(purpose, destination);
    const stored = await this.repository.incrementAttemptCount(key);
    if (
      !stored ||
      stored.expiresAt <= this.clock.now() ||
      stored.attemptCount > MAX_ATTEMPTS_PER_CODE
    ) {
      throw new ApiError(
        HttpStatus.BAD_REQUEST,
        'code_expired',
        'No valid code exists; request a new one',
      );
    }
    await this.limiter.countAttempt(destination);
    if (
      !(await this.repository.deleteMatchingCode(key, this.computeHash(destination.address, code)))
    ) {
      throw new ApiError(HttpStatus.BAD_REQUEST, 'code_invalid', 'code does not match');
    }
    await this.limiter.resetDestination(destination);
  }

  private buildKey(purpose: string, destination: Destination): CodeKey {
    return { purpose, destinationHash: this.computeHash(destination.address) };
  }

  /** Keyed, because an unkeyed hash of six digits can be reversed by enumeration. */
  private computeHash(...parts: string[]): string {
    return createHmac('sha256', this.config.AUTH_SECRET).update(parts.join('\n')).digest('hex');
  }
}
