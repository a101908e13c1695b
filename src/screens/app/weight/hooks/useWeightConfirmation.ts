import { useTranslation } from 'react-i18next';
import type { WeighIn } from '@/api/generated/client.schemas';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useHome } from '@/hooks/useHome';
import { formatWeight } from '@/lib/formatNumber';

/** Returns a function that asks about a weight that looks mistyped, and resolves to true otherwise. */
export function useWeightConfirmation(
  editedWeighIn: WeighIn | undefined,
): (weightKg: number) => Promise<boolean> {
  const { t } = useTranslation();
  const { expectedRange, user } = useHome();
  const requestConfirmation = useConfirmation();

  return async (weightKg) => {
    if (!expectedRange) return true;
    const limitKg = (expectedRange.highKg - expectedRange.lowKg) / 2;
    // An old weigh-in can be far from today's trend, so an edit is compared with its stored value.
    const centerKg = editedWeighIn?.weightKg ?? expectedRange.lowKg + limitKg;
    const isExpected = weightKg >= expectedRange.lowKg && weightKg <= expectedRange.highKg;
    if (isExpected || Math.abs(weightKg - centerKg) <= limitKg) return true;

    return requestConfirmation({
      title: t('weight.unusual.title', { weight: formatWeight(weightKg, user.unit) }),
      message: t('weight.unusual.message', {
        low: formatWeight(centerKg - limitKg, user.unit),
        high: formatWeight(centerKg + limitKg, user.unit),
      }),
      confirmLabel: t('weight.unusual.confirm'),
      cancelLabel: t('weight.unusual.cancel'),
    });
  };
}
