import { Module } from '@nestjs/common';
import { ForecastModule } from '../forecast/forecast.module.js';
import { HomeModule } from '../home/home.module.js';
import { TargetsModule } from '../targets/targets.module.js';
import { DaysController } from './days.controller.js';
import { DaysRepository } from './days.repository.js';
import { DaysService } from './days.service.js';

@Module({
  imports: [ForecastModule, HomeModule, TargetsModule],
  controllers: [DaysController],
  providers: [DaysRepository, DaysService],
  exports: [DaysService],
})
export class DaysModule {}
