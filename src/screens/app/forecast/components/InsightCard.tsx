import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import type { Insight } from '@/api/generated/client.schemas';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { describeInsight } from '../wording/describeInsight';

const BADGES_BY_TONE = {
  positive: { icon: Sparkles, iconTone: 'success' },
  neutral: { icon: Lightbulb, iconTone: 'accent' },
  warning: { icon: Compass, iconTone: 'warning' },
  caution: { icon: HeartPulse, iconTone: 'warning' },
} as const;

export function InsightCard({ insight }: { insight: Insight }): ReactNode {
  const navigation = useNavigation();
  const { title, evidence, nextStep } = describeInsight(insight, useUser().unit, useToday());
  const actionsByCode: Partial<Record<Insight['code'], () => void>> = {
    stale_weigh_ins: () => navigation.navigate('LogWeight'),
    weekend_pattern: () => navigation.navigate('Settings', { screen: 'Allowance' }),
  };
  return (
    <Notice
      {...BADGES_BY_TONE[insight.tone]}
      title={title}
      subtitle={
        <>
          {evidence}{' '}
          <Text variant="caption" className="font-medium">
            {nextStep}
          </Text>
        </>
      }
      onPress={actionsByCode[insight.code]}
    />
  );
}
