import { Injectable } from '@nestjs/common';
import type { Page } from '../../http/pagination.js';
import type { LocalDate } from '../../time/local-date.js';
import { DailyLogsRepository } from '../daily-logs.repository.js';
import type { Projection } from '../engine/projection.js';
import { computeTrend, type TrendPoint } from '../engine/trend.js';
import type { Forecast, TypicalMiss } from '../forecast.dto.js';
import { computeTypicalMiss, listSnapshotPoints, scoreSnapshots } from './snapshot-scoring.js';
import type { Snapshot, SnapshotQuery } from './snapshots.dto.js';
import { SnapshotsRepository } from './snapshots.repository.js';

const TYPICAL_MISS_SNAPSHOT_COUNT = 120;

@Injectable()
export class SnapshotsService {
  constructor(
    private readonly repository: SnapshotsRepository,
    private readonly dailyLogs: DailyLogsRepository,
  ) {}

  saveSnapshot(
    userId: string,
    localDate: LocalDate,
    forecast: Forecast,
    projection: Projection,
  ): Promise<void> {
    return this.repository.insertSnapshot({
      ...forecast,
      userId,
      localDate,
      computedAt: new Date(forecast.computedAt),
      points: listSnapshotPoints(projection),
    });
  }

  async listSnapshots(userId: string, { cursor, limit }: SnapshotQuery): Promise<Page<Snapshot>> {
    const candidates = await this.repository.listSnapshots(userId, limit + 1, cursor);
    const rows = candidates.slice(0, limit);
    const fromDate = rows.at(-1)?.localDate;
    const toDate = rows[0]?.points.at(-1)?.date;
    if (!fromDate || !toDate) return { items: [], nextCursor: null };

    const weights = await this.dailyLogs.listWeightsAround(userId, fromDate, toDate);
    return {
      items: scoreSnapshots(rows, computeTrend(weights)),
      nextCursor: candidates.length > limit ? fromDate : null,
    };
  }

  async getTypicalMiss(userId: string, trend: TrendPoint[]): Promise<TypicalMiss | null> {
    const rows = await this.repository.listSnapshots(userId, TYPICAL_MISS_SNAPSHOT_COUNT);
    return computeTypicalMiss(scoreSnapshots(rows, trend));
  }
}
