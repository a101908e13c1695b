import { addDays, type LocalDate } from '../../time/local-date.js';
import type { Scenario } from '../forecast.dto.js';
import { KCAL_PER_KG } from './energy.js';
import type { ForecastInput } from './forecast-input.js';
import { computeGoalOutlook } from './forecast.js';
import { INTAKE_FLOORS_KCAL, UNSAFE_LOSS_PACE } from './intake-target.js';
import { roundKg, roundToDecimals } from './numbers.js';
import { LAG_CLOSING_DAYS, type Projection, projectWeight } from './projection.js';
import { countDaysBetween } from './trend.js';

const MAX_OFFSET_KCAL = 500;
const OFFSET_STEP_KCAL = 50;

/** Returns the forecast for each safe change of daily intake, with lines that end on endDate. */
export function listScenarios(
  input: ForecastInput,
  projection: Projection,
  endDate: LocalDate,
): Scenario[] {
  const { startDate, startKg } = projection;
  const lineDays = [0, LAG_CLOSING_DAYS, countDaysBetween(startDate, endDate)];
  const scenarios: Scenario[] = [];
  for (
    let offsetKcal = -MAX_OFFSET_KCAL;
    offsetKcal <= MAX_OFFSET_KCAL;
    offsetKcal += OFFSET_STEP_KCAL
  ) {
    const intakeKcal = Math.round(projection.recentIntakeKcal + offsetKcal);
    const kgPerDay = projection.kgPerDay + offsetKcal / KCAL_PER_KG;
    const isUnsafeCut = offsetKcal < 0 && kgPerDay * 7 < UNSAFE_LOSS_PACE * startKg;
    if (isUnsafeCut || intakeKcal < INTAKE_FLOORS_KCAL[input.profile.sex]) continue;

    const changedProjection = { ...projection, kgPerDay };
    scenarios.push({
      ...computeGoalOutlook(input, changedProjection),
      offsetKcal,
      intakeKcal,
      trendKgPerWeek: roundToDecimals(kgPerDay * 7, 3),
      points: lineDays.map((day) => ({
        date: addDays(startDate, day),
        kg: roundKg(projectWeight(changedProjection, day)),
      })),
    });
  }
  return scenarios;
}
