import { Module } from '@nestjs/common';
import { ResultCacheModule } from '../forecast/cache/result-cache.module.js';
import { QuotaModule } from '../quota/quota.module.js';
import { WeighInsController } from './weigh-ins.controller.js';
import { WeighInsRepository } from './weigh-ins.repository.js';
import { WeighInsService } from './weigh-ins.service.js';

@Module({
  imports: [QuotaModule, ResultCacheModule],
  controllers: [WeighInsController],
  providers: [WeighInsRepository, WeighInsService],
  exports: [WeighInsRepository],
})
export class WeighInsModule {}
