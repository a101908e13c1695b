import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlaggedWeighIn } from '@/api/generated/client.schemas';
import { Text } from '@/components/Text';
import type { Review } from '../hooks/useReview';
import { FlaggedRow } from './FlaggedRow';

interface FlaggedListProps {
  weighIns: FlaggedWeighIn[];
  review: Review;
  onSelect: (weighInId: string) => void;
}

export function FlaggedList({ weighIns, review, onSelect }: FlaggedListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FlashList
      data={weighIns}
      keyExtractor={(weighIn) => weighIn.id}
      renderItem={({ item }) => (
        <FlaggedRow weighIn={item} review={review} onPress={() => onSelect(item.id)} />
      )}
      ListHeaderComponent={
        <Text tone="muted" className="pb-3">
          {t('review.list.message', { count: weighIns.length })}
        </Text>
      }
      contentContainerStyle={{ paddingHorizontal: 16 }}
    />
  );
}
