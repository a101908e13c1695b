import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CurrentGoal } from '@/api/generated/client.schemas';
import { Notice } from '@/components/Notice';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/formatDate';

/** Says when the target date no longer sets the pace, and leads to the goal editor. */
export function GoalDateNotice({ goal }: { goal: CurrentGoal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const openGoalEditor = (): void => navigation.navigate('Settings', { screen: 'Goal' });

  if (goal.hasTargetDatePassed) {
    return (
      <Notice
        icon={CalendarClock}
        title={t('home.datePassed.title')}
        subtitle={t('home.datePassed.message')}
        onPress={openGoalEditor}
      />
    );
  }
  if (goal.isPaceCapped) {
    const message = goal.plannedDate
      ? t('home.paceCapped.messageWithDate', { date: formatDate(goal.plannedDate, today, 'long') })
      : t('home.paceCapped.message');
    return (
      <Notice
        icon={CalendarClock}
        iconTone="warning"
        title={t('home.paceCapped.title')}
        subtitle={message}
        onPress={openGoalEditor}
      />
    );
  }
  return null;
}
