import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { previewGoal } from '@/api/generated/client';
import type { GoalPreview } from '@/api/generated/client.schemas';
import { createGoalSchema, type GoalValues } from '@/forms/goalForm';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useUser } from '@/hooks/useHome';

const PREVIEW_DELAY_MS = 300;

/** Previews the goal in the enclosing form. Returns null while the form has no valid weight. */
export function useGoalPreview(): UseQueryResult<GoalPreview> | null {
  const { unit } = useUser();
  const { isMaintenance = false, targetDate, targetWeightKg: typedWeight } = useWatch<GoalValues>();
  const targetWeightKg = useDebouncedValue(typedWeight, PREVIEW_DELAY_MS);
  const choice = createGoalSchema(unit, isMaintenance).safeParse({
    isMaintenance,
    targetWeightKg,
    targetDate,
  }).data;

  const query = useQuery({
    queryKey: ['goalPreview', choice],
    queryFn: choice ? ({ signal }) => previewGoal(choice, { signal }) : skipToken,
    placeholderData: keepPreviousData,
  });
  return choice ? query : null;
}
