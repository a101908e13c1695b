import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import { Database } from '../../database/database.js';
import { RateLimitError } from '../../http/api-error.js';
import { JobQueue } from '../../jobs/job-queue.js';
import { type RateLimit, RateLimiter } from '../../rate-limit/rate-limiter.js';
import { OPTED_OUT_ERROR_CODE } from '../../telephony/telephony.client.js';
import { Clock } from '../../time/clock.js';
import { CheckInsRepository } from '../check-ins.repository.js';
import { SchedulesRepository } from '../schedules/schedules.repository.js';
import { CheckInSender } from '../sending/check-in-sender.js';
import type { InboundMessage, MessageStatus } from '../webhooks.dto.js';
import { classifyConsentChange } from './consent-keywords.js';
import { ReplyRecorder } from './reply-recorder.js';
import { buildConfirmationText } from './sms-texts.js';

const QUEUE_NAME = 'process-check-in-reply';

/** Ends the loop that a phone's automatic replies would otherwise cause. */
const CONFIRMATIONS_PER_MEMBER: RateLimit = {
  name: 'check-in-confirmations',
  maxCount: 20,
  windowSeconds: secondsInHour,
};

interface ReplyJob {
  eventId: string;
}

@Injectable()
export class SmsRepliesService implements OnApplicationBootstrap {
  constructor(
    private readonly checkIns: CheckInsRepository,
    private readonly schedules: SchedulesRepository,
    private readonly recorder: ReplyRecorder,
    private readonly sender: CheckInSender,
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.registerWorker<ReplyJob>(QUEUE_NAME, (job) => this.processReply(job), {
      expireInSeconds: 120,
      retryLimit: 8,
      retryBackoff: true,
    });
  }

  /** Applies an opt-out or opt-in at once, and stores any other message for the worker. */
  async receiveMessage({ MessageSid, From, Body, OptOutType }: InboundMessage): Promise<void> {
    const consentChange = classifyConsentChange(Body, OptOutType);
    const schedule = await this.schedules.findVerifiedSchedule(From);
    // The provider has already answered a message that it classified as HELP.
    if (!schedule || OptOutType === 'HELP') return;

    await this.database.runInTransaction(async () => {
      const event = await this.checkIns.insertEvent({
        providerEventId: MessageSid,
        userId: schedule.userId,
        pendingText: consentChange ? null : Body,
        receivedAt: this.clock.now(),
      });
      if (!event) return;
      if (consentChange === 'opt_out') await this.schedules.insertOptOut(schedule);
      else if (consentChange === 'opt_in') await this.schedules.deleteOptOuts(From);
      else await this.jobs.enqueueJob(QUEUE_NAME, { eventId: event.id } satisfies ReplyJob);
    });
  }

  async receiveStatus({ MessageSid, To, ErrorCode }: MessageStatus): Promise<void> {
    if (ErrorCode !== OPTED_OUT_ERROR_CODE) return;
    const schedule = await this.schedules.findVerifiedSchedule(To);
    if (!schedule) return;

    await this.database.runInTransaction(async () => {
      const event = await this.checkIns.insertEvent({
        providerEventId: `${MessageSid}:${ErrorCode}`,
        userId: schedule.userId,
        receivedAt: this.clock.now(),
      });
      if (event) await this.schedules.insertOptOut(schedule);
    });
  }

  private async processReply({ eventId }: ReplyJob): Promise<void> {
    const stored = await this.checkIns.findEvent(eventId);
    if (!stored) return;
    const { user, event } = stored;
    if (event.pendingText === null) return;

    const reply = await this.recorder.recordReply(user, { ...event, text: event.pendingText });
    if (!(await this.checkIns.markEventProcessed(eventId))) return;
    await this.sendConfirmation(user.id, buildConfirmationText(reply, user.unit));
  }

  private async sendConfirmation(userId: string, text: string): Promise<void> {
    try {
      await this.rateLimiter.consume(CONFIRMATIONS_PER_MEMBER, userId);
    } catch (error) {
      if (error instanceof RateLimitError) return;
      throw error;
    }
    const schedule = await this.schedules.findSchedule(userId);
    if (schedule?.isVerified) await this.sender.sendText(schedule, text);
  }
}
