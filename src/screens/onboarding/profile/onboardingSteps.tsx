import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WeightUnit } from '@/api/generated/client.schemas';
import { FormTextField } from '@/components/fields/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ActivityField } from '@/forms/ActivityField';
import { BirthDateField } from '@/forms/BirthDateField';
import { GoalFields } from '@/forms/GoalFields';
import { HeightField } from '@/forms/HeightField';
import { parseHeightCm, toHeightText } from '@/forms/profileForm';
import { SexField } from '@/forms/SexField';
import { UsernameField } from '@/forms/UsernameField';
import { convertWeightText, parseWeightKg } from '@/forms/weightText';
import type { OnboardingValues } from './onboardingForm';

function UsernameStep(): ReactNode {
  return <UsernameField autoFocus />;
}

function AboutStep(): ReactNode {
  return (
    <>
      <SexField />
      <BirthDateField />
    </>
  );
}

function BodyStep(): ReactNode {
  const { t } = useTranslation();
  const { getValues, setValue, clearErrors } = useFormContext<OnboardingValues>();
  const unit = useWatch<OnboardingValues, 'unit'>({ name: 'unit' });

  function changeUnit(newUnit: WeightUnit): void {
    const { heightCm, weightKg, targetWeightKg } = getValues();
    setValue('unit', newUnit);
    setValue('heightCm', toHeightText(parseHeightCm(heightCm, unit)));
    setValue('weightKg', convertWeightText(weightKg, unit, newUnit));
    setValue('targetWeightKg', convertWeightText(targetWeightKg, unit, newUnit));
    clearErrors();
  }

  return (
    <>
      <SegmentedControl
        label={t('profile.unit')}
        options={Object.values(WeightUnit).map((value) => ({
          value,
          label: t(`profile.unitNames.${value}`),
        }))}
        value={unit}
        onChange={changeUnit}
      />
      <HeightField unit={unit} />
      <FormTextField
        name="weightKg"
        label={t('profile.currentWeight')}
        inputMode="decimal"
        suffix={t(`common.units.${unit}`)}
      />
    </>
  );
}

function GoalStep(): ReactNode {
  const { unit, weightKg } = useFormContext<OnboardingValues>().getValues();
  return <GoalFields unit={unit} currentWeightKg={parseWeightKg(weightKg, unit)} />;
}

export const ONBOARDING_STEPS = [
  { name: 'username', Fields: UsernameStep, fieldNames: ['username'] },
  { name: 'about', Fields: AboutStep, fieldNames: ['sex', 'birthDate'] },
  { name: 'body', Fields: BodyStep, fieldNames: ['heightCm', 'weightKg'] },
  { name: 'activity', Fields: ActivityField, fieldNames: ['activity'] },
  { name: 'goal', Fields: GoalStep, fieldNames: ['targetWeightKg', 'targetDate'] },
] as const;
