import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Adherence } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { Statistic } from '@/components/Statistic';

const WINDOW_DAYS = 7;

export function AdherenceCard({ adherence }: { adherence: Adherence }): ReactNode {
  const { t } = useTranslation();
  const { loggedDayCount, judgedDayCount, onTargetDayCount } = adherence;
  return (
    <Card title={t('home.week.title')} className="gap-2">
      <View className="flex-row gap-3">
        <Statistic
          value={String(loggedDayCount)}
          unit={t('home.week.outOf', { total: WINDOW_DAYS })}
          label={t('home.week.logged')}
        />
        {judgedDayCount > 0 && (
          <Statistic
            value={String(onTargetDayCount)}
            unit={t('home.week.outOf', { total: judgedDayCount })}
            label={t('home.week.onTarget')}
          />
        )}
      </View>
    </Card>
  );
}
