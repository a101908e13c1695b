import PhoneOff from 'lucide-react-native/icons/phone-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListCheckInSchedules } from '@/api/generated/client';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { useHome } from '@/hooks/useHome';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { PhoneVerification } from './components/PhoneVerification';
import { ScheduleForm } from './components/ScheduleForm';

export function CheckInsScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTelephony } = useHome().capabilities;
  const query = useListCheckInSchedules({ query: { enabled: hasTelephony } });
  const [isVerifying, setIsVerifying] = useState(false);

  if (!query.data) {
    return (
      <StackScreenLayout title={t('checkIns.title')}>
        {hasTelephony ? (
          <QueryFallback query={query} skeletonHeights={[68, 180, 140, 76]} />
        ) : (
          <EmptyState
            icon={PhoneOff}
            tone="muted"
            title={t('checkIns.unavailable.title')}
            message={t('checkIns.unavailable.message')}
          />
        )}
      </StackScreenLayout>
    );
  }

  const [schedule] = query.data.items;
  return schedule && isVerifying ? (
    <PhoneVerification phone={schedule.phone} onClose={() => setIsVerifying(false)} />
  ) : (
    <ScheduleForm schedule={schedule} onCodeSent={() => setIsVerifying(true)} />
  );
}
