import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import type { CoachHistory } from '../hooks/useCoachHistory';
import type { Outbox } from '../hooks/useOutbox';
import { SuggestionList } from './Suggestions';

interface HistoryStartProps extends Pick<Outbox, 'sendMessage'> {
  history: CoachHistory;
  isEmpty: boolean;
}

/** What precedes the oldest loaded message: the state of the next page, or the welcome. */
export function HistoryStart({ history, isEmpty, sendMessage }: HistoryStartProps): ReactNode {
  const { t } = useTranslation();
  const { hasNextPage, error, isPaused, fetchNextPage } = history;
  if (hasNextPage) {
    return (
      <QueryFallback query={{ error, isPaused, refetch: fetchNextPage }} skeletonHeights={[56]} />
    );
  }
  if (!isEmpty) return null;
  return (
    <View className="grow">
      <EmptyState
        icon={MessageCircle}
        title={t('coach.welcome.title')}
        message={t('coach.welcome.message')}
        className="py-2"
      />
      <SuggestionList sendMessage={sendMessage} />
    </View>
  );
}
