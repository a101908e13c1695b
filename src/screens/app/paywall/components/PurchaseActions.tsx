import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpgrade } from '../hooks/useUpgrade';
import { PurchaseMessage, type PurchaseMessageKey } from './PurchaseMessage';

const SLOW_PURCHASE_THRESHOLD_MS = 3000;

export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const offerQuery = useQuery({
    queryKey: ['offer'],
    queryFn: billing ? () => billing.getOffer() : skipToken,
  });
  const upgrade = useUpgrade();
  const pendingAction = upgrade.isPending ? upgrade.variables : null;
  const isSlow =
    useDebouncedValue(upgrade.isPending, SLOW_PURCHASE_THRESHOLD_MS) && upgrade.isPending;
  const offer = offerQuery.data;
  const isDisabled = !isOnline || upgrade.isPending;

  function startUpgrade(action: 'purchase' | 'restore'): void {
    upgrade.mutate(action, {
      onSuccess(outcome) {
        if (outcome === 'upgraded') navigation.goBack();
      },
    });
  }

  function getMessageKey(): PurchaseMessageKey | null {
    if (isSlow) return 'slow';
    if (upgrade.data && upgrade.data !== 'upgraded') return upgrade.data;
    if (!isOnline) return 'offline';
    if (upgrade.isError || offerQuery.isError) return 'error';
    return billing ? null : 'unavailable';
  }
  const messageKey = getMessageKey();

  return (
    <>
      {messageKey && <PurchaseMessage messageKey={messageKey} />}
      {offer && (
        <Button
          label={
            pendingAction === 'purchase'
              ? t('paywall.waitingForStore')
              : t(`paywall.buy.${offer.period}`, { price: offer.localizedPrice })
          }
          isLoading={pendingAction === 'purchase'}
          isDisabled={isDisabled}
          onPress={() => startUpgrade('purchase')}
        />
      )}
      {billing && !offer && (
        <Button
          label={t(offerQuery.isError ? 'common.retry' : 'paywall.getPro')}
          isLoading={offerQuery.isFetching}
          isDisabled={isDisabled}
          onPress={() => void offerQuery.refetch()}
        />
      )}
      {offer && !messageKey && (
        <Text variant="caption" tone="muted" className="px-4 text-center">
          {t('paywall.terms')}
        </Text>
      )}
      <Button
        label={t('paywall.restore')}
        variant="link"
        size="small"
        isLoading={pendingAction === 'restore'}
        isDisabled={isDisabled}
        onPress={() => startUpgrade('restore')}
      />
    </>
  );
}
