import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { WeighIn } from '@/api/generated/client.schemas';
import { useServices } from '@/contexts/ServicesContext';
import { createWeightTextSchema, parseWeightKg } from '@/forms/weightText';
import { useUser } from '@/hooks/useHome';
import { formatReadingValue } from '@/lib/formatNumber';
import { playSuccessHaptic } from '@/lib/haptics';
import { useLogActions } from '@/sync/useLogActions';
import { useLatestWeighIn } from './useLatestWeighIn';
import { useWeightConfirmation } from './useWeightConfirmation';

interface WeighInValues {
  /** As typed, in the member's unit. */
  weightKg: string;
  takenAt: Date;
}

interface WeighInOutput {
  weightKg: number;
  takenAt: Date;
}

interface WeighInForm {
  form: UseFormReturn<WeighInValues, unknown, WeighInOutput>;
  submitForm: () => Promise<void>;
}

/** Creates a weigh-in, starting from the latest weight, or edits editedWeighIn. */
export function useWeighInForm(editedWeighIn: WeighIn | undefined): WeighInForm {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { unit } = useUser();
  const { createWeighIn, updateWeighIn } = useLogActions();
  const confirmWeight = useWeightConfirmation(editedWeighIn);
  const latestWeighIn = useLatestWeighIn();

  const initialWeighIn = editedWeighIn ?? latestWeighIn;
  const initialText = initialWeighIn ? formatReadingValue(initialWeighIn.weightKg, unit) : '';
  const form = useForm({
    defaultValues: {
      weightKg: initialText,
      takenAt: editedWeighIn ? new Date(editedWeighIn.takenAt) : clock.now(),
    },
    resolver: zodResolver(z.object({ weightKg: createWeightTextSchema(unit), takenAt: z.date() })),
  });

  async function saveWeighIn(output: WeighInOutput): Promise<void> {
    // The text is rounded for display, so converting it back would alter an unchanged weight.
    const isWeightUnchanged = output.weightKg === parseWeightKg(initialText, unit);
    const weightKg = editedWeighIn && isWeightUnchanged ? editedWeighIn.weightKg : output.weightKg;
    // After a double tap, the first submission has already left the sheet.
    if (!(await confirmWeight(weightKg)) || !navigation.isFocused()) return;

    const values = { weightKg, takenAt: output.takenAt.toISOString() };
    const result = editedWeighIn ? updateWeighIn(editedWeighIn, values) : createWeighIn(values);
    if (result.status === 'quota_exceeded') {
      navigation.navigate('Paywall');
      return;
    }
    playSuccessHaptic();
    navigation.goBack();
  }

  return { form, submitForm: () => form.handleSubmit(saveWeighIn)() };
}
