import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveCheckInSchedule } from '@/api/generated/client';
import type { CheckInSchedule } from '@/api/generated/client.schemas';
import { ListSection } from '@/components/ListSection';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { useUser } from '@/hooks/useHome';
import { toLocalDate } from '@/lib/dates';
import { formatLocalDate, formatTime } from '@/lib/formatDate';
import { useScheduleCache } from '../hooks/useScheduleCache';
import { pickFields } from '../hooks/useScheduleForm';
import { useShowError } from '../hooks/useShowError';

function ActiveSwitch({ schedule }: { schedule: CheckInSchedule }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const cacheSchedule = useScheduleCache();
  const showError = useShowError();
  const save = useSaveCheckInSchedule({
    mutation: { onSuccess: cacheSchedule, onError: showError },
  });

  const subtitle = schedule.nextDueAt
    ? t('checkIns.active.next', {
        weekday: formatLocalDate(toLocalDate(schedule.nextDueAt, timeZone), { weekday: 'long' }),
        time: formatTime(schedule.nextDueAt, timeZone),
      })
    : t('checkIns.active.paused');

  return (
    <ListSection>
      <SwitchRow
        icon={Bell}
        title={t('checkIns.active.title')}
        subtitle={subtitle}
        isOn={schedule.active}
        isDisabled={save.isPending}
        onChange={(active) => save.mutate({ data: { ...pickFields(schedule), active } })}
      />
    </ListSection>
  );
}

export function ScheduleStatus({ schedule }: { schedule: CheckInSchedule | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!schedule) {
    return (
      <Notice
        icon={MessageSquareText}
        title={t('checkIns.intro.title')}
        subtitle={t('checkIns.intro.message')}
      />
    );
  }
  if (!schedule.isVerified) {
    return (
      <Notice
        icon={ShieldAlert}
        iconTone="warning"
        title={t('checkIns.unverified.title')}
        subtitle={t('checkIns.unverified.message')}
      />
    );
  }
  if (schedule.isOptedOut) {
    const subtitle = t('checkIns.optedOut.message', { senderPhone: schedule.senderPhone });
    return (
      <Notice
        icon={BellOff}
        iconTone="warning"
        title={t('checkIns.optedOut.title')}
        subtitle={subtitle}
      />
    );
  }
  return <ActiveSwitch schedule={schedule} />;
}
