import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { updateUserBodyAllowanceKcalMax } from '@/api/generated/zod';
import { IconButton } from '@/components/IconButton';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { formatInteger } from '@/lib/formatNumber';

const STEP_KCAL = 100;

interface AllowanceStepperProps {
  kcal: number;
  onChange: (kcal: number) => void;
}

export function AllowanceStepper({ kcal, onChange }: AllowanceStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={Minus}
        variant="tertiary"
        label={t('settings.allowance.decrease')}
        isDisabled={kcal === 0}
        onPress={() => onChange(Math.max(kcal - STEP_KCAL, 0))}
      />
      <View accessible aria-live="polite" className="flex-1 items-center">
        <Quantity
          variant="display"
          value={kcal === 0 ? t('settings.off') : `+${formatInteger(kcal)}`}
        />
        <Text variant="caption" tone="muted" className="text-center">
          {t(kcal === 0 ? 'settings.allowance.offCaption' : 'settings.allowance.amountCaption')}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        variant="tertiary"
        label={t('settings.allowance.increase')}
        isDisabled={kcal === updateUserBodyAllowanceKcalMax}
        onPress={() => onChange(Math.min(kcal + STEP_KCAL, updateUserBodyAllowanceKcalMax))}
      />
    </View>
  );
}
