import { z } from 'zod';
import { applyAllowance, type IntakeTarget } from '../forecast/engine/intake-target.js';

export const intakeTargetSchema = z
  .object({
    effectiveDate: z.iso.date(),
    kcal: z.int().describe('The daily mean over a week'),
    floorKcal: z.int(),
    allowanceWeekdays: z.array(z.int()),
    allowanceDayKcal: z.int().describe('The target on each of allowanceWeekdays'),
    otherDayKcal: z.int(),
  })
  .meta({ id: 'IntakeTarget' });

export function toIntakeTarget(target: IntakeTarget): z.infer<typeof intakeTargetSchema> {
  const { effectiveDate, kcal, floorKcal, allowanceWeekdays } = target;
  return { effectiveDate, kcal, floorKcal, allowanceWeekdays, ...applyAllowance(target) };
}
