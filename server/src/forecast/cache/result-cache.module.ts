import { Module } from '@nestjs/common';
import { ResultCacheRepository } from './result-cache.repository.js';
import { ResultCacheService } from './result-cache.service.js';

@Module({ providers: [ResultCacheRepository, ResultCacheService], exports: [ResultCacheService] })
export class ResultCacheModule {}
