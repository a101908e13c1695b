import { type CanActivate, type ExecutionContext, HttpStatus, Injectable } from '@nestjs/common';
import { HttpAdapterHost, Reflector } from '@nestjs/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error.js';
import { AccessLevel } from './access.decorator.js';
import type { Principal } from './principal.js';
import { SessionsService } from './sessions.service.js';

/** Applies to every route and denies by default. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    { httpAdapter }: HttpAdapterHost,
  ) {
    // Guards run after the body is parsed, which is too late for a route with a raised bodyLimit.
    const server = httpAdapter.getInstance<FastifyInstance>();
    server.addHook('preParsing', async (request) => {
      if (request.routeOptions.bodyLimit === server.initialConfig.bodyLimit) return;
      request.principal = await this.authenticateRequest(request);
    });
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const accessLevel = this.reflector.get(AccessLevel, context.getHandler());
    if (accessLevel === 'public') return true;

    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const principal = request.principal ?? (await this.authenticateRequest(request));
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

  private async authenticateRequest(request: FastifyRequest): Promise<Principal> {
    const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const principal = accessToken && (await this.sessions.authenticateToken(accessToken));
    if (!principal) {
      throw new ApiError(
        HttpStatus.UNAUTHORIZED,
        'unauthorized',
        'The access token is missing, expired or revoked',
      );
    }
    return principal;
  }
}
