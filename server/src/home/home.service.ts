import { Injectable } from '@nestjs/common';
import { summarizeDay } from '../days/summarize-day.js';
import { ResultCacheService } from '../forecast/cache/result-cache.service.js';
import { computeAdherence } from '../forecast/engine/adherence.js';
import { roundKg } from '../forecast/engine/numbers.js';
import { ForecastContextService } from '../forecast/forecast-context.service.js';
import { ForecastService } from '../forecast/forecast.service.js';
import { toCurrentGoal } from '../goals/goals.dto.js';
import { MealsService } from '../meals/meals.service.js';
import { QuotaService } from '../quota/quota.service.js';
import { Clock } from '../time/clock.js';
import type { UserRow } from '../users/users.table.js';
import { computeExpectedRange } from '../weigh-ins/expected-range.js';
import { toWeighIn } from '../weigh-ins/weigh-ins.dto.js';
import { type HomeContent, type Progress, progressSchema } from './home.dto.js';
import { HomeRepository } from './home.repository.js';

@Injectable()
export class HomeService {
  constructor(
    private readonly repository: HomeRepository,
    private readonly contexts: ForecastContextService,
    private readonly forecasts: ForecastService,
    private readonly cache: ResultCacheService,
    private readonly meals: MealsService,
    private readonly quota: QuotaService,
    private readonly clock: Clock,
  ) {}

  /** The result is as recent as user.inputVersion: after a write, pass a reloaded user. */
  async getHome(user: UserRow): Promise<HomeContent> {
    const now = this.clock.now();
    const progress = await this.getProgress(user);
    // After a change of time zone, the quota can reset in the middle of a local date.
    const hasQuotaReset = now >= new Date(progress.quota.resetsAt);
    const quota = hasQuotaReset ? await this.quota.getQuota(user) : progress.quota;
    const { trendKg, latestWeighIn } = progress;
    const expectedRange =
      trendKg !== null && latestWeighIn
        ? computeExpectedRange(trendKg, new Date(latestWeighIn.takenAt), now)
        : null;
    return { ...progress, quota, expectedRange };
  }

  getProgress(user: UserRow): Promise<Progress> {
    return this.cache.getResult(user, 'home', () => this.computeProgress(user));
  }

  private async computeProgress(user: UserRow): Promise<Progress> {
    const [context, latestWeighIn, drafts, pendingReviewCount, quota] = await Promise.all([
      this.contexts.loadContext(user),
      this.repository.findLatestWeighIn(user.id),
      this.repository.listDraftMeals(user.id),
      this.repository.countPendingWeighIns(user.id),
      this.quota.getQuota(user),
    ]);
    const result = await this.forecasts.createForecast(user.id, context);
    const lastPoint = context.trend.at(-1);
    return progressSchema.parse({
      goal: toCurrentGoal(context),
      forecast: result?.forecast ?? null,
      trendKg: lastPoint ? roundKg(lastPoint.trendKg) : null,
      insight: result?.insights[0] ?? null,
      adherence: computeAdherence(context.intakes, context.targets, context.today),
      today: summarizeDay(context, context.today),
      latestWeighIn: latestWeighIn ? toWeighIn(latestWeighIn) : null,
      draftMeals: await this.meals.loadMeals(user.id, drafts),
      pendingReviewCount,
      quota,
    } satisfies Progress);
  }
}
