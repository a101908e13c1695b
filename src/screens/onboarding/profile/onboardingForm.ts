import { zodResolver } from '@hookform/resolvers/zod';
import type { Resolver } from 'react-hook-form';
import { z } from 'zod';
import type { Onboarding } from '@/api/generated/client.schemas';
import { createGoalSchema, type GoalValues } from '@/forms/goalForm';
import { createProfileSchema, type ProfileValues } from '@/forms/profileForm';
import { createWeightTextSchema } from '@/forms/weightText';
import { getRegionalWeightUnit } from '@/lib/getRegionalWeightUnit';

/** Field names match the API's, so that the path of a server issue names its field. */
export interface OnboardingValues extends ProfileValues, GoalValues {
  /** As typed, in the member's unit. */
  weightKg: string;
}

export type OnboardingOutput = Omit<Onboarding, 'timeZone'>;

export function createInitialValues(): OnboardingValues {
  return {
    username: '',
    sex: null,
    birthDate: '',
    unit: getRegionalWeightUnit(),
    heightCm: { cm: '', feet: '', inches: '' },
    weightKg: '',
    activity: 'moderate',
    isMaintenance: false,
    targetWeightKg: '',
    targetDate: '',
  };
}

export const resolveOnboardingValues: Resolver<OnboardingValues, unknown, OnboardingOutput> = (
  values,
  context,
  options,
) => {
  const schema = createProfileSchema(values.unit)
    .and(z.object({ weightKg: createWeightTextSchema(values.unit) }))
    .and(createGoalSchema(values.unit, values.isMaintenance));
  return zodResolver(schema)(values, context, options);
};
