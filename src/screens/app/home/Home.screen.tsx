import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreenLayout } from '@/layouts/Screen.layout';
import { ReviewNotice } from '../review/ReviewNotice';
import { SyncNotice } from '../timeline/SyncNotice';
import { LogButtons } from './components/LogButtons';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreenLayout title={t('common.appName')}>
      <SyncNotice />
      <ReviewNotice />
      <LogButtons />
    </TabScreenLayout>
  );
}
