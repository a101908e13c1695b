import { type CanActivate, type ExecutionContext, HttpStatus, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error.js';
import { AccessLevel } from './access.decorator.js';
import { SessionsService } from './sessions.service.js';

/** Applies to every route and denies by default. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const accessLevel = this.reflector.get(AccessLevel, context.getHandler());
    if (accessLevel === 'public') return true;

    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const principal = accessToken && (await this.sessions.authenticateToken(accessToken));
    if (!principal) {
      throw new ApiError(
        HttpStatus.UNAUTHORIZED,
        'unauthorized',
        'The access token is missing, expired or revoked',
      );
    }
    if (!principal.user && accessLevel !== 'account') {
      throw new ApiError(
        HttpStatus.FORBIDDEN,
        'onboarding_required',
        'Complete POST /onboarding first',
      );
    }
    request.principal = principal;
    return true;
  }
}
