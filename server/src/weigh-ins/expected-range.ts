import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { roundToDecimals } from '../forecast/engine/numbers.js';

const MAX_DEVIATION_KG = 2;
const MAX_DEVIATION_SHARE = 0.03;
const FIXED_LIMIT_DAYS = 2;
const LIMIT_GROWTH_KG_PER_DAY = 0.15;

export const expectedRangeSchema = z
  .object({ lowKg: z.number(), highKg: z.number() })
  .meta({ id: 'ExpectedRange', description: 'A weight outside it needs confirmation or review' });
export type ExpectedRange = z.infer<typeof expectedRangeSchema>;

/**
 * Returns the plausible weights at takenAt, given the trend at the accepted weigh-in of
 * acceptedAt. takenAt may be on either side of acceptedAt.
 */
export function computeExpectedRange(
  trendKg: number,
  acceptedAt: Date,
  takenAt: Date,
): ExpectedRange {
  const gapDays = Math.abs(takenAt.getTime() - acceptedAt.getTime()) / millisecondsInDay;
  const limitKg =
    Math.min(MAX_DEVIATION_KG, MAX_DEVIATION_SHARE * trendKg) +
    LIMIT_GROWTH_KG_PER_DAY * Math.max(0, gapDays - FIXED_LIMIT_DAYS);
  return {
    lowKg: roundToDecimals(Math.max(0, trendKg - limitKg), 3),
    highKg: roundToDecimals(trendKg + limitKg, 3),
  };
}
