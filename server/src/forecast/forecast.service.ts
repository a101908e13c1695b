import { Injectable } from '@nestjs/common';
import { toIntakeTarget } from '../targets/targets.dto.js';
import { Clock } from '../time/clock.js';
import type { UserRow } from '../users/users.table.js';
import { ResultCacheService } from './cache/result-cache.service.js';
import { DailyLogsRepository } from './daily-logs.repository.js';
import { computeAdherence } from './engine/adherence.js';
import { summarizeLoggedIntake } from './engine/energy.js';
import { computeForecast } from './engine/forecast.js';
import { listRecentHistory, listThinnedHistory } from './engine/history.js';
import { listInsights } from './engine/insights/list-insights.js';
import { planIntake } from './engine/intake-target.js';
import { listMilestones } from './engine/milestones.js';
import { computeProjection, type Projection } from './engine/projection.js';
import { listScenarios } from './engine/scenarios.js';
import { computeGoalDateRange } from './engine/success-probability.js';
import { computeTrend } from './engine/trend.js';
import { type ForecastContext, ForecastContextService } from './forecast-context.service.js';
import type { Forecast, ForecastDetail } from './forecast.dto.js';
import type { Insight } from './insights.dto.js';
import { SnapshotsService } from './snapshots/snapshots.service.js';

interface ForecastResult {
  forecast: Forecast;
  projection: Projection;
  insights: Insight[];
}

const EMPTY_DETAIL = {
  forecast: null,
  basis: null,
  goalDateRange: null,
  milestones: [],
  scenarios: [],
  insights: [],
};

@Injectable()
export class ForecastService {
  constructor(
    private readonly contexts: ForecastContextService,
    private readonly dailyLogs: DailyLogsRepository,
    private readonly snapshots: SnapshotsService,
    private readonly cache: ResultCacheService,
    private readonly clock: Clock,
  ) {}

  /** Runs the engine. The first result of a local day becomes that day's snapshot. */
  async createForecast(userId: string, context: ForecastContext): Promise<ForecastResult | null> {
    if (!context.canForecast) return null;
    const projection = computeProjection(context);
    const forecast = {
      ...computeForecast(context, projection),
      computedAt: this.clock.now().toISOString(),
      adherence: computeAdherence(context.intakes, context.targets, context.today).score,
      history: listRecentHistory(context.trend),
    };
    await this.snapshots.saveSnapshot(userId, context.today, forecast, projection);
    const insights = listInsights({ ...context, plan: planIntake(context), projection, forecast });
    return { forecast, projection, insights };
  }

  getForecastDetail(user: UserRow): Promise<ForecastDetail> {
    return this.cache.getResult(user, 'forecast_detail', () => this.computeDetail(user));
  }

  private async computeDetail(user: UserRow): Promise<ForecastDetail> {
    const [context, allWeights] = await Promise.all([
      this.contexts.loadContext(user),
      this.dailyLogs.listAllWeights(user.id),
    ]);
    const targets = context.targets.map(toIntakeTarget).reverse();
    const result = await this.createForecast(user.id, context);
    if (!result) return { ...EMPTY_DETAIL, targets };

    const { forecast, projection, insights } = result;
    const { goal, goalStartDate, today } = context;
    const trend = computeTrend(allWeights);
    return {
      forecast: { ...forecast, history: listThinnedHistory(trend) },
      basis: {
        tdeeKcal: forecast.tdeeKcal,
        isTdeeLearned: projection.expenditure.isLearned,
        completeDayCount: projection.expenditure.completeDayCount,
        recentIntakeKcal: Math.round(projection.recentIntakeKcal),
        recentCompleteDayCount: summarizeLoggedIntake(context).recentDays.length,
        typicalMiss: await this.snapshots.getTypicalMiss(user.id, context.trend),
      },
      goalDateRange:
        forecast.goalDate && !goal.reachedDate
          ? computeGoalDateRange(projection, goal, forecast.goalDate)
          : null,
      milestones: listMilestones({ ...context, trend }, projection, goalStartDate),
      scenarios: listScenarios(context, projection, forecast.points.at(-1)?.date ?? today),
      insights,
      targets,
    };
  }
}
