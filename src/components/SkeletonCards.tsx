import { Skeleton } from 'heroui-native/skeleton';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** One placeholder card for each of heights, in points. */
export function SkeletonCards({ heights }: { heights: number[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {heights.map((height, index) => (
        <Skeleton
          key={index}
          variant="pulse"
          className="rounded-3xl bg-surface-secondary"
          style={{ height }}
        />
      ))}
    </View>
  );
}
