import { Injectable } from '@nestjs/common';
import type { Destination } from '../codes/code-sender.js';
import { CodesService } from '../codes/codes.service.js';
import { Clock } from '../time/clock.js';
import { AccountsRepository } from './accounts.repository.js';
import type { Tokens, VerifyCode } from './auth.dto.js';
import { SessionsService } from './sessions.service.js';

const CODE_PURPOSE = 'sign-in';

/** Sign-up and sign-in are one flow, so a code request cannot reveal whether an account exists. */
@Injectable()
export class SignInService {
  constructor(
    private readonly codes: CodesService,
    private readonly accounts: AccountsRepository,
    private readonly sessions: SessionsService,
    private readonly clock: Clock,
  ) {}

  requestCode(destination: Destination, clientAddress: string): Promise<void> {
    return this.codes.issueCode(CODE_PURPOSE, destination, clientAddress);
  }

  async verifyCode({ destination, code }: VerifyCode): Promise<Tokens> {
    await this.codes.redeemCode(CODE_PURPOSE, destination, code);
    const account = await this.accounts.findOrCreateAccount(destination, this.clock.now());
    return this.sessions.createSession(account.id);
  }
}
