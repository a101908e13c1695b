import { Module, type NestModule } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { IMPORTS_PATH, ImportsController } from './imports.controller.js';
import { MAX_FILE_LENGTH } from './imports.dto.js';
import { ImportsRepository } from './imports.repository.js';
import { ImportsService } from './imports.service.js';

/** JSON escapes a quote, tab or line break as two characters. */
const BODY_LIMIT_BYTES = 2 * MAX_FILE_LENGTH;

@Module({ controllers: [ImportsController], providers: [ImportsRepository, ImportsService] })
export class ImportsModule implements NestModule {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  /** Raises the body limit of this route alone. Nest calls it before it registers routes. */
  configure(): void {
    this.adapterHost.httpAdapter.getInstance<FastifyInstance>().addHook('onRoute', (route) => {
      if (route.url === IMPORTS_PATH) route.bodyLimit = BODY_LIMIT_BYTES;
    });
  }
}
