import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pulse } from './Pulse';

const DOT_DELAYS_MS = [0, 160, 320];

export function TypingIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('coach.typing')}
      className="my-1.5 h-11 flex-row items-center gap-1 self-start rounded-3xl rounded-bl-lg bg-surface px-4"
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <Pulse key={delayMs} delayMs={delayMs} className="size-2.5 rounded-full bg-muted" />
      ))}
    </View>
  );
}
