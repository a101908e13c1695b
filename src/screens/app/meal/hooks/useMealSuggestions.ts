import type { UseQueryResult } from '@tanstack/react-query';
import { useGetMealSuggestions } from '@/api/generated/client';
import type { MealSuggestions } from '@/api/generated/client.schemas';
import { PERSISTED_QUERY } from '@/api/queryClient';

/** Recent and frequent meals. They stay on the phone, so that a meal can be repeated offline. */
export function useMealSuggestions(): UseQueryResult<MealSuggestions, unknown> {
  return useGetMealSuggestions<MealSuggestions>({ query: PERSISTED_QUERY });
}
