import { Controller, Get, HttpStatus } from '@nestjs/common';
import { type HealthCheckResult, HealthCheckService } from '@nestjs/terminus';
import { z } from 'zod';
import { Public } from '../auth/access.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { DatabaseIndicator } from './database.indicator.js';
import { ShutdownIndicator } from './shutdown.indicator.js';

const probeSchema = z.object({ status: z.string() }).meta({ id: 'Probe' });

@Controller()
export class ProbesController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly databaseIndicator: DatabaseIndicator,
    private readonly shutdownIndicator: ShutdownIndicator,
  ) {}

  @Get('livez')
  @Public()
  @RespondsWith(HttpStatus.OK, probeSchema)
  checkLiveness(): Promise<HealthCheckResult> {
    return this.health.check([]);
  }

  @Get('readyz')
  @Public()
  @RespondsWith(HttpStatus.OK, probeSchema)
  checkReadiness(): Promise<HealthCheckResult> {
    return this.health.check([
      () => this.shutdownIndicator.checkRunning(),
      () => this.databaseIndicator.checkConnection(),
    ]);
  }
}
