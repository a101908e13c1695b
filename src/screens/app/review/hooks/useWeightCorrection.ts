import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { FlaggedWeighIn } from '@/api/generated/client.schemas';
import { createWeightTextSchema } from '@/forms/weightText';
import { useUser } from '@/hooks/useHome';
import { formatReadingValue } from '@/lib/formatNumber';
import type { Review } from './useReview';

export interface WeightCorrection {
  form: UseFormReturn<{ weight: string }, unknown, { weight: number }>;
  isEditing: boolean;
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
  const form = useForm({
    defaultValues: { weight: '' },
    resolver: zodResolver(z.object({ weight: createWeightTextSchema(unit) })),
  });
  const { isDirty } = form.formState;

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
    isEditing: weighIn?.id === editedId,
    startEditing,
    cancelEditing: () => setEditedId(null),
    submitWeight: () => void form.handleSubmit(acceptWeight)(),
  };
}
