import { Module } from '@nestjs/common';
import { GoalsRepository } from './goals.repository.js';

/** Separate from GoalsModule, which depends on the forecast while the forecast reads goals. */
@Module({ providers: [GoalsRepository], exports: [GoalsRepository] })
export class GoalsRepositoryModule {}
