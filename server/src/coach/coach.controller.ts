import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { type Page, type PageQuery, pageQuerySchema } from '../http/pagination.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type CoachMessage,
  coachMessagePageSchema,
  type CoachRequest,
  coachRequestSchema,
  type CoachResponse,
  coachResponseSchema,
} from './coach.dto.js';
import { CoachService } from './coach.service.js';

@Controller('coach')
export class CoachController {
  constructor(private readonly coach: CoachService) {}

  @Post()
  @RespondsWith(HttpStatus.OK, coachResponseSchema)
  askCoach(
    @CurrentUser() user: UserRow,
    @Body({ schema: coachRequestSchema }) request: CoachRequest,
  ): Promise<CoachResponse> {
    return this.coach.askCoach(user, request);
  }

  @Get('messages')
  @RespondsWith(HttpStatus.OK, coachMessagePageSchema)
  listCoachMessages(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<CoachMessage>> {
    return this.coach.listMessages(user, query);
  }
}
