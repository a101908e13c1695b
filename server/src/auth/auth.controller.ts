import { Body, Controller, HttpStatus, Ip, Post } from '@nestjs/common';
import type { Destination } from '../codes/code-sender.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { AllowBeforeOnboarding, CurrentPrincipal, Public } from './access.decorator.js';
import {
  type RefreshSession,
  refreshSessionSchema,
  requestCodeSchema,
  type Tokens,
  tokensSchema,
  type VerifyCode,
  verifyCodeSchema,
} from './auth.dto.js';
import type { Principal } from './principal.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('code')
  @Public()
  @RespondsWith(HttpStatus.NO_CONTENT)
  requestCode(
    @Body({ schema: requestCodeSchema }) destination: Destination,
    @Ip() clientAddress: string,
  ): Promise<void> {
    return this.signIn.requestCode(destination, clientAddress);
  }

  @Post('verify')
  @Public()
  @RespondsWith(HttpStatus.OK, tokensSchema)
  verifyCode(@Body({ schema: verifyCodeSchema }) body: VerifyCode): Promise<Tokens> {
    return this.signIn.verifyCode(body);
  }

  @Post('refresh')
  @Public()
  @RespondsWith(HttpStatus.OK, tokensSchema)
  refreshSession(@Body({ schema: refreshSessionSchema }) body: RefreshSession): Promise<Tokens> {
    return this.sessions.refreshSession(body.refreshToken);
  }

  @Post('logout')
  @AllowBeforeOnboarding()
  @RespondsWith(HttpStatus.NO_CONTENT)
  revokeSession(@CurrentPrincipal() principal: Principal): Promise<void> {
    return this.sessions.revokeSession(principal.sessionId);
  }
}
