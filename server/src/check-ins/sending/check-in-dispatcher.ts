import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { JobQueue } from '../../jobs/job-queue.js';
import { TelephonyClient } from '../../telephony/telephony.client.js';
import { Clock } from '../../time/clock.js';
import { CheckInsRepository } from '../check-ins.repository.js';
import { findLastOccurrence, findNextOccurrence } from '../schedules/occurrences.js';
import { type Recipient, SchedulesRepository } from '../schedules/schedules.repository.js';
import { CheckInSender } from './check-in-sender.js';

/** An occurrence that is older than this is dropped, so downtime leaves no backlog. */
const MAX_DELAY_MINUTES = 15;
const BATCH_SIZE = 20;
const HISTORY_RETENTION_DAYS = 30;

@Injectable()
export class CheckInDispatcher implements OnApplicationBootstrap {
  constructor(
    private readonly schedules: SchedulesRepository,
    private readonly checkIns: CheckInsRepository,
    private readonly sender: CheckInSender,
    private readonly telephony: TelephonyClient,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.registerSchedule('send-check-ins', '* * * * *', () => this.sendDueCheckIns());
    await this.jobs.registerSchedule('delete-check-in-history', '20 3 * * *', () =>
      this.checkIns.deleteHistory(subDays(this.clock.now(), HISTORY_RETENTION_DAYS)),
    );
  }

  /** Safe to run concurrently, in any number of processes. */
  async sendDueCheckIns(): Promise<void> {
    if (!this.telephony.isAvailable) return;
    let cursorId: string | undefined;
    do {
      const batch = await this.schedules.listDueRecipients(this.clock.now(), BATCH_SIZE, cursorId);
      await Promise.all(batch.map((recipient) => this.processRecipient(recipient)));
      cursorId = batch.at(BATCH_SIZE - 1)?.schedule.id;
    } while (cursorId);
  }

  private async processRecipient(recipient: Recipient): Promise<void> {
    const { user, schedule } = recipient;
    const now = this.clock.now();
    const startTime = max([schedule.effectiveFrom, subMinutes(now, MAX_DELAY_MINUTES)]);
    const occurrence = findLastOccurrence(schedule, user.timeZone, startTime, now);
    if (occurrence) {
      const outcome = await this.sender.sendScheduledCheckIn(recipient, occurrence.key);
      // The schedule stays due, so the next run retries it.
      if (outcome === 'throttled') return;
    }
    const { dueAt } = findNextOccurrence(schedule, user.timeZone, now);
    await this.schedules.advanceSchedule(schedule, dueAt, user.timeZone);
  }
}
