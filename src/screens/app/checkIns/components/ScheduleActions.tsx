import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorCode } from '@/api/errors';
import { useDeleteCheckInSchedule, useSendTestCheckIn } from '@/api/generated/client';
import type { CheckInSchedule } from '@/api/generated/client.schemas';
import { Button } from '@/components/Button';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useShowToast } from '@/hooks/useShowToast';
import { useScheduleCache } from '../hooks/useScheduleCache';
import { useShowError } from '../hooks/useShowError';

export function ScheduleActions({ schedule }: { schedule: CheckInSchedule }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const showError = useShowError();
  const cacheSchedule = useScheduleCache();
  const removal = useDeleteCheckInSchedule({
    mutation: { onSuccess: () => cacheSchedule(), onError: showError },
  });
  const testCheckIn = useSendTestCheckIn({
    mutation: {
      onSuccess: () => showToast({ text: t(`checkIns.test.sent.${schedule.channel}`) }),
      onError(error): void {
        if (getErrorCode(error) === 'phone_opted_out')
          cacheSchedule({ ...schedule, isOptedOut: true });
        else showError(error);
      },
    },
  });

  async function removeNumber(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('checkIns.remove.title'),
      message: t('checkIns.remove.message'),
      confirmLabel: t('checkIns.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ id: schedule.id });
  }

  return (
    <View className="gap-1">
      {schedule.isVerified && !schedule.isOptedOut && (
        <Button
          label={t(`checkIns.test.action.${schedule.channel}`)}
          icon={Send}
          variant="secondary"
          isLoading={testCheckIn.isPending}
          onPress={() => testCheckIn.mutate()}
        />
      )}
      <Button
        label={t('checkIns.remove.action')}
        variant="dangerLink"
        size="small"
        isLoading={removal.isPending}
        onPress={() => void removeNumber()}
      />
    </View>
  );
}
