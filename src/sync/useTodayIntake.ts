import type { DayNutrients } from '@/api/generated/client.schemas';
import { useHome } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { listEatenItems } from './mergeQueuedLogs';
import { useTimelineDays } from './useTimelineDays';

const NO_NUTRIENTS: DayNutrients = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

/** Returns today's intake with queued writes applied, and the latest known target. */
export function useTodayIntake(): { eaten: DayNutrients; target: DayNutrients } {
  const today = useToday();
  const homeDay = useHome().today;
  const { days, query } = useTimelineDays();

  // Until Timeline has loaded, days holds only queued meals, and Home has the stored total.
  const storedTotal = !query.data && homeDay.date === today ? homeDay.eaten : NO_NUTRIENTS;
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
      storedTotal,
    );
  return { eaten, target: homeDay.target };
}
