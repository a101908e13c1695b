import { Injectable } from '@nestjs/common';
import { DaysService } from '../days/days.service.js';
import type { Page } from '../http/pagination.js';
import { MealsService } from '../meals/meals.service.js';
import { Clock } from '../time/clock.js';
import { addDays, getWeekStart, toLocalDate } from '../time/local-date.js';
import type { UserRow } from '../users/users.table.js';
import { toWeighIn } from '../weigh-ins/weigh-ins.dto.js';
import { summarizeWeek } from './summarize-week.js';
import type { TimelineDay, TimelineQuery, TimelineWeek } from './timeline.dto.js';
import { TimelineRepository } from './timeline.repository.js';

/** Bounds the cost of a page whose logged days are far apart. */
const MAX_PAGE_SPAN_DAYS = 120;

@Injectable()
export class TimelineService {
  constructor(
    private readonly repository: TimelineRepository,
    private readonly days: DaysService,
    private readonly meals: MealsService,
    private readonly clock: Clock,
  ) {}

  /** Lists the days that have a log, newest first. */
  async listDays(user: UserRow, { cursor, limit }: TimelineQuery): Promise<Page<TimelineDay>> {
    const candidateDates = await this.repository.listLoggedDates(user.id, limit + 1, cursor);
    const [toDate] = candidateDates;
    if (!toDate) return { items: [], nextCursor: null };
    const dates = candidateDates
      .slice(0, limit)
      .filter((date) => date > addDays(toDate, -MAX_PAGE_SPAN_DAYS));
    const fromDate = dates.at(-1) ?? toDate;

    const [summaries, weighIns, meals] = await Promise.all([
      this.days.listDaySummaries(user, fromDate, toDate),
      this.repository.listWeighIns(user.id, fromDate, toDate),
      this.repository
        .listMeals(user.id, fromDate, toDate)
        .then((rows) => this.meals.loadMeals(user.id, rows)),
    ]);
    const items = summaries
      .filter(({ date }) => dates.includes(date))
      .map((summary) => ({
        ...summary,
        weighIns: weighIns.filter(({ localDate }) => localDate === summary.date).map(toWeighIn),
        meals: meals.filter(({ localDate }) => localDate === summary.date),
      }))
      .reverse();
    return { items, nextCursor: candidateDates.length > dates.length ? fromDate : null };
  }

  /** Lists those of limit consecutive weeks that have a weight or a saved meal, newest first. */
  async listWeeks(user: UserRow, { cursor, limit }: TimelineQuery): Promise<Page<TimelineWeek>> {
    const [latestDate] = await this.repository.listLoggedDates(user.id, 1, cursor);
    if (!latestDate) return { items: [], nextCursor: null };
    const latestWeekStart = getWeekStart(latestDate);
    const earliestWeekStart = addDays(latestWeekStart, -7 * (limit - 1));

    const [days, earlierDates] = await Promise.all([
      this.days.listDaySummaries(user, addDays(earliestWeekStart, -7), addDays(latestWeekStart, 6)),
      this.repository.listLoggedDates(user.id, 1, earliestWeekStart),
    ]);
    const today = toLocalDate(this.clock.now(), user.timeZone);
    const items = Array.from({ length: limit }, (_value, index) =>
      summarizeWeek(days, addDays(latestWeekStart, -7 * index), today),
    ).filter((week) => week.days.some((day) => day.weightKg !== null || day.mealCount > 0));
    return { items, nextCursor: earlierDates.length > 0 ? earliestWeekStart : null };
  }
}
