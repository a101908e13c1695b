import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { CONFIG, type Config } from '../config/config.js';

const SMTP_TIMEOUT_MS = 8000;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

@Injectable()
export class MailClient {
  private readonly transport: Transporter;

  constructor(@Inject(CONFIG) config: Config) {
    this.transport = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.transport.sendMail(mail);
  }
}
