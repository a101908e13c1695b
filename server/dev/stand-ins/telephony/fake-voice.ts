import { randomUUID } from 'node:crypto';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { MessageLog } from '../message-log.js';
import { sendWebhook } from './send-webhook.js';
import { TELEPHONY_ENVIRONMENT } from './telephony-environment.js';

const CHECK_IN_SENDER = TELEPHONY_ENVIRONMENT.TELEPHONY_CHECK_IN_SENDER;

const twimlParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
const twimlSchema = z.object({
  Response: z.object({
    Say: z.string().optional(),
    Gather: z.object({ action: z.url(), Say: z.string() }).optional(),
  }),
});

export interface Call {
  sid: string;
  phone: string;
  status: 'ringing' | 'in-progress';
  /** The webhook that receives the next event of the call. */
  webhookUrl: string;
}

/** The provider's voice service. It interprets Say and Gather; a phone has one call at a time. */
export class FakeVoice {
  private readonly callsByPhone = new Map<string, Call>();

  constructor(private readonly messageLog: MessageLog) {}

  listCalls(): Call[] {
    return [...this.callsByPhone.values()];
  }

  startCall(phone: string, webhookUrl: string): string {
    const sid = `CA${randomUUID()}`;
    this.callsByPhone.set(phone, { sid, phone, status: 'ringing', webhookUrl });
    this.messageLog.addMessage({ channel: 'call', to: phone, text: 'Incoming call' });
    return sid;
  }

  answerCall(phone: string, answeredBy: string): Promise<void> {
    return this.sendEvent(phone, { AnsweredBy: answeredBy });
  }

  /** With neither speech nor digits, the caller stayed silent. */
  sendInput(
    phone: string,
    { speech, digits }: { speech?: string; digits?: string },
  ): Promise<void> {
    const text = speech || digits || '(silence)';
    this.messageLog.addMessage({ channel: 'call', from: phone, to: CHECK_IN_SENDER, text });
    return this.sendEvent(phone, {
      ...(speech && { SpeechResult: speech }),
      ...(digits && { Digits: digits.replace(/#.*/, '') }),
    });
  }

  endCall(phone: string): void {
    this.callsByPhone.delete(phone);
  }

  private async sendEvent(phone: string, fields: Record<string, string>): Promise<void> {
    const call = this.callsByPhone.get(phone);
    if (!call) throw new Error(`Phone ${phone} has no call`);
    const callFields = { CallSid: call.sid, From: CHECK_IN_SENDER, To: phone };
    const twiml = await sendWebhook(call.webhookUrl, { ...callFields, ...fields });
    const { Say, Gather } = twimlSchema.parse(twimlParser.parse(twiml)).Response;

    const text = Gather?.Say ?? Say;
    if (text) this.messageLog.addMessage({ channel: 'call', to: phone, text });
    const webhookUrl = Gather?.action;
    if (webhookUrl) this.callsByPhone.set(phone, { ...call, status: 'in-progress', webhookUrl });
    else this.endCall(phone);
  }
}
