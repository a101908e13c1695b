import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';

export function AccountHeader(): ReactNode {
  const { t } = useTranslation();
  const { username, email, phone, plan } = useUser();
  return (
    <View className="items-center gap-2 pt-3">
      <View aria-hidden className="size-20 items-center justify-center rounded-full bg-accent">
        <Text variant="display" tone="accent-foreground">
          {username.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View className="self-stretch">
        <Text variant="statistic" className="text-center">
          {username}
        </Text>
        <Text variant="caption" tone="muted" className="text-center">
          {email ?? phone}
        </Text>
      </View>
      <StatusChip
        label={t(`settings.plans.${plan}`)}
        tone={plan === 'pro' ? 'accent' : 'default'}
      />
    </View>
  );
}
