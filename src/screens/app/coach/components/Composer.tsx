import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { askCoachBodyTextMax } from '@/api/generated/zod';
import { ErrorText } from '@/components/ErrorText';
import { IconButton } from '@/components/IconButton';
import { formatInteger } from '@/lib/formatNumber';

interface ComposerProps {
  onSend: (text: string) => void;
  onStartVoice: () => void;
}

export function Composer({ onSend, onStartVoice }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > askCoachBodyTextMax;

  function submitText(): void {
    onSend(trimmedText);
    setText('');
  }

  return (
    <View className="gap-1.5">
      {isTooLong && (
        <ErrorText
          message={t('coach.composer.tooLong', { limit: formatInteger(askCoachBodyTextMax) })}
          className="px-4"
        />
      )}
      <View className="flex-row items-end gap-2 rounded-[28px] border border-border bg-surface p-1.5 pl-4">
        <TextInput
          multiline
          aria-label={t('coach.composer.label')}
          placeholder={t('coach.composer.placeholder')}
          placeholderTextColorClassName="accent-muted"
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          className="max-h-32 min-h-11 flex-1 px-0 py-2.5 font-normal text-base text-foreground"
        />
        {trimmedText ? (
          <IconButton
            icon={ArrowUp}
            variant="primary"
            label={t('coach.composer.send')}
            isDisabled={isTooLong}
            onPress={submitText}
          />
        ) : (
          <IconButton
            icon={AudioLines}
            variant="primary"
            label={t('coach.composer.startVoice')}
            onPress={onStartVoice}
          />
        )}
      </View>
    </View>
  );
}
