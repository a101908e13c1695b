import { Controller, Get, HttpStatus, Query } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { type Page, type PageQuery, pageQuerySchema } from '../http/pagination.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type FitnessWeek,
  type FitnessWeekQuery,
  fitnessWeekQuerySchema,
  fitnessWeekSchema,
  type Workout,
  workoutPageSchema,
} from './fitness.dto.js';
import { FitnessService } from './fitness.service.js';

@Controller()
export class FitnessController {
  constructor(private readonly fitness: FitnessService) {}

  @Get('fitness')
  @RespondsWith(HttpStatus.OK, fitnessWeekSchema)
  getFitnessWeek(
    @CurrentUser() user: UserRow,
    @Query({ schema: fitnessWeekQuerySchema }) query: FitnessWeekQuery,
  ): Promise<FitnessWeek> {
    return this.fitness.getFitnessWeek(user, query);
  }

  @Get('workouts')
  @RespondsWith(HttpStatus.OK, workoutPageSchema)
  listWorkouts(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Workout>> {
    return this.fitness.listWorkouts(user, query);
  }
}
