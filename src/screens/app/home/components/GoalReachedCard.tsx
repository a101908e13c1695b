import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '@/api/errors';
import { useAcknowledgeCelebration, useReplaceGoal } from '@/api/generated/client';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/ErrorText';
import { HeroPanel } from '@/components/HeroPanel';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { useHome } from '@/hooks/useHome';
import { formatGoalWeight } from '@/lib/formatNumber';
import { playSuccessHaptic } from '@/lib/haptics';

function NextGoalButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const replacement = useReplaceGoal({
    mutation: { onSuccess: () => queryClient.invalidateQueries() },
  });
  return (
    <View className="gap-2">
      <ErrorText
        message={replacement.error && describeError(replacement.error)}
        className="text-center"
      />
      <Button
        label={t('home.reached.maintain')}
        isLoading={replacement.isPending}
        onPress={() => replacement.mutate({ data: { isMaintenance: true } })}
      />
      <Button
        label={t('home.reached.newGoal')}
        variant="secondary"
        onPress={() => navigation.navigate('Settings', { screen: 'Goal' })}
      />
    </View>
  );
}

function Celebration(): ReactNode {
  const { t } = useTranslation();
  const { goal, user } = useHome();
  const queryClient = useQueryClient();
  const { mutate: acknowledgeCelebration } = useAcknowledgeCelebration({
    mutation: { onSuccess: () => queryClient.invalidateQueries() },
  });

  useEffect(() => {
    playSuccessHaptic();
    acknowledgeCelebration();
  }, [acknowledgeCelebration]);

  return (
    <HeroPanel className="gap-5 rounded-3xl p-4 pt-7">
      <View className="items-center gap-1">
        <IconBadge icon={Trophy} tone="success" isLarge />
        <Text variant="display" role="heading">
          {t('home.reached.title')}
        </Text>
        <Text className="text-center">
          {t('home.reached.celebration', {
            weight: formatGoalWeight(goal.targetWeightKg, user.unit),
          })}
        </Text>
      </View>
      <NextGoalButtons />
    </HeroPanel>
  );
}

/** Celebrates on the first visit after the goal is reached, and afterwards only offers the next one. */
export function GoalReachedCard(): ReactNode {
  const { t } = useTranslation();
  const { goal } = useHome();
  const [isFirstVisit] = useState(goal.isCelebrationDue);
  if (isFirstVisit) return <Celebration />;
  return (
    <Card title={t('home.reached.nextTitle')}>
      <Text variant="caption" tone="muted" className="-mt-2">
        {t('home.reached.nextMessage')}
      </Text>
      <NextGoalButtons />
    </Card>
  );
}
