import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { useHealthPlatformName } from '../hooks/useHealthConnection';
import type { WorkoutDay } from '../hooks/useWorkouts';

export function WorkoutListFooter({
  query,
}: {
  query: UseInfiniteQueryResult<WorkoutDay[]>;
}): ReactNode {
  const { t } = useTranslation();
  const platform = useHealthPlatformName();
  const { data, error, isPaused, hasNextPage, fetchNextPage } = query;
  return (
    <View className="pt-3">
      {(!data || hasNextPage) && (
        <QueryFallback query={{ error, isPaused, refetch: fetchNextPage }} skeletonHeights={[72]} />
      )}
      {data?.length === 0 && (
        <Notice
          icon={Dumbbell}
          title={t('fitness.noWorkouts.title')}
          subtitle={t('fitness.noWorkouts.message', { platform })}
        />
      )}
    </View>
  );
}
