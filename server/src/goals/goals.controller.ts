import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { type Page, type PageQuery, pageQuerySchema } from '../http/pagination.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type CurrentGoal,
  currentGoalSchema,
  type Goal,
  type GoalChoice,
  goalChoiceSchema,
  goalPageSchema,
  type GoalPreview,
  goalPreviewSchema,
  type NewGoal,
  newGoalSchema,
} from './goals.dto.js';
import { GoalsService } from './goals.service.js';

@Controller('goals')
export class GoalsController {
  constructor(private readonly goals: GoalsService) {}

  @Get()
  @RespondsWith(HttpStatus.OK, goalPageSchema)
  listGoals(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Goal>> {
    return this.goals.listGoals(user, query);
  }

  @Post()
  @RespondsWith(HttpStatus.CREATED, currentGoalSchema)
  replaceGoal(
    @CurrentUser() user: UserRow,
    @Body({ schema: newGoalSchema }) body: NewGoal,
  ): Promise<CurrentGoal> {
    return this.goals.replaceGoal(user, body);
  }

  @Post('preview')
  @RespondsWith(HttpStatus.OK, goalPreviewSchema)
  previewGoal(
    @CurrentUser() user: UserRow,
    @Body({ schema: goalChoiceSchema }) choice: GoalChoice,
  ): Promise<GoalPreview> {
    return this.goals.previewGoal(user, choice);
  }

  @Get('current')
  @RespondsWith(HttpStatus.OK, currentGoalSchema)
  getCurrentGoal(@CurrentUser() user: UserRow): Promise<CurrentGoal> {
    return this.goals.getCurrentGoal(user);
  }

  @Post('current/celebration')
  @RespondsWith(HttpStatus.NO_CONTENT)
  acknowledgeCelebration(@CurrentUser() user: UserRow): Promise<void> {
    return this.goals.acknowledgeCelebration(user);
  }
}
