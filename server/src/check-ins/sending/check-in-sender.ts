import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import {
  OPTED_OUT_ERROR_CODE,
  TelephonyClient,
  TelephonyError,
} from '../../telephony/telephony.client.js';
import { Clock } from '../../time/clock.js';
import { toLocalDate } from '../../time/local-date.js';
import { CheckInsRepository } from '../check-ins.repository.js';
import type { CheckInRow } from '../check-ins.table.js';
import { buildCheckInText } from '../replies/sms-texts.js';
import type { StoredSchedule } from '../schedules/schedules.dto.js';
import { type Recipient, SchedulesRepository } from '../schedules/schedules.repository.js';

/** Only `throttled` is safe to retry: after `failed`, the provider may have sent it anyway. */
type SendOutcome = 'sent' | 'duplicate' | 'opted_out' | 'throttled' | 'failed';

/** Everything that goes to a check-in number passes through here, which enforces its opt-out. */
@Injectable()
export class CheckInSender {
  private readonly logger = new Logger(CheckInSender.name);

  constructor(
    private readonly checkIns: CheckInsRepository,
    private readonly schedules: SchedulesRepository,
    private readonly telephony: TelephonyClient,
    private readonly clock: Clock,
  ) {}

  async sendScheduledCheckIn(recipient: Recipient, occurrenceKey: string): Promise<SendOutcome> {
    const lastWeighIn = await this.checkIns.findLastAcceptedWeighIn(recipient.user.id);
    const today = toLocalDate(this.clock.now(), recipient.user.timeZone);
    const asksForWeight = lastWeighIn?.localDate !== today;
    return this.sendCheckIn(recipient, { occurrenceKey, asksForWeight });
  }

  sendTestCheckIn(recipient: Recipient): Promise<SendOutcome> {
    return this.sendCheckIn(recipient, { occurrenceKey: null, asksForWeight: true });
  }

  sendText(schedule: StoredSchedule, text: string): Promise<SendOutcome> {
    return this.sendRequest(schedule, () =>
      this.telephony.sendCheckInMessage(schedule.phone, text),
    );
  }

  private async sendCheckIn(
    { user, schedule }: Recipient,
    fields: Pick<CheckInRow, 'occurrenceKey' | 'asksForWeight'>,
  ): Promise<SendOutcome> {
    const createdAt = this.clock.now();
    const checkIn = await this.checkIns.insertCheckIn({ ...fields, userId: user.id, createdAt });
    if (!checkIn) return 'duplicate';

    const outcome =
      schedule.channel === 'sms'
        ? await this.sendText(schedule, buildCheckInText(checkIn.asksForWeight, user.unit))
        : await this.sendRequest(schedule, () =>
            this.telephony.startCall(schedule.phone, `calls/${checkIn.id}`),
          );
    if (outcome === 'sent') await this.schedules.updateSchedule(user.id, { lastSentAt: createdAt });
    if (outcome === 'throttled') await this.checkIns.deleteCheckIn(checkIn.id);
    return outcome;
  }

  private async sendRequest(
    schedule: StoredSchedule,
    callProvider: () => Promise<void>,
  ): Promise<SendOutcome> {
    if (schedule.isOptedOut) return 'opted_out';
    try {
      await callProvider();
      return 'sent';
    } catch (error) {
      const refusal = error instanceof TelephonyError ? error : undefined;
      if (refusal?.code === OPTED_OUT_ERROR_CODE) {
        await this.schedules.insertOptOut(schedule);
        return 'opted_out';
      }
      this.logger.error({ err: error }, 'Check-in delivery failed');
      return refusal?.status === HttpStatus.TOO_MANY_REQUESTS ? 'throttled' : 'failed';
    }
  }
}
