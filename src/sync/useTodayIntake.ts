import type { DayNutrients } from '@/api/generated/client.schemas';
import { useHome } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { listEatenItems } from './mergeQueuedLogs';
import { usePendingWrites } from './usePendingWrites';
import { useTimelineDays } from './useTimelineDays';

const NO_NUTRIENTS: DayNutrients = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

/** Returns today's intake with queued writes applied, and the latest known target. */
export function useTodayIntake(): { eaten: DayNutrients; target: DayNutrients } {
  const today = useToday();
  const homeDay = useHome().today;
  const { days, query } = useTimelineDays();
  const { entries } = usePendingWrites();
  const { target } = homeDay;

  const storedTotal = homeDay.date === today ? homeDay.eaten : NO_NUTRIENTS;
  if (!entries.some(({ write }) => write.type === 'meal')) return { eaten: storedTotal, target };

  // Until Timeline has loaded, days holds only the queued meals.
  const initialTotal = query.data ? NO_NUTRIENTS : storedTotal;
  const eaten = days
    .filter(({ date }) => date === today)
    .flatMap(listEatenItems)
    .reduce(
      (total, item) => ({
        kcal: total.kcal + (item.kcal ?? 0),
        proteinG: total.proteinG + (item.proteinG ?? 0),
        carbsG: total.carbsG + (item.carbsG ?? 0),
        fatG: total.fatG + (item.fatG ?? 0),
      }),
      initialTotal,
    );
  return { eaten, target };
}
