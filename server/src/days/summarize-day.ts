import type { DailyNutrition } from '../forecast/daily-logs.repository.js';
import { isCompleteDay } from '../forecast/engine/energy.js';
import type { ForecastInput } from '../forecast/engine/forecast-input.js';
import { toHistoryPoint } from '../forecast/engine/history.js';
import { getDayTarget, type TargetHistory } from '../forecast/engine/intake-target.js';
import type { LocalDate } from '../time/local-date.js';
import type { DaySummary } from './days.dto.js';

interface DayInput extends ForecastInput {
  intakes: DailyNutrition[];
  targets: TargetHistory;
}

function createEmptyNutrition(date: LocalDate): DailyNutrition {
  return {
    date,
    kcal: 0,
    proteinG: 0,
    carbsG: 0,
    fatG: 0,
    mealCount: 0,
    completenessOverride: null,
  };
}

export function summarizeDay(input: DayInput, date: LocalDate): DaySummary {
  const nutrition = input.intakes.find((day) => day.date === date) ?? createEmptyNutrition(date);
  const { kcal, proteinG, carbsG, fatG, mealCount, completenessOverride } = nutrition;
  const trendPoint = input.trend.find((point) => point.date === date);
  return {
    ...(trendPoint ? toHistoryPoint(trendPoint) : { date, weightKg: null, trendKg: null }),
    eaten: { kcal, proteinG, carbsG, fatG },
    target: getDayTarget(input.targets, date),
    mealCount,
    isComplete: isCompleteDay(input, nutrition),
    completenessOverride,
  };
}
