import type { ForecastFigures } from '../../forecast.dto.js';
import type { ForecastInput } from '../forecast-input.js';
import { INTAKE_FLOORS_KCAL, type IntakePlan, type TargetHistory } from '../intake-target.js';
import { clampValue } from '../numbers.js';
import type { Projection } from '../projection.js';

export const ADJUSTMENT_STEP_KCAL = 10;
const MIN_CORRECTION_KCAL = 100;
const MAX_CORRECTION_KCAL = 300;

export interface InsightContext extends ForecastInput {
  targets: TargetHistory;
  plan: IntakePlan;
  projection: Projection;
  forecast: ForecastFigures;
}

/** Rounds a daily change of intake away from 0, but never to an intake below the floor. */
export function toSafeAdjustment(
  { profile, projection }: InsightContext,
  changeKcal: number,
): number {
  const spareKcal = Math.max(0, projection.recentIntakeKcal - INTAKE_FLOORS_KCAL[profile.sex]);
  const stepCount = Math.ceil(Math.abs(changeKcal) / ADJUSTMENT_STEP_KCAL);
  if (changeKcal >= 0) return stepCount * ADJUSTMENT_STEP_KCAL;
  return (
    0 - Math.min(stepCount, Math.floor(spareKcal / ADJUSTMENT_STEP_KCAL)) * ADJUSTMENT_STEP_KCAL
  );
}

/** Returns a moderate daily change of intake with the sign of direction, towards the plan. */
export function suggestCorrection(context: InsightContext, direction: number): number {
  const gapKcal = direction * (context.plan.targetKcal - context.projection.recentIntakeKcal);
  return toSafeAdjustment(
    context,
    direction * clampValue(gapKcal, MIN_CORRECTION_KCAL, MAX_CORRECTION_KCAL),
  );
}
