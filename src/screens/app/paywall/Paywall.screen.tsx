import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Radar from 'lucide-react-native/icons/radar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { FlowScreenLayout } from '@/layouts/Screen.layout';
import { i18n } from '@/locales/i18n';
import type { QuotaBalance } from '@/sync/computeQuotaBalance';
import { useQuota } from '@/sync/useQuota';
import { PlanComparison } from './components/PlanComparison';
import { PurchaseActions } from './components/PurchaseActions';

const BENEFITS = [
  { key: 'unlimited', icon: InfinityIcon },
  { key: 'burn', icon: Flame },
  { key: 'drift', icon: Radar },
] as const;

function describeQuota(quota: QuotaBalance | null): string {
  if (!quota) return i18n.t('paywall.alreadyPro');
  const { limit, remainingCount } = quota;
  return remainingCount === 0
    ? i18n.t('paywall.limitReached', { limit })
    : i18n.t('paywall.logsLeft', { limit, count: remainingCount });
}

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quota = useQuota();
  return (
    <FlowScreenLayout
      topBar={
        <>
          <Text variant="statistic" role="heading" className="flex-1 pl-1">
            {t('paywall.productName')}
          </Text>
          <IconButton
            icon={X}
            variant="tertiary"
            tone="muted"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
      footer={
        quota ? (
          <PurchaseActions />
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <View className="grow justify-center gap-1 px-1 pb-2">
        <Text variant="display" role="heading">
          {t('paywall.title')}
        </Text>
        <Text tone="muted">{describeQuota(quota)}</Text>
      </View>
      {quota && <PlanComparison freeLogLimit={quota.limit} />}
      <ListSection>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`paywall.benefits.${key}.title`)}
            subtitle={t(`paywall.benefits.${key}.detail`)}
          />
        ))}
      </ListSection>
    </FlowScreenLayout>
  );
}
