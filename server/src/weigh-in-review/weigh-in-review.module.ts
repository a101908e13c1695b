import { Module } from '@nestjs/common';
import { WeighInsModule } from '../weigh-ins/weigh-ins.module.js';
import { WeighInFlaggingService } from './weigh-in-flagging.service.js';
import { WeighInReviewController } from './weigh-in-review.controller.js';
import { WeighInReviewRepository } from './weigh-in-review.repository.js';
import { WeighInReviewService } from './weigh-in-review.service.js';

@Module({
  imports: [WeighInsModule],
  controllers: [WeighInReviewController],
  providers: [WeighInFlaggingService, WeighInReviewRepository, WeighInReviewService],
  exports: [WeighInFlaggingService],
})
export class WeighInReviewModule {}
