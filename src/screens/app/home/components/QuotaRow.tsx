import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useQuota } from '@/sync/useQuota';

export function QuotaRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quota = useQuota();
  if (!quota) return null;

  return (
    <Card className="flex-row items-center gap-2.5 py-0.5 pr-0.5 pl-4">
      <View className="flex-row gap-1">
        {Array.from({ length: quota.limit }, (_, index) => (
          <View
            key={index}
            className={cn(
              'size-2 rounded-full',
              index < quota.remainingCount ? 'bg-accent' : 'bg-muted/30',
            )}
          />
        ))}
      </View>
      <Text variant="caption" className="flex-1">
        {t('common.quota.remaining', { ...quota })}
      </Text>
      <Button
        label={t('home.goPro')}
        variant="link"
        size="small"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
