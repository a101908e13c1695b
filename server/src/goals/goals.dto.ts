import { z } from 'zod';
import { localDateSchema, weightKgSchema } from '../http/field-schemas.js';

export const goalChoiceSchema = z.object({
  isMaintenance: z
    .boolean()
    .optional()
    .describe('Keeps the current weight; the target fields are ignored'),
  targetWeightKg: weightKgSchema.optional().describe('Required unless isMaintenance is true'),
  targetDate: localDateSchema.nullish(),
});
export type GoalChoice = z.infer<typeof goalChoiceSchema>;
