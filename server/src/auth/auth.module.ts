import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule, type JwtModuleOptions } from '@nestjs/jwt';
import { CodesModule } from '../codes/codes.module.js';
import { CONFIG, type Config } from '../config/config.js';
import { AccountsRepository } from './accounts.repository.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

const TOKEN_AUDIENCE = 'trendward-api';

function createJwtOptions(config: Config): JwtModuleOptions {
  return {
    // A KeyObject avoids importing the key again for each token.
    secret: createSecretKey(Buffer.from(config.AUTH_SECRET)),
    signOptions: { algorithm: 'HS256', audience: TOKEN_AUDIENCE, expiresIn: '1h' },
    verifyOptions: { algorithms: ['HS256'], audience: TOKEN_AUDIENCE },
  };
}

@Module({
  imports: [
    CodesModule,
    JwtModule.registerAsync({ inject: [CONFIG], useFactory: createJwtOptions }),
  ],
  controllers: [AuthController],
  providers: [
    AccountsRepository,
    SessionsRepository,
    SessionsService,
    SignInService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
})
export class AuthModule {}
