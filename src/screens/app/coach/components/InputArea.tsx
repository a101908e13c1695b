import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Linking, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Outbox } from '../hooks/useOutbox';
import { useVoiceMode } from '../hooks/useVoiceMode';
import { toSpokenText } from '../markdown';
import { Composer } from './Composer';
import { SuggestionChips } from './Suggestions';
import { VoicePanel } from './VoicePanel';

interface InputAreaProps extends Pick<Outbox, 'sendMessage'> {
  hasSuggestions: boolean;
}

export function InputArea({ sendMessage, hasSuggestions }: InputAreaProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, startVoiceMode, endVoiceMode } = useVoiceMode();

  async function sendTypedMessage(text: string): Promise<void> {
    endVoiceMode();
    const answer = await sendMessage(text, 'chat');
    if (answer) AccessibilityInfo.announceForAccessibility(toSpokenText(answer));
  }

  return (
    <View className="gap-2 px-4 pt-1 pb-2">
      {status === 'off' && hasSuggestions && isOnline && (
        <SuggestionChips sendMessage={sendMessage} />
      )}
      {!isOnline && (
        <Text variant="caption" tone="warning" className="text-center">
          {t('coach.composer.offline')}
        </Text>
      )}
      {status === 'denied' && (
        <Notice
          icon={MicOff}
          iconTone="warning"
          title={t('coach.voice.deniedTitle')}
          subtitle={t('coach.voice.deniedMessage')}
          onPress={() => void Linking.openSettings()}
        />
      )}
      {status === 'on' ? (
        <VoicePanel sendMessage={sendMessage} onEnd={endVoiceMode} />
      ) : (
        <Composer
          onSend={(text) => void sendTypedMessage(text)}
          onStartVoice={() => void startVoiceMode()}
        />
      )}
      <Text variant="footnote" tone="muted" className="text-center">
        {t('coach.disclaimer')}
      </Text>
    </View>
  );
}
