import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

export function QuotaFooter({
  limit,
  remainingCount,
}: {
  limit: number;
  remainingCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (remainingCount > 0) {
    return (
      <Text variant="caption" tone="muted" className="text-center">
        {t('restaurants.menu.logsLeft', { limit, remainingCount })}
      </Text>
    );
  }
  return (
    <Notice
      icon={Lock}
      iconTone="warning"
      title={t('restaurants.menu.limitTitle')}
      subtitle={t('restaurants.menu.limitMessage')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
