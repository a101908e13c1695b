import {
  type CanActivate,
  type ExecutionContext,
  HttpStatus,
  Inject,
  Injectable,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { CONFIG, type Config } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import { isSignatureValid, SIGNATURE_HEADER } from './webhook-signature.js';

const parametersSchema = z.record(z.string(), z.union([z.string(), z.array(z.string())]));

@Injectable()
export class WebhookSignatureGuard implements CanActivate {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  canActivate(context: ExecutionContext): boolean {
    if (this.isSigned(context.switchToHttp().getRequest<FastifyRequest>())) return true;
    const message = `${SIGNATURE_HEADER} does not match the request`;
    throw new ApiError(HttpStatus.FORBIDDEN, 'signature_invalid', message);
  }

  /** The origin comes from PUBLIC_URL, because a proxy can change the Host header. */
  private isSigned({ headers, url, body }: FastifyRequest): boolean {
    const { TELEPHONY_AUTH_TOKEN: authToken, PUBLIC_URL: publicUrl } = this.config;
    const signature = headers[SIGNATURE_HEADER];
    const parameters = parametersSchema.safeParse(body).data;
    if (!authToken || !publicUrl || !parameters || typeof signature !== 'string') return false;
    return isSignatureValid(signature, authToken, publicUrl + url, parameters);
  }
}
