import { z } from 'zod';
import { sourceIconSchema } from '../fitness/fitness.dto.js';
import { idSchema, weightKgSchema } from '../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { expectedRangeSchema } from '../weigh-ins/expected-range.js';
import { weighInSchema } from '../weigh-ins/weigh-ins.dto.js';

/** Large enough that years of another person's readings are one list and one decision. */
const MAX_REVIEW_COUNT = 2000;

export const reviewQuerySchema = pageQuerySchema.extend({
  limit: z.coerce.number().int().min(1).max(MAX_REVIEW_COUNT).default(MAX_REVIEW_COUNT),
});

const flaggedWeighInSchema = weighInSchema
  .extend({
    sourceIcon: sourceIconSchema,
    expectedRange: expectedRangeSchema
      .nullable()
      .describe("The range at the weigh-in's own time; null when no weigh-in is accepted"),
  })
  .meta({ id: 'FlaggedWeighIn' });
export type FlaggedWeighIn = z.infer<typeof flaggedWeighInSchema>;

export const flaggedWeighInPageSchema = createPageSchema(
  'FlaggedWeighInPage',
  flaggedWeighInSchema,
);

export const reviewDecisionSchema = z
  .object({
    ids: z.array(idSchema).min(1).max(MAX_REVIEW_COUNT),
    status: z.enum(['accepted', 'ignored']),
    weightKg: weightKgSchema.optional().describe('Corrects the weight of one accepted weigh-in'),
  })
  .refine(
    ({ ids, status, weightKg }) =>
      weightKg === undefined || (ids.length === 1 && status === 'accepted'),
    { path: ['weightKg'], message: 'Requires exactly one id and the status accepted' },
  )
  .meta({ id: 'ReviewDecision' });
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

export const reviewResultSchema = z
  .object({ reviewedCount: z.int().describe('Excludes unknown and already accepted ids') })
  .meta({ id: 'ReviewResult' });
export type ReviewResult = z.infer<typeof reviewResultSchema>;
