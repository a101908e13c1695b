import Anchor from 'lucide-react-native/icons/anchor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeightUnit } from '@/api/generated/client.schemas';
import { Button } from '@/components/Button';
import { LocalDateField } from '@/components/fields/LocalDateField';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useFormField } from '@/hooks/useFormField';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/lib/dates';
import { formatGoalWeight } from '@/lib/formatNumber';
import { createWeightTextSchema } from './weightText';

const INITIAL_TARGET_DAYS = 120;
const MAX_TARGET_DAYS = 730;

interface GoalFieldsProps {
  unit: WeightUnit;
  currentWeightKg: number;
}

function TargetWeightField({ unit, currentWeightKg }: GoalFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string>('targetWeightKg');
  const changeKg =
    (createWeightTextSchema(unit).safeParse(value).data ?? currentWeightKg) - currentWeightKg;
  const hint = t(changeKg < 0 ? 'profile.toLose' : 'profile.toGain', {
    weight: formatGoalWeight(Math.abs(changeKg), unit),
  });
  return (
    <TextField
      label={t('profile.goalWeight')}
      inputMode="decimal"
      suffix={t(`common.units.${unit}`)}
      hint={changeKg === 0 ? undefined : hint}
      value={value}
      error={error}
      onChangeText={setValue}
    />
  );
}

function TargetDateField(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { value, error, setValue } = useFormField<string>('targetDate');
  return (
    <>
      <LocalDateField
        label={t('profile.targetDate')}
        placeholder={t('profile.noTargetDate')}
        hint={value ? undefined : t('profile.targetDateHint')}
        initialDate={addDays(today, INITIAL_TARGET_DAYS)}
        minimumDate={addDays(today, 1)}
        maximumDate={addDays(today, MAX_TARGET_DAYS)}
        value={value}
        error={error}
        onChange={setValue}
      />
      {value !== '' && (
        <Button
          label={t('profile.clearTargetDate')}
          variant="link"
          size="small"
          onPress={() => setValue('')}
          className="-mt-2 -ml-3 self-start"
        />
      )}
    </>
  );
}

export function GoalFields({ unit, currentWeightKg }: GoalFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: isMaintenance, setValue: setIsMaintenance } =
    useFormField<boolean>('isMaintenance');
  return (
    <>
      <SegmentedControl
        label={t('profile.goalType')}
        options={[
          { value: 'change', label: t('profile.goalTypes.change') },
          { value: 'maintain', label: t('profile.goalTypes.maintain') },
        ]}
        value={isMaintenance ? 'maintain' : 'change'}
        onChange={(goalType) => setIsMaintenance(goalType === 'maintain')}
      />
      {isMaintenance ? (
        <Notice
          icon={Anchor}
          title={t('profile.maintainTitle', { weight: formatGoalWeight(currentWeightKg, unit) })}
          subtitle={t('profile.maintainDetail')}
        />
      ) : (
        <>
          <TargetWeightField unit={unit} currentWeightKg={currentWeightKg} />
          <TargetDateField />
        </>
      )}
    </>
  );
}
