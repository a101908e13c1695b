import { Body, Controller, Delete, Get, HttpStatus, Ip, Param, Post } from '@nestjs/common';
import { CurrentUser } from '../../auth/access.decorator.js';
import { idSchema } from '../../http/field-schemas.js';
import type { Page } from '../../http/pagination.js';
import { RespondsWith } from '../../http/responds-with.decorator.js';
import type { UserRow } from '../../users/users.table.js';
import {
  type SaveSchedule,
  saveScheduleSchema,
  type Schedule,
  schedulePageSchema,
  scheduleSchema,
  type VerifyPhone,
  verifyPhoneSchema,
} from './schedules.dto.js';
import { SchedulesService } from './schedules.service.js';

@Controller('check-in-schedules')
export class SchedulesController {
  constructor(private readonly schedules: SchedulesService) {}

  @Get()
  @RespondsWith(HttpStatus.OK, schedulePageSchema)
  listCheckInSchedules(@CurrentUser() user: UserRow): Promise<Page<Schedule>> {
    return this.schedules.listSchedules(user);
  }

  @Post()
  @RespondsWith(HttpStatus.CREATED, scheduleSchema)
  saveCheckInSchedule(
    @CurrentUser() user: UserRow,
    @Body({ schema: saveScheduleSchema }) body: SaveSchedule,
  ): Promise<Schedule> {
    return this.schedules.saveSchedule(user, body);
  }

  @Delete(':id')
  @RespondsWith(HttpStatus.NO_CONTENT)
  deleteCheckInSchedule(
    @CurrentUser() user: UserRow,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.schedules.deleteSchedule(user, id);
  }

  @Post('code')
  @RespondsWith(HttpStatus.NO_CONTENT)
  requestCheckInCode(@CurrentUser() user: UserRow, @Ip() clientAddress: string): Promise<void> {
    return this.schedules.requestCode(user, clientAddress);
  }

  @Post('verify')
  @RespondsWith(HttpStatus.OK, scheduleSchema)
  verifyCheckInPhone(
    @CurrentUser() user: UserRow,
    @Body({ schema: verifyPhoneSchema }) { code }: VerifyPhone,
  ): Promise<Schedule> {
    return this.schedules.verifyPhone(user, code);
  }

  @Post('test')
  @RespondsWith(HttpStatus.NO_CONTENT)
  sendTestCheckIn(@CurrentUser() user: UserRow): Promise<void> {
    return this.schedules.sendTestCheckIn(user);
  }
}
