import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreenLayout } from '@/layouts/Screen.layout';
import type { TabParamList } from '@/navigation/routes.types';
import { DaysTab } from './Days.tab';
import { ForecastsTab } from './Forecasts.tab';
import { WeeksTab } from './Weeks.tab';

const VIEWS = ['days', 'weeks', 'forecasts'] as const;

export function TimelineScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Timeline'>): ReactNode {
  const { t } = useTranslation();
  const view = route.params?.view ?? 'days';
  return (
    <TabScreenLayout title={t('timeline.title')} isScrollable={false}>
      <View className="px-4 pt-3 pb-2">
        <SegmentedControl
          label={t('timeline.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`timeline.views.${value}`) }))}
          value={view}
          onChange={(newView) => navigation.setParams({ view: newView })}
        />
      </View>
      {view === 'days' && <DaysTab />}
      {view === 'weeks' && <WeeksTab />}
      {view === 'forecasts' && <ForecastsTab />}
    </TabScreenLayout>
  );
}
