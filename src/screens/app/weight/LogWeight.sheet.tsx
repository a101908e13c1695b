import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { LogTimeFields } from '@/components/fields/LogTimeFields';
import { QuotaHint } from '@/components/QuotaHint';
import { useServices } from '@/contexts/ServicesContext';
import { SheetLayout } from '@/layouts/Sheet.layout';
import type { RootScreenProps } from '@/navigation/routes.types';
import { LastWeighInHint } from './components/LastWeighInHint';
import { WeightInput } from './components/WeightInput';
import { useWeighInForm } from './hooks/useWeighInForm';

export function LogWeightSheet({ route }: RootScreenProps<'LogWeight'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const editedWeighIn = route.params?.weighIn;
  const { form, submitForm } = useWeighInForm(editedWeighIn);

  return (
    <SheetLayout
      title={t(editedWeighIn ? 'weight.editTitle' : 'weight.title')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <>
          <Button label={t('weight.save')} onPress={submitForm} />
          {!editedWeighIn && <QuotaHint />}
        </>
      }
    >
      <FormProvider {...form}>
        <WeightInput onSubmit={submitForm} />
      </FormProvider>
      {!editedWeighIn && <LastWeighInHint />}
      <Controller
        control={form.control}
        name="takenAt"
        render={({ field }) => (
          <LogTimeFields
            value={field.value}
            timeZone={editedWeighIn?.timeZone ?? clock.getTimeZone()}
            onChange={field.onChange}
          />
        )}
      />
    </SheetLayout>
  );
}
