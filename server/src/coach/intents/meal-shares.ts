import { type Nutrients, TARGET_TOLERANCE } from '../../forecast/engine/intake-target.js';
import { roundToMultiple } from '../../forecast/engine/numbers.js';
import type { Nutrient } from '../language/nutrient-mentions.js';
import type { MealName } from '../language/parse-utterance.js';

export type Scope = MealName | 'day';

/** With no meal or day named, an amount above this share of the target is read as a day's. */
export const MIN_DAY_SHARE = 0.5;

export const SCOPE_LABELS: Record<Scope, string> = {
  breakfast: 'breakfast',
  lunch: 'lunch',
  dinner: 'dinner',
  snack: 'a snack',
  meal: 'one meal',
  day: 'a day',
};

const DAILY_TARGET_SHARES: Record<Scope, [minShare: number, maxShare: number]> = {
  breakfast: [0.18, 0.3],
  lunch: [0.22, 0.38],
  dinner: [0.25, 0.4],
  snack: [0.04, 0.14],
  meal: [0.18, 0.4],
  day: [1 - TARGET_TOLERANCE, 1 + TARGET_TOLERANCE],
};

export function getSuitableRange(
  nutrient: Nutrient,
  scope: Scope,
  target: Nutrients,
): [minValue: number, maxValue: number] {
  const [minShare, maxShare] = DAILY_TARGET_SHARES[scope];
  const step = nutrient === 'kcal' ? 10 : 1;
  return [
    roundToMultiple(target[nutrient] * minShare, step),
    roundToMultiple(target[nutrient] * maxShare, step),
  ];
}
