import { Controller, Get, HttpStatus, Query } from '@nestjs/common';
import { CurrentUser } from '../auth/access.decorator.js';
import type { Page } from '../http/pagination.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { UserRow } from '../users/users.table.js';
import { type ForecastDetail, forecastDetailSchema } from './forecast.dto.js';
import { ForecastService } from './forecast.service.js';
import {
  type Snapshot,
  snapshotPageSchema,
  type SnapshotQuery,
  snapshotQuerySchema,
} from './snapshots/snapshots.dto.js';
import { SnapshotsService } from './snapshots/snapshots.service.js';

@Controller('forecasts')
export class ForecastController {
  constructor(
    private readonly forecasts: ForecastService,
    private readonly snapshots: SnapshotsService,
  ) {}

  @Get()
  @RespondsWith(HttpStatus.OK, snapshotPageSchema)
  listForecastSnapshots(
    @CurrentUser() user: UserRow,
    @Query({ schema: snapshotQuerySchema }) query: SnapshotQuery,
  ): Promise<Page<Snapshot>> {
    return this.snapshots.listSnapshots(user.id, query);
  }

  @Get('current')
  @RespondsWith(HttpStatus.OK, forecastDetailSchema)
  getForecastDetail(@CurrentUser() user: UserRow): Promise<ForecastDetail> {
    return this.forecasts.getForecastDetail(user);
  }
}
