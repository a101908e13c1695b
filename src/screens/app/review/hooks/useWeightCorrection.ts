import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { FlaggedWeighIn } from '@/api/generated/client.schemas';
import { createWeightTextSchema } from '@/forms/weightText';
import { useUser } from '@/hooks/useHome';
import { formatReadingValue } from '@/lib/formatNumber';
import type { Review } from './useReview';

export interface WeightCorrection {
  form: UseFormReturn<{ weight: string }, unknown, { weight: number }>;
  isEditing: boolean;
  /** The weight in the field, while it is being edited and is valid. */
  typedWeightKg: number | undefined;
  startEditing: () => void;
  cancelEditing: () => void;
  submitWeight: () => void;
}

/** The form that corrects the weight of weighIn and accepts it. */
export function useWeightCorrection(
  weighIn: FlaggedWeighIn | undefined,
  review: Review,
): WeightCorrection {
  const { unit } = useUser();
  const [editedId, setEditedId] = useState<string | null>(null);
  const weightSchema = createWeightTextSchema(unit);
  const form = useForm({
    defaultValues: { weight: '' },
    resolver: zodResolver(z.object({ weight: weightSchema })),
  });
  const { isDirty } = form.formState;
  const weightText = useWatch({ control: form.control, name: 'weight' });
  const isEditing = weighIn?.id === editedId;

  function startEditing(): void {
    if (!weighIn) return;
    form.reset({ weight: formatReadingValue(weighIn.weightKg, unit) });
    setEditedId(weighIn.id);
  }

  /** Unchanged text is rounded for display, so it must not replace the stored weight. */
  function acceptWeight({ weight }: { weight: number }): void {
    if (!editedId) return;
    review.submitDecision({
      ids: [editedId],
      status: 'accepted',
      weightKg: isDirty ? weight : undefined,
    });
  }

  return {
    form,
    isEditing,
    typedWeightKg: isEditing ? weightSchema.safeParse(weightText).data : undefined,
    startEditing,
    cancelEditing: () => setEditedId(null),
    submitWeight: () => void form.handleSubmit(acceptWeight)(),
  };
}
