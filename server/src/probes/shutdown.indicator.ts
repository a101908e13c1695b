import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { type HealthIndicatorResult, HealthIndicatorService } from '@nestjs/terminus';

/** The port stays open while jobs drain. Failing readiness moves traffic away before it closes. */
@Injectable()
export class ShutdownIndicator implements OnModuleDestroy {
  private isShuttingDown = false;

  constructor(private readonly indicators: HealthIndicatorService) {}

  onModuleDestroy(): void {
    this.isShuttingDown = true;
  }

  checkRunning(): HealthIndicatorResult {
    const indicator = this.indicators.check('process');
    return this.isShuttingDown ? indicator.down() : indicator.up();
  }
}
