import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { parseMealBodyTextMax } from '@/api/generated/zod';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useDictation } from '@/hooks/useDictation';
import { usePermission } from '@/hooks/usePermission';
import type { MealEditor } from '../hooks/useMealEditor';
import { PermissionDenied } from './PermissionDenied';

/** Speech is added to what the member has already typed or said. */
function appendTranscript(text: string, transcript: string): string {
  return [text.trim(), transcript].filter(Boolean).join(', ').slice(0, parseMealBodyTextMax);
}

export function VoiceInput({ editor }: { editor: MealEditor }): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(useServices().speech.permission);
  const { isListening, transcript, errorMessage, start, stop } = useDictation((finalTranscript) => {
    const text = appendTranscript(editor.form.text, finalTranscript);
    editor.changeFields({ text });
    editor.estimateMeal({ method: 'voice', text, photo: null });
  });
  const visibleText = appendTranscript(editor.form.text, transcript);
  const typeAction = { label: t('meal.typeInstead'), onPress: () => editor.openInput('chat') };

  async function startWhenPermitted(): Promise<void> {
    if ((await requestPermission()) === 'granted') start();
  }

  if (status === 'denied' || status === 'blocked') {
    return (
      <PermissionDenied
        icon={MicOff}
        title={t('meal.voice.deniedTitle')}
        message={t('meal.voice.deniedMessage')}
        alternative={typeAction}
        status={status}
        onRequest={startWhenPermitted}
      />
    );
  }

  return (
    <View className="items-center gap-3 rounded-3xl border border-border px-5 pt-6 pb-5">
      <View className="min-h-48 justify-center gap-1">
        <Text variant="statistic" className="text-center">
          {visibleText || t(isListening ? 'meal.voice.listening' : 'meal.voice.title')}
        </Text>
        {!visibleText && (
          <Text tone="muted" className="text-center">
            {t('meal.voice.example')}
          </Text>
        )}
      </View>
      <View className={isListening ? 'rounded-full bg-accent/15 p-3' : 'p-3'}>
        <View className="rounded-full bg-accent/20 p-3">
          <Pressable
            role="button"
            aria-label={t(isListening ? 'meal.voice.stop' : 'meal.voice.start')}
            onPress={isListening ? stop : startWhenPermitted}
            className="size-20 items-center justify-center rounded-full bg-accent active:opacity-70"
          >
            <Icon icon={isListening ? Square : Mic} tone="accent-foreground" size={30} />
          </Pressable>
        </View>
      </View>
      <ErrorText message={errorMessage} className="text-center" />
      {errorMessage ? (
        <Button {...typeAction} variant="link" size="small" />
      ) : (
        <Text variant="caption" tone="muted" className="text-center">
          {t(isListening ? 'meal.voice.stopHint' : 'meal.voice.startHint')}
        </Text>
      )}
    </View>
  );
}
