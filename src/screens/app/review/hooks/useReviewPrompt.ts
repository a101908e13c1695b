import { useEffect } from 'react';
import { useMemberStore } from '@/contexts/SessionContext';
import { useHome } from '@/hooks/useHome';
import { navigationRef } from '@/navigation/navigationRef';

const SEEN_COUNT_KEY = 'review.seenCount';

/** Opens the review once for new flags. It waits for the tabs, so that it interrupts no form. */
export function useReviewPrompt(): void {
  const store = useMemberStore();
  const { pendingReviewCount } = useHome();

  useEffect(() => {
    function openReviewIfDue(): void {
      if (!navigationRef.isReady()) return;
      const routeName = navigationRef.getRootState()?.routes.at(-1)?.name;
      const hasNewFlags = pendingReviewCount > Number(store.getString(SEEN_COUNT_KEY) ?? 0);
      if (!hasNewFlags || routeName === 'WeighInReview') {
        store.set(SEEN_COUNT_KEY, String(pendingReviewCount));
      } else if (routeName === 'Tabs') {
        navigationRef.navigate('WeighInReview');
      }
    }

    openReviewIfDue();
    return navigationRef.addListener('state', openReviewIfDue);
  }, [pendingReviewCount, store]);
}
