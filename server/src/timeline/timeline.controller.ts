import { Controller, Get, HttpStatus, Query } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import type { Page } from '../http/pagination.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type TimelineDay,
  timelineDayPageSchema,
  timelineDayQuerySchema,
  type TimelineQuery,
  type TimelineWeek,
  timelineWeekPageSchema,
  timelineWeekQuerySchema,
} from './timeline.dto.js';
import { TimelineService } from './timeline.service.js';

@Controller('timeline')
export class TimelineController {
  constructor(private readonly timeline: TimelineService) {}

  @Get()
  @RespondsWith(HttpStatus.OK, timelineDayPageSchema)
  listTimelineDays(
    @CurrentUser() user: UserRow,
    @Query({ schema: timelineDayQuerySchema }) query: TimelineQuery,
  ): Promise<Page<TimelineDay>> {
    return this.timeline.listDays(user, query);
  }

  @Get('weeks')
  @RespondsWith(HttpStatus.OK, timelineWeekPageSchema)
  listTimelineWeeks(
    @CurrentUser() user: UserRow,
    @Query({ schema: timelineWeekQuerySchema }) query: TimelineQuery,
  ): Promise<Page<TimelineWeek>> {
    return this.timeline.listWeeks(user, query);
  }
}
