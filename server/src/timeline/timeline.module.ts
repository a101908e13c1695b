import { Module } from '@nestjs/common';
import { DaysModule } from '../days/days.module.js';
import { MealsModule } from '../meals/meals.module.js';
import { TimelineController } from './timeline.controller.js';
import { TimelineRepository } from './timeline.repository.js';
import { TimelineService } from './timeline.service.js';

@Module({
  imports: [DaysModule, MealsModule],
  controllers: [TimelineController],
  providers: [TimelineRepository, TimelineService],
  exports: [TimelineService],
})
export class TimelineModule {}
