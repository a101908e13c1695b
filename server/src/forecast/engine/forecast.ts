import type { LocalDate } from '../../time/local-date.js';
import type {
  ForecastFigures,
  ForecastPoint,
  ForecastStage,
  ForecastStatus,
} from '../forecast.dto.js';
import type { ForecastInput } from './forecast-input.js';
import { isInMaintenanceRange } from './goal-progress.js';
import { roundKg, roundToDecimals } from './numbers.js';
import { findCrossingDate, type Projection, projectPoint } from './projection.js';
import { computeSuccessProbability, getProbabilityHorizon } from './success-probability.js';
import { countDaysBetween } from './trend.js';

const MIN_ESTABLISHED_DAYS = 14;
const MIN_PROJECTED_DAYS = 84;
const DAYS_PAST_GOAL = 14;
const MAX_DISTANT_POINT_COUNT = 12;

const STAGES_BY_STATUS: Record<ForecastStatus, ForecastStage> = {
  reached: 'goal_reached',
  not_on_track: 'not_on_track',
  behind_schedule: 'behind',
  on_track: 'building_momentum',
  in_range: 'maintaining',
  out_of_range: 'maintaining',
};

type GoalOutlook = Pick<ForecastFigures, 'goalDate' | 'successProbability' | 'status'>;

function getStatus(
  { goal }: ForecastInput,
  trendKg: number,
  goalDate: LocalDate | null,
): ForecastStatus {
  if (goal.type === 'maintain')
    return isInMaintenanceRange(goal, trendKg) ? 'in_range' : 'out_of_range';
  if (goalDate === null) return 'not_on_track';
  return goal.targetDate !== null && goalDate > goal.targetDate ? 'behind_schedule' : 'on_track';
}

export function computeGoalOutlook(input: ForecastInput, projection: Projection): GoalOutlook {
  const { reachedDate } = input.goal;
  if (reachedDate) return { status: 'reached', goalDate: reachedDate, successProbability: 1 };

  const goalDate = findCrossingDate(projection, input.goal);
  return {
    status: getStatus(input, projection.startKg, goalDate),
    goalDate,
    successProbability: computeSuccessProbability(input, projection),
  };
}

/** Points are weekly for twelve weeks and sparser after that. One of them is on goalDate. */
function listPoints(projection: Projection, goalDate: LocalDate | null): ForecastPoint[] {
  const goalDay = goalDate ? Math.max(0, countDaysBetween(projection.startDate, goalDate)) : 0;
  const lastDay = Math.max(projection.elapsedDays + MIN_PROJECTED_DAYS, goalDay + DAYS_PAST_GOAL);
  const distantStepDays =
    7 * Math.ceil((lastDay - MIN_PROJECTED_DAYS) / MAX_DISTANT_POINT_COUNT / 7);
  const days = new Set([goalDay, lastDay]);
  for (let day = 0; day < lastDay; day += day < MIN_PROJECTED_DAYS ? 7 : distantStepDays)
    days.add(day);
  return [...days]
    .sort((first, second) => first - second)
    .map((day) => projectPoint(projection, day));
}

export function computeForecast(input: ForecastInput, projection: Projection): ForecastFigures {
  const outlook = computeGoalOutlook(input, projection);
  const isProvisional = projection.segment.length < MIN_ESTABLISHED_DAYS;
  const isStartingOut = isProvisional && outlook.status !== 'reached';
  return {
    ...outlook,
    stage: isStartingOut ? 'starting_out' : STAGES_BY_STATUS[outlook.status],
    isProvisional,
    needsAnotherDay: projection.segment.length === 1,
    tdeeKcal: Math.round(projection.expenditure.tdeeKcal),
    trendKg: roundKg(projection.startKg),
    trendKgPerWeek: roundToDecimals(projection.kgPerDay * 7, 3),
    probabilityHorizon: getProbabilityHorizon(input),
    points: listPoints(projection, outlook.goalDate),
  };
}
