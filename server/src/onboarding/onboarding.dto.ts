import type { z } from 'zod';
import { goalChoiceSchema } from '../goals/goals.dto.js';
import { weightKgSchema } from '../http/field-schemas.js';
import { profileSchema } from '../users/users.dto.js';

export const onboardingSchema = profileSchema
  .extend({ weightKg: weightKgSchema, ...goalChoiceSchema.shape })
  .meta({ id: 'Onboarding' });
export type Onboarding = z.infer<typeof onboardingSchema>;

export const partialProfileSchema = profileSchema
  .partial()
  .required({ timeZone: true })
  .meta({ id: 'PartialProfile' });
export type PartialProfile = z.infer<typeof partialProfileSchema>;
