import { Module } from '@nestjs/common';
import { GoalsModule } from '../goals/goals.module.js';
import { UsersModule } from '../users/users.module.js';
import { WeighInsModule } from '../weigh-ins/weigh-ins.module.js';
import { OnboardingController } from './onboarding.controller.js';
import { OnboardingService } from './onboarding.service.js';

@Module({
  imports: [GoalsModule, UsersModule, WeighInsModule],
  controllers: [OnboardingController],
  providers: [OnboardingService],
})
export class OnboardingModule {}
