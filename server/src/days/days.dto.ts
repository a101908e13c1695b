import { z } from 'zod';

const nutrientsSchema = z
  .object({ kcal: z.number(), proteinG: z.number(), carbsG: z.number(), fatG: z.number() })
  .meta({ id: 'DayNutrients' });

export const daySummarySchema = z
  .object({
    date: z.iso.date(),
    eaten: nutrientsSchema,
    target: nutrientsSchema,
    mealCount: z.int(),
    isComplete: z.boolean().describe('Only complete days count towards averages and expenditure'),
    completenessOverride: z.boolean().nullable(),
    weightKg: z.number().nullable().describe("The mean of the day's accepted weigh-ins"),
    trendKg: z.number().nullable().describe('Null outside the span of the weigh-ins'),
  })
  .meta({ id: 'DaySummary' });
export type DaySummary = z.infer<typeof daySummarySchema>;

export const dayCompletenessSchema = z
  .object({ isComplete: z.boolean().nullable().describe('Null restores the automatic rule') })
  .meta({ id: 'DayCompleteness' });
export type DayCompleteness = z.infer<typeof dayCompletenessSchema>;
