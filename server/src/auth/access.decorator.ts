import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiOperation } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { Principal } from './principal.js';

/** A route with no AccessLevel requires a member who has completed onboarding. */
export const AccessLevel = Reflector.createDecorator<'public' | 'account'>();

export function Public(): MethodDecorator {
  return applyDecorators(AccessLevel('public'), ApiOperation({ security: [] }));
}

export function AllowBeforeOnboarding(): MethodDecorator {
  return AccessLevel('account');
}

function getPrincipal(context: ExecutionContext): Principal | undefined {
  return context.switchToHttp().getRequest<FastifyRequest>().principal;
}

export const CurrentPrincipal = createParamDecorator((_data, context) => getPrincipal(context));

export const CurrentUser = createParamDecorator((_data, context) => getPrincipal(context)?.user);
