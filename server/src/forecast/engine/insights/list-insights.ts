import type { Insight } from '../../insights.dto.js';
import { assessMaintenance, assessProgress, detectScheduleDelay } from './goal-insights.js';
import type { InsightContext } from './insight-context.js';
import { detectIntakeDrift, detectWeekendPattern } from './intake-insights.js';
import {
  detectPaceChange,
  detectPlateau,
  detectRapidLoss,
  detectResumedWeighIns,
  detectStaleWeighIns,
  detectWaterSpike,
} from './weight-insights.js';

/** After this long without a weigh-in, the pace is too old to advise on. */
const MAX_PACE_AGE_DAYS = 21;

const CODES_BY_IMPORTANCE: Insight['code'][] = [
  'rapid_loss',
  'intake_above_target',
  'intake_below_target',
  'intake_above_usual',
  'intake_below_usual',
  'stale_weigh_ins',
  'water_spike',
  'resumed_weigh_ins',
  'pace_reversing',
  'plateau',
  'pace_slowing',
  'outside_range',
  'leaving_range',
  'behind_schedule',
  'uneven_progress',
  'not_on_track',
  'weekend_pattern',
  'steady_progress',
  'holding_steady',
];

function detectProgressInsights(context: InsightContext): (Insight | null)[] {
  const { goal, forecast, projection } = context;
  if (forecast.isProvisional || projection.elapsedDays > MAX_PACE_AGE_DAYS) return [];
  const rapidLoss = detectRapidLoss(context);
  if (rapidLoss || forecast.status === 'reached') return [rapidLoss];
  if (goal.type === 'maintain') return [assessMaintenance(context)];
  // After a long gap the pace describes the gap, so it is no basis for advice on present intake.
  const resumption = forecast.status === 'on_track' ? null : detectResumedWeighIns(context);
  if (resumption) return [resumption];
  return [
    detectPlateau(context) ?? detectPaceChange(context) ?? assessProgress(context),
    detectScheduleDelay(context),
  ];
}

/** Returns the insights that apply, the most important first. */
export function listInsights(context: InsightContext): Insight[] {
  const progressInsights = detectProgressInsights(context);
  const isLosingTooFast = progressInsights.some((insight) => insight?.code === 'rapid_loss');
  return [
    ...progressInsights,
    isLosingTooFast ? null : detectIntakeDrift(context),
    detectStaleWeighIns(context),
    detectWaterSpike(context),
    detectWeekendPattern(context),
  ]
    .filter((insight) => insight !== null)
    .sort(
      (first, second) =>
        CODES_BY_IMPORTANCE.indexOf(first.code) - CODES_BY_IMPORTANCE.indexOf(second.code),
    );
}
