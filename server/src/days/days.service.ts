import { Injectable } from '@nestjs/common';
import { DailyLogsRepository } from '../forecast/daily-logs.repository.js';
import { computeTrend, countDaysBetween } from '../forecast/engine/trend.js';
import { HomeService } from '../home/home.service.js';
import { ValidationError } from '../http/api-error.js';
import { TargetsRepository } from '../targets/targets.repository.js';
import { Clock } from '../time/clock.js';
import { addDays, type LocalDate, toLocalDate } from '../time/local-date.js';
import type { UserRow } from '../users/users.table.js';
import type { DaySummary } from './days.dto.js';
import { DaysRepository } from './days.repository.js';
import { summarizeDay } from './summarize-day.js';

@Injectable()
export class DaysService {
  constructor(
    private readonly repository: DaysRepository,
    private readonly dailyLogs: DailyLogsRepository,
    private readonly targets: TargetsRepository,
    private readonly home: HomeService,
    private readonly clock: Clock,
  ) {}

  /** Lists every date from fromDate to toDate, both included, oldest first. */
  async listDaySummaries(
    user: UserRow,
    fromDate: LocalDate,
    toDate: LocalDate,
  ): Promise<DaySummary[]> {
    // This also stores any target that has become due, so it precedes the other reads.
    const { goal, today } = await this.home.getProgress(user);
    const [weights, intakes, targets] = await Promise.all([
      this.dailyLogs.listWeightsAround(user.id, fromDate, toDate),
      this.dailyLogs.listNutrition(user.id, fromDate, toDate),
      this.targets.listTargets(user.id, fromDate, toDate),
    ]);
    const input = {
      today: today.date,
      profile: user,
      goal,
      trend: computeTrend(weights),
      intakes,
      targets,
    };
    return Array.from({ length: countDaysBetween(fromDate, toDate) + 1 }, (_value, index) =>
      summarizeDay(input, addDays(fromDate, index)),
    );
  }

  async setDayCompleteness(
    user: UserRow,
    date: LocalDate,
    isComplete: boolean | null,
  ): Promise<void> {
    const today = toLocalDate(this.clock.now(), user.timeZone);
    if (date > today) {
      const message = `Must not be after ${today}`;
      throw new ValidationError([{ path: 'date', code: 'future_date', message }]);
    }
    if (isComplete === null) await this.repository.deleteOverride(user.id, date);
    else await this.repository.upsertOverride(user.id, date, isComplete);
  }
}
