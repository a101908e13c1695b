import { Inject, Injectable } from '@nestjs/common';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import { CONFIG, type Config } from '../config/config.js';
import { ValidationError } from '../http/api-error.js';
import { type RateLimit, RateLimiter } from '../rate-limit/rate-limiter.js';
import { toClientNetwork } from '../rate-limit/to-client-network.js';
import type { Destination } from './code-sender.js';

const REQUESTS_PER_DESTINATION: RateLimit = {
  name: 'code-requests',
  maxCount: 5,
  windowSeconds: secondsInHour,
};
/** A correct code does not reset it, because whoever profits from a message can also read it. */
const MESSAGES_PER_PHONE: RateLimit = {
  name: 'sms-codes',
  maxCount: 20,
  windowSeconds: secondsInDay,
};
/** Counts across codes, so a resend grants no new guesses. Only a correct code resets it. */
const ATTEMPTS_PER_DESTINATION: RateLimit = {
  name: 'code-attempts',
  maxCount: 10,
  windowSeconds: 3 * secondsInHour,
};

/** Throws ValidationError for a premium-rate or satellite number, which only toll fraud uses. */
function requireCountry(phone: string): string {
  const phoneNumber = parsePhoneNumberWithError(phone);
  if (phoneNumber.country && phoneNumber.getType() !== 'PREMIUM_RATE') return phoneNumber.country;
  const message = 'Must not be a premium-rate or satellite number';
  throw new ValidationError([{ path: 'phone', code: 'invalid_value', message }]);
}

/** Limits guesses, unsolicited messages and the cost of SMS. */
@Injectable()
export class CodeLimiter {
  private readonly requestsPerClient: RateLimit;
  private readonly messagesPerCountry: RateLimit;

  constructor(
    private readonly rateLimiter: RateLimiter,
    @Inject(CONFIG) config: Config,
  ) {
    this.requestsPerClient = {
      name: 'client-code-requests',
      maxCount: config.CODE_REQUESTS_PER_CLIENT_PER_HOUR,
      windowSeconds: secondsInHour,
    };
    this.messagesPerCountry = {
      name: 'country-sms-codes',
      maxCount: config.SMS_CODES_PER_COUNTRY_PER_HOUR,
      windowSeconds: secondsInHour,
    };
  }

  async countRequest({ type, address }: Destination, clientAddress: string): Promise<void> {
    const country = type === 'phone' ? requireCountry(address) : undefined;
    await this.rateLimiter.consume(this.requestsPerClient, toClientNetwork(clientAddress));
    await this.rateLimiter.consume(REQUESTS_PER_DESTINATION, address);
    if (!country) return;
    await this.rateLimiter.consume(MESSAGES_PER_PHONE, address);
    await this.rateLimiter.consume(this.messagesPerCountry, country);
  }

  /** Retries during a delivery outage must not lock the destination out once it ends. */
  refundRequest({ address }: Destination): Promise<void> {
    return this.rateLimiter.refund(REQUESTS_PER_DESTINATION, address);
  }

  countAttempt({ address }: Destination): Promise<void> {
    return this.rateLimiter.consume(ATTEMPTS_PER_DESTINATION, address);
  }

  async resetDestination({ address }: Destination): Promise<void> {
    await this.rateLimiter.reset(ATTEMPTS_PER_DESTINATION, address);
    await this.rateLimiter.reset(REQUESTS_PER_DESTINATION, address);
  }
}
