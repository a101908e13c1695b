import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '@/api/errors';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { HealthError } from '@/services/health/HealthError';
import {
  useConnectionState,
  useHealthConnection,
  useHealthPlatformName,
} from '../hooks/useHealthConnection';

/** The progress of a history import, or the cause of the last failure. */
export function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const connection = useHealthConnection();
  const { importProgress, error } = useConnectionState();
  const platform = useHealthPlatformName();

  if (error) {
    return (
      <Notice
        icon={RefreshCwOff}
        iconTone="warning"
        title={t('fitness.sync.paused')}
        subtitle={
          error instanceof HealthError
            ? t(`fitness.sync.errors.${error.code}`, { platform })
            : describeError(error)
        }
        trailing={
          <Button
            label={t('common.retry')}
            variant="link"
            size="small"
            className="-mr-2"
            onPress={() => void connection.requestSync()}
          />
        }
      />
    );
  }
  if (importProgress === null) return null;

  const percent = Math.round(importProgress * 100);
  const title = t('fitness.sync.importing');
  return (
    <Card
      title={title}
      accessory={<Quantity value={String(percent)} unit={t('common.units.percent')} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-accent-soft"
      >
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="caption" tone="muted">
        {t('fitness.sync.importingDetail')}
      </Text>
    </Card>
  );
}
