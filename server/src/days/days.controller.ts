import { Body, Controller, HttpStatus, Param, Put } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { localDateSchema } from '../http/field-schemas.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import { type DayCompleteness, dayCompletenessSchema } from './days.dto.js';
import { DaysService } from './days.service.js';

@Controller('days')
export class DaysController {
  constructor(private readonly days: DaysService) {}

  @Put(':date')
  @RespondsWith(HttpStatus.NO_CONTENT)
  setDayCompleteness(
    @CurrentUser() user: UserRow,
    @Param('date', { schema: localDateSchema }) date: string,
    @Body({ schema: dayCompletenessSchema }) { isComplete }: DayCompleteness,
  ): Promise<void> {
    return this.days.setDayCompleteness(user, date, isComplete);
  }
}
