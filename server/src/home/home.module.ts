import { Module } from '@nestjs/common';
import { ForecastModule } from '../forecast/forecast.module.js';
import { MealsModule } from '../meals/meals.module.js';
import { QuotaModule } from '../quota/quota.module.js';
import { HomeController } from './home.controller.js';
import { HomeRepository } from './home.repository.js';
import { HomeService } from './home.service.js';

@Module({
  imports: [ForecastModule, MealsModule, QuotaModule],
  controllers: [HomeController],
  providers: [HomeRepository, HomeService],
  exports: [HomeService],
})
export class HomeModule {}
