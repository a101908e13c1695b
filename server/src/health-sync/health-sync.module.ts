import { Module } from '@nestjs/common';
import { FitnessModule } from '../fitness/fitness.module.js';
import { WeighInReviewModule } from '../weigh-in-review/weigh-in-review.module.js';
import { HealthSyncController } from './health-sync.controller.js';
import { HealthSyncRepository } from './health-sync.repository.js';
import { HealthSyncService } from './health-sync.service.js';

@Module({
  imports: [FitnessModule, WeighInReviewModule],
  controllers: [HealthSyncController],
  providers: [HealthSyncRepository, HealthSyncService],
})
export class HealthSyncModule {}
