import { Module } from '@nestjs/common';
import { FitnessController } from './fitness.controller.js';
import { FitnessService } from './fitness.service.js';
import { StepsRepository } from './steps.repository.js';
import { WorkoutsRepository } from './workouts.repository.js';

@Module({
  controllers: [FitnessController],
  providers: [FitnessService, StepsRepository, WorkoutsRepository],
  exports: [StepsRepository, WorkoutsRepository],
})
export class FitnessModule {}
