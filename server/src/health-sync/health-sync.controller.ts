import { Body, Controller, HttpStatus, Post } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import {
  type HealthBatch,
  healthBatchSchema,
  type HealthSyncResult,
  healthSyncResultSchema,
} from './health-sync.dto.js';
import { HealthSyncService } from './health-sync.service.js';

@Controller('health-sync')
export class HealthSyncController {
  constructor(private readonly healthSync: HealthSyncService) {}

  @Post()
  @RespondsWith(HttpStatus.OK, healthSyncResultSchema)
  syncHealthBatch(
    @CurrentUser() user: UserRow,
    @Body({ schema: healthBatchSchema }) batch: HealthBatch,
  ): Promise<HealthSyncResult> {
    return this.healthSync.syncHealthBatch(user, batch);
  }
}
