import { randomUUID } from 'node:crypto';
import { WEBHOOK_PREFIX } from '../../../src/telephony/telephony.client.js';
import type { StandInContext } from '../stand-in-context.js';
import { sendWebhook } from './send-webhook.js';
import { TELEPHONY_ENVIRONMENT } from './telephony-environment.js';

const CHECK_IN_SENDER = TELEPHONY_ENVIRONMENT.TELEPHONY_CHECK_IN_SENDER;
const OPT_OUT_KEYWORD = /^(stop|stopall|unsubscribe|cancel|end|quit|revoke|optout)$/i;
const OPT_IN_KEYWORD = /^(start|unstop|yes)$/i;

/** The provider's SMS service, with its own opt-out list for the check-in sender. */
export class FakeMessaging {
  private readonly blockedNumbers = new Set<string>();

  constructor(private readonly context: StandInContext) {}

  /** Returns false when the recipient has opted out of messages from this sender. */
  deliverMessage(from: string, to: string, text: string): boolean {
    if (from === CHECK_IN_SENDER && this.blockedNumbers.has(to)) return false;
    this.context.messageLog.addMessage({ channel: 'sms', to, text });
    return true;
  }

  /** Opts phone out without notifying the server, as when the webhook is lost. */
  blockNumber(phone: string): void {
    this.blockedNumbers.add(phone);
  }

  async sendReply(from: string, text: string, messageSid = `SM${randomUUID()}`): Promise<void> {
    if (OPT_OUT_KEYWORD.test(text.trim())) this.blockedNumbers.add(from);
    if (OPT_IN_KEYWORD.test(text.trim())) this.blockedNumbers.delete(from);
    this.context.messageLog.addMessage({ channel: 'sms', from, to: CHECK_IN_SENDER, text });
    await sendWebhook(`${this.context.apiUrl}/${WEBHOOK_PREFIX}/messages`, {
      MessageSid: messageSid,
      From: from,
      To: CHECK_IN_SENDER,
      Body: text,
    });
  }
}
