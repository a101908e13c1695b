import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Meal } from '@/api/generated/client.schemas';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Outbox, OutgoingMessage } from '../hooks/useOutbox';
import { AnswerText } from './AnswerText';
import { DraftMealCard } from './DraftMealCard';

interface QuestionBubbleProps {
  text: string;
  /** Set until the message has an answer. */
  outgoing?: OutgoingMessage;
  outbox: Outbox;
}

export function QuestionBubble({ text, outgoing, outbox }: QuestionBubbleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-end py-1.5">
      <View className="max-w-[85%] rounded-3xl rounded-br-lg bg-accent px-4 py-2.5">
        <Text selectable tone="accent-foreground">
          {text}
        </Text>
      </View>
      {outgoing?.errorMessage !== undefined && (
        <View className="max-w-full flex-row items-center">
          <ErrorText message={outgoing.errorMessage} className="shrink" />
          <Button
            label={t('common.retry')}
            variant="link"
            size="small"
            onPress={() => outbox.retryMessage(outgoing)}
          />
          <IconButton
            icon={X}
            tone="muted"
            label={t('coach.removeMessage')}
            onPress={() => outbox.removeMessage(outgoing)}
            className="-mx-2"
          />
        </View>
      )}
    </View>
  );
}

export function AnswerBubble({
  markdown,
  draftMeal,
}: {
  markdown: string;
  draftMeal?: Meal;
}): ReactNode {
  return (
    <View className="mr-7 gap-2 py-1.5">
      <View className="rounded-3xl rounded-bl-lg bg-surface px-4 py-3">
        <AnswerText markdown={markdown} />
      </View>
      {draftMeal && <DraftMealCard storedMeal={draftMeal} />}
    </View>
  );
}
