import { Module } from '@nestjs/common';
import { DaysModule } from '../days/days.module.js';
import { FoodsModule } from '../foods/foods.module.js';
import { ForecastModule } from '../forecast/forecast.module.js';
import { HomeModule } from '../home/home.module.js';
import { LanguageModelModule } from '../language-model/language-model.module.js';
import { MealsModule } from '../meals/meals.module.js';
import { TimelineModule } from '../timeline/timeline.module.js';
import { AnswerService } from './answer.service.js';
import { CoachController } from './coach.controller.js';
import { CoachRepository } from './coach.repository.js';
import { CoachService } from './coach.service.js';

@Module({
  imports: [
    DaysModule,
    FoodsModule,
    ForecastModule,
    HomeModule,
    LanguageModelModule,
    MealsModule,
    TimelineModule,
  ],
  controllers: [CoachController],
  providers: [AnswerService, CoachRepository, CoachService],
})
export class CoachModule {}
