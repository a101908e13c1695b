import { HttpStatus, Injectable } from '@nestjs/common';
import { secondsInDay } from 'date-fns/constants';
import { CodesService } from '../../codes/codes.service.js';
import { ApiError, NotFoundError } from '../../http/api-error.js';
import type { Page } from '../../http/pagination.js';
import { type RateLimit, RateLimiter } from '../../rate-limit/rate-limiter.js';
import { TelephonyClient } from '../../telephony/telephony.client.js';
import { Clock } from '../../time/clock.js';
import type { UserRow } from '../../users/users.table.js';
import type { CheckInScheduleRow } from '../check-ins.table.js';
import { CheckInSender } from '../sending/check-in-sender.js';
import { findNextOccurrence } from './occurrences.js';
import { type SaveSchedule, type Schedule, type StoredSchedule } from './schedules.dto.js';
import { SchedulesRepository } from './schedules.repository.js';

const CODE_PURPOSE = 'check-in';
const CODES_PER_MEMBER: RateLimit = {
  name: 'check-in-codes',
  maxCount: 10,
  windowSeconds: secondsInDay,
};
const TESTS_PER_MEMBER: RateLimit = {
  name: 'check-in-tests',
  maxCount: 10,
  windowSeconds: secondsInDay,
};

@Injectable()
export class SchedulesService {
  constructor(
    private readonly repository: SchedulesRepository,
    private readonly sender: CheckInSender,
    private readonly codes: CodesService,
    private readonly telephony: TelephonyClient,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  async listSchedules(user: UserRow): Promise<Page<Schedule>> {
    const stored = await this.repository.findSchedule(user.id);
    return { items: stored ? [this.toSchedule(user, stored)] : [], nextCursor: null };
  }

  async saveSchedule(user: UserRow, body: SaveSchedule): Promise<Schedule> {
    if (!this.telephony.isAvailable) {
      const message = 'Check-ins require TELEPHONY_BASE_URL';
      throw new ApiError(HttpStatus.CONFLICT, 'telephony_unavailable', message);
    }
    await this.repository.upsertSchedule({
      ...body,
      ...this.computeTiming(user, body),
      userId: user.id,
      times: [...new Set(body.times)].toSorted(),
      days: [...new Set(body.days)].toSorted((first, second) => first - second),
    });
    return this.toSchedule(user, await this.getStoredSchedule(user));
  }

  deleteSchedule(user: UserRow, id: string): Promise<void> {
    return this.repository.deleteSchedule(user.id, id);
  }

  async requestCode(user: UserRow, clientAddress: string): Promise<void> {
    const { phone } = await this.getStoredSchedule(user);
    await this.rateLimiter.consume(CODES_PER_MEMBER, user.id);
    await this.codes.issueCode(CODE_PURPOSE, { type: 'phone', address: phone }, clientAddress);
  }

  async verifyPhone(user: UserRow, code: string): Promise<Schedule> {
    const schedule = await this.getStoredSchedule(user);
    await this.codes.redeemCode(CODE_PURPOSE, { type: 'phone', address: schedule.phone }, code);
    await this.repository.updateSchedule(user.id, this.computeTiming(user, schedule));
    await this.repository.markVerified(user.id, schedule.phone);
    return this.toSchedule(user, await this.getStoredSchedule(user));
  }

  async sendTestCheckIn(user: UserRow): Promise<void> {
    const schedule = await this.getStoredSchedule(user);
    if (!schedule.isVerified) {
      throw new ApiError(HttpStatus.CONFLICT, 'phone_unverified', 'phone is not verified');
    }
    await this.rateLimiter.consume(TESTS_PER_MEMBER, user.id);
    const outcome = await this.sender.sendTestCheckIn({ user, schedule });
    if (outcome === 'opted_out') {
      throw new ApiError(HttpStatus.CONFLICT, 'phone_opted_out', 'phone has opted out');
    }
    if (outcome !== 'sent') {
      const message = `Check-in delivery by ${schedule.channel} failed`;
      throw new ApiError(HttpStatus.SERVICE_UNAVAILABLE, 'delivery_failed', message);
    }
  }

  /** The stored nextDueAt can be stale after an opt-out or a change of time zone. */
  private toSchedule(user: UserRow, stored: StoredSchedule): Schedule {
    const isSending = stored.active && stored.isVerified && !stored.isOptedOut;
    return {
      ...stored,
      senderPhone: this.telephony.checkInSender,
      lastSentAt: stored.lastSentAt?.toISOString() ?? null,
      nextDueAt: isSending ? this.computeTiming(user, stored).nextDueAt.toISOString() : null,
    };
  }

  private computeTiming(
    { timeZone }: UserRow,
    schedule: SaveSchedule,
  ): Pick<CheckInScheduleRow, 'effectiveFrom' | 'nextDueAt' | 'timeZone'> {
    const now = this.clock.now();
    const { dueAt } = findNextOccurrence(schedule, timeZone, now);
    return { effectiveFrom: now, nextDueAt: dueAt, timeZone };
  }

  private async getStoredSchedule(user: UserRow): Promise<StoredSchedule> {
    const schedule = await this.repository.findSchedule(user.id);
    if (!schedule) throw new NotFoundError('Check-in schedule');
    return schedule;
  }
}
