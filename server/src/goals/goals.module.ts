import { Module } from '@nestjs/common';
import { ForecastModule } from '../forecast/forecast.module.js';
import { GoalsRepositoryModule } from './goals-repository.module.js';
import { GoalsController } from './goals.controller.js';
import { GoalsService } from './goals.service.js';

@Module({
  imports: [ForecastModule, GoalsRepositoryModule],
  controllers: [GoalsController],
  providers: [GoalsService],
  exports: [GoalsRepositoryModule],
})
export class GoalsModule {}
