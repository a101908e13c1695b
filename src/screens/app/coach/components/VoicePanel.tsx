import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Outbox } from '../hooks/useOutbox';
import { useVoiceConversation } from '../hooks/useVoiceConversation';
import { Pulse } from './Pulse';

const PHASE_ICONS = { listening: AudioLines, waiting: Ellipsis, speaking: Square, paused: Mic };

interface VoicePanelProps extends Pick<Outbox, 'sendMessage'> {
  onEnd: () => void;
}

export function VoicePanel({ sendMessage, onEnd }: VoicePanelProps): ReactNode {
  const { t } = useTranslation();
  const { phase, caption, isMuted, toggleMute, switchTurn } = useVoiceConversation(sendMessage);

  return (
    <Card className="gap-1 border border-accent/40 pb-2">
      <Text variant="heading" className="text-center">
        {t(`coach.voice.phases.${phase}.title`)}
      </Text>
      <Text tone="muted" numberOfLines={4} className="text-center">
        {caption ?? t(`coach.voice.phases.${phase}.hint`)}
      </Text>
      <View className="flex-row items-center justify-evenly">
        <IconButton
          icon={isMuted ? VolumeX : Volume2}
          variant="tertiary"
          tone={isMuted ? 'warning' : 'foreground'}
          label={t(isMuted ? 'coach.voice.unmute' : 'coach.voice.mute')}
          onPress={toggleMute}
        />
        <View className="size-24 items-center justify-center">
          {phase === 'listening' && (
            <View className="absolute">
              <Pulse className="size-23 rounded-full bg-accent/25" />
            </View>
          )}
          <IconButton
            icon={PHASE_ICONS[phase]}
            variant="primary"
            label={t(`coach.voice.phases.${phase}.action`)}
            isDisabled={phase === 'waiting'}
            onPress={switchTurn}
            className="size-16"
          />
        </View>
        <IconButton icon={X} variant="tertiary" label={t('coach.voice.end')} onPress={onEnd} />
      </View>
    </Card>
  );
}
