import { z } from 'zod';
import type { Onboarding, WeightUnit } from '@/api/generated/client.schemas';
import { createWeightTextSchema } from './weightText';

/** The form values that GoalFields reads and writes. */
export interface GoalValues {
  isMaintenance: boolean;
  /** As typed, in the member's unit. */
  targetWeightKg: string;
  /** An empty string for no date. */
  targetDate: string;
}

type GoalChoice = Pick<Onboarding, keyof GoalValues>;

/** The server applies the BMI, minimum difference and date rules. */
export function createGoalSchema(
  unit: WeightUnit,
  isMaintenance: boolean,
): z.ZodType<GoalChoice, GoalValues> {
  return z.object({
    isMaintenance: z.boolean(),
    targetWeightKg: isMaintenance
      ? z.string().transform(() => undefined)
      : createWeightTextSchema(unit),
    targetDate: z.string().transform((date) => date || null),
  });
}
