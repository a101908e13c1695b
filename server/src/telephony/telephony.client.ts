import { Inject, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { CONFIG, type Config } from '../config/config.js';

const REQUEST_TIMEOUT_MS = 8000;
const CHECK_IN_VALIDITY_SECONDS = 3600;

/** The provider's error code for a recipient who has opted out. */
export const OPTED_OUT_ERROR_CODE = 21_610;
export const WEBHOOK_PREFIX = 'webhooks/telephony';

const providerErrorSchema = z.object({ code: z.number() });

export class TelephonyError extends Error {
  /** code is the provider's error code, such as OPTED_OUT_ERROR_CODE. */
  constructor(
    readonly status: number,
    readonly code: number | undefined,
  ) {
    super(`Telephony request failed with status ${status} and code ${code}`);
  }
}

/** A client of the TwiML REST API at TELEPHONY_BASE_URL. It never retries, to avoid duplicates. */
@Injectable()
export class TelephonyClient {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  get isAvailable(): boolean {
    return this.config.TELEPHONY_BASE_URL !== undefined;
  }

  get checkInSender(): string {
    return this.config.TELEPHONY_CHECK_IN_SENDER ?? '';
  }

  /** Codes have their own sender, so that opting out of check-ins does not block sign-in. */
  async sendCodeMessage(to: string, text: string, validitySeconds: number): Promise<void> {
    await this.createResource('Messages', {
      To: to,
      From: this.config.TELEPHONY_CODE_SENDER ?? '',
      Body: text,
      ValidityPeriod: String(validitySeconds),
    });
  }

  async sendCheckInMessage(to: string, text: string): Promise<void> {
    await this.createResource('Messages', {
      To: to,
      From: this.checkInSender,
      Body: text,
      ValidityPeriod: String(CHECK_IN_VALIDITY_SECONDS),
      StatusCallback: this.buildWebhookUrl('message-status'),
    });
  }

  /** Once the call is answered, the provider requests its TwiML from webhookPath. */
  async startCall(to: string, webhookPath: string): Promise<void> {
    await this.createResource('Calls', {
      To: to,
      From: this.checkInSender,
      Url: this.buildWebhookUrl(webhookPath),
      MachineDetection: 'Enable',
    });
  }

  buildWebhookUrl(webhookPath: string): string {
    return `${this.config.PUBLIC_URL}/${WEBHOOK_PREFIX}/${webhookPath}`;
  }

  private async createResource(
    resourceName: 'Messages' | 'Calls',
    parameters: Record<string, string>,
  ): Promise<void> {
    const { TELEPHONY_BASE_URL, TELEPHONY_ACCOUNT_SID, TELEPHONY_AUTH_TOKEN } = this.config;
    const url = `${TELEPHONY_BASE_URL}/2010-04-01/Accounts/${TELEPHONY_ACCOUNT_SID}/${resourceName}.json`;
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        authorization: `Basic ${btoa(`${TELEPHONY_ACCOUNT_SID}:${TELEPHONY_AUTH_TOKEN}`)}`,
      },
      body: new URLSearchParams(parameters),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body: unknown = await response.json();
    if (!response.ok) {
      throw new TelephonyError(response.status, providerErrorSchema.safeParse(body).data?.code);
    }
  }
}
