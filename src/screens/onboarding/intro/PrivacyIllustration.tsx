import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const STATEMENTS = ['encrypted', 'location', 'control'] as const;

export function PrivacyIllustration(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-5">
      <View className="rounded-full bg-white/40 dark:bg-white/5 p-3.5">
        <View className="rounded-full bg-white/80 dark:bg-white/10 p-3.5">
          <View className="size-20 items-center justify-center rounded-full bg-accent">
            <Icon icon={ShieldCheck} tone="accent-foreground" size={40} />
          </View>
        </View>
      </View>
      <View className="gap-2">
        {STATEMENTS.map((statement) => (
          <View key={statement} className="flex-row items-center gap-2">
            <Icon icon={Check} tone="success" size={18} />
            <Text variant="label" className="shrink">
              {t(`intro.privacy.${statement}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
