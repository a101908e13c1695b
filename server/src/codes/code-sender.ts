import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { MailClient } from '../mail/mail.client.js';
import { TelephonyClient } from '../telephony/telephony.client.js';

export interface Destination {
  type: 'email' | 'phone';
  address: string;
}

@Injectable()
export class CodeSender {
  private readonly logger = new Logger(CodeSender.name);

  constructor(
    private readonly mail: MailClient,
    private readonly telephony: TelephonyClient,
  ) {}

  async sendCode(
    { type, address }: Destination,
    code: string,
    validityMinutes: number,
  ): Promise<void> {
    if (type === 'phone' && !this.telephony.isAvailable) {
      throw new ApiError(
        HttpStatus.CONFLICT,
        'telephony_unavailable',
        'TELEPHONY_BASE_URL is not set',
      );
    }
    const subject = `${code} is your Trendward code`;
    const text = `${subject}. It expires in ${validityMinutes} minutes. If you didn't ask for it, you can ignore this message.`;
    try {
      if (type === 'email') await this.mail.sendMail({ to: address, subject, text });
      else await this.telephony.sendCodeMessage(address, text, validityMinutes * 60);
    } catch (error) {
      this.logger.error({ err: error, type }, 'Code delivery failed');
      throw new ApiError(
        HttpStatus.SERVICE_UNAVAILABLE,
        'delivery_failed',
        `Code delivery by ${type} failed`,
      );
    }
  }
}
