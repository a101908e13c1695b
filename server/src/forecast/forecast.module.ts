import { Module } from '@nestjs/common';
import { GoalsRepositoryModule } from '../goals/goals-repository.module.js';
import { TargetsModule } from '../targets/targets.module.js';
import { ResultCacheModule } from './cache/result-cache.module.js';
import { DailyLogsRepository } from './daily-logs.repository.js';
import { ForecastContextService } from './forecast-context.service.js';
import { ForecastController } from './forecast.controller.js';
import { ForecastService } from './forecast.service.js';
import { SnapshotsRepository } from './snapshots/snapshots.repository.js';
import { SnapshotsService } from './snapshots/snapshots.service.js';

@Module({
  imports: [GoalsRepositoryModule, ResultCacheModule, TargetsModule],
  controllers: [ForecastController],
  providers: [
    DailyLogsRepository,
    ForecastContextService,
    ForecastService,
    SnapshotsRepository,
    SnapshotsService,
  ],
  exports: [DailyLogsRepository, ForecastContextService, ForecastService, ResultCacheModule],
})
export class ForecastModule {}
