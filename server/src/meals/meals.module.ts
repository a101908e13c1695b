import { Module } from '@nestjs/common';
import { ResultCacheModule } from '../forecast/cache/result-cache.module.js';
import { MediaModule } from '../media/media.module.js';
import { QuotaModule } from '../quota/quota.module.js';
import { MealsController } from './meals.controller.js';
import { MealsRepository } from './meals.repository.js';
import { MealsService } from './meals.service.js';

@Module({
  imports: [MediaModule, QuotaModule, ResultCacheModule],
  controllers: [MealsController],
  providers: [MealsRepository, MealsService],
  exports: [MealsService],
})
export class MealsModule {}
