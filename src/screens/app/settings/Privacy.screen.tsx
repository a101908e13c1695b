import Bug from 'lucide-react-native/icons/bug';
import Database from 'lucide-react-native/icons/database';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { StackScreenLayout } from '@/layouts/Screen.layout';

const TOPICS = [
  { key: 'storage', icon: Database },
  { key: 'health', icon: HeartPulse },
  { key: 'location', icon: MapPin },
  { key: 'languageModel', icon: Sparkles },
  { key: 'voice', icon: Mic },
  { key: 'messages', icon: MessageSquareText },
  { key: 'crashReports', icon: Bug },
  { key: 'control', icon: KeyRound },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreenLayout title={t('settings.titles.Privacy')}>
      {TOPICS.map(({ key, icon }) => (
        <Card key={key}>
          <View className="flex-row items-center gap-3">
            <IconBadge icon={icon} />
            <Text variant="heading" role="heading" className="flex-1">
              {t(`settings.privacy.${key}.title`)}
            </Text>
          </View>
          <Text tone="muted">{t(`settings.privacy.${key}.message`)}</Text>
        </Card>
      ))}
    </StackScreenLayout>
  );
}
