import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.js';
import { TelephonyModule } from '../telephony/telephony.module.js';
import { CodeLimiter } from './code-limiter.js';
import { CodeSender } from './code-sender.js';
import { CodesRepository } from './codes.repository.js';
import { CodesService } from './codes.service.js';

@Module({
  imports: [MailModule, TelephonyModule],
  providers: [CodeLimiter, CodeSender, CodesRepository, CodesService],
  exports: [CodesService],
})
export class CodesModule {}
