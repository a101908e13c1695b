import { Controller, Get, HttpStatus } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import { type Quota, quotaSchema } from './quota.dto.js';
import { QuotaService } from './quota.service.js';

@Controller('quota')
export class QuotaController {
  constructor(private readonly quota: QuotaService) {}

  @Get()
  @RespondsWith(HttpStatus.OK, quotaSchema)
  getQuota(@CurrentUser() user: UserRow): Promise<Quota> {
    return this.quota.getQuota(user);
  }
}
