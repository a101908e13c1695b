import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckInChannel, type CheckInSchedule } from '@/api/generated/client.schemas';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/ErrorText';
import { FormTextField } from '@/components/fields/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { useScheduleForm } from '../hooks/useScheduleForm';
import { DaysField } from './DaysField';
import { ScheduleActions } from './ScheduleActions';
import { ScheduleStatus } from './ScheduleStatus';
import { TimesField } from './TimesField';

interface ScheduleFormProps {
  schedule: CheckInSchedule | undefined;
  onCodeSent: () => void;
}

export function ScheduleForm({ schedule, onCodeSent }: ScheduleFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { form, isSubmitting, submitForm } = useScheduleForm(schedule, onCodeSent);
  const { isDirty, dirtyFields, errors } = form.formState;
  const needsCode = !schedule?.isVerified || dirtyFields.phone;
  const channelOptions = Object.values(CheckInChannel).map((value) => ({
    value,
    label: t(`checkIns.channel.${value}`),
  }));

  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  const footer = (isDirty || needsCode) && (
    <>
      <ErrorText message={errors.root?.message} className="text-center" />
      <Button
        label={t(needsCode ? 'signIn.sendCode' : 'common.save')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <StackScreenLayout title={t('checkIns.title')} footer={footer}>
      <ScheduleStatus schedule={schedule} />
      <FormProvider {...form}>
        <Card>
          <Controller
            control={form.control}
            name="channel"
            render={({ field }) => (
              <SegmentedControl
                label={t('checkIns.channel.label')}
                options={channelOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            name="phone"
            label={t('signIn.phone.label')}
            placeholder={t('signIn.phone.placeholder')}
            hint={needsCode ? t('checkIns.phoneHint') : undefined}
            keyboardType="phone-pad"
            autoComplete="tel"
          />
        </Card>
        <DaysField />
        <TimesField />
      </FormProvider>
      {schedule && !isDirty && <ScheduleActions schedule={schedule} />}
      <Text variant="caption" tone="muted" className="px-2">
        {t('checkIns.terms')}
      </Text>
    </StackScreenLayout>
  );
}
