import { INTAKE_FLOORS_KCAL } from '../../forecast/engine/intake-target.js';
import { roundToDecimals } from '../../forecast/engine/numbers.js';
import { fromKilograms } from '../../units/weight-units.js';
import type { CoachContext } from '../coach-context.js';

const MAX_MEAL_COUNT = 10;
const MAX_MEAL_DESCRIPTION_LENGTH = 160;

/**
 * Returns everything that the model learns about a member. Each field is listed explicitly,
 * because the model must receive no identifier and no single weigh-in.
 */
export async function summarizeMember(context: CoachContext): Promise<object> {
  const { unit, sex, goal, forecast, insight, today } = context;
  const [days, meals] = await Promise.all([context.listRecentDays(), context.listRecentMeals()]);
  const convertWeight = (weightKg: number): number =>
    roundToDecimals(fromKilograms(weightKg, unit), 2);

  return {
    weightUnit: unit,
    minDailyKcal: INTAKE_FLOORS_KCAL[sex],
    goal: {
      type: goal.type,
      targetWeight: convertWeight(goal.targetWeightKg),
      targetDate: goal.targetDate,
    },
    forecast: forecast && {
      status: forecast.status,
      isProvisional: forecast.isProvisional,
      trendWeight: convertWeight(forecast.trendKg),
      changePerWeek: convertWeight(forecast.trendKgPerWeek),
      goalDate: forecast.goalDate,
      successProbability: forecast.successProbability,
      dailyKcalBurned: forecast.tdeeKcal,
    },
    insightCode: insight?.code,
    today: { date: today.date, eaten: today.eaten, target: today.target },
    recentCompleteDays: days
      .filter(({ isComplete }) => isComplete)
      .map(({ date, eaten, target }) => ({ date, eaten, targetKcal: target.kcal })),
    recentMeals: meals.slice(0, MAX_MEAL_COUNT).map(({ localDate, totalKcal, items }) => ({
      date: localDate,
      kcal: totalKcal,
      foods: items
        .map(({ name }) => name)
        .join('; ')
        .slice(0, MAX_MEAL_DESCRIPTION_LENGTH),
    })),
  };
}
