import Egg from 'lucide-react-native/icons/egg';
import Gauge from 'lucide-react-native/icons/gauge';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import type { Outbox } from '../hooks/useOutbox';

const SUGGESTIONS = [
  { textKey: 'coach.suggestions.remaining', icon: Gauge },
  { textKey: 'coach.suggestions.ideas', icon: Utensils },
  { textKey: 'coach.suggestions.progress', icon: Target },
  { textKey: 'coach.suggestions.protein', icon: Egg },
] as const;

export function SuggestionList({ sendMessage }: Pick<Outbox, 'sendMessage'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection>
      {SUGGESTIONS.map(({ textKey, icon }) => (
        <ListRow
          key={textKey}
          icon={icon}
          title={t(textKey)}
          onPress={() => void sendMessage(t(textKey), 'chat')}
        />
      ))}
    </ListSection>
  );
}

export function SuggestionChips({ sendMessage }: Pick<Outbox, 'sendMessage'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {SUGGESTIONS.map(({ textKey }) => (
        <Pressable
          key={textKey}
          role="button"
          onPress={() => void sendMessage(t(textKey), 'chat')}
          className="min-h-11 justify-center rounded-3xl border border-muted/30 px-4 active:bg-surface-secondary"
        >
          <Text variant="caption" className="font-medium">
            {t(textKey)}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
