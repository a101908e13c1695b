import { Input } from 'heroui-native/input';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText } from '@/components/ErrorText';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useFormField } from '@/hooks/useFormField';
import { useUser } from '@/hooks/useHome';
import { playSelectionHaptic } from '@/lib/haptics';
import { parseDecimal } from '@/lib/units';

const STEP = 0.1;

export function WeightInput({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string>('weightKg');
  const label = t('weight.label', { unit: t(`common.units.${useUser().unit}`) });
  const weight = parseDecimal(value);

  function stepWeight(change: number): void {
    playSelectionHaptic();
    setValue((weight + change).toFixed(1));
  }

  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted" className="text-center font-medium">
        {label}
      </Text>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon={Minus}
          variant="tertiary"
          label={t('weight.decrease')}
          isDisabled={!(weight > STEP)}
          onPress={() => stepWeight(-STEP)}
          className="size-13"
        />
        <View className="flex-1">
          <Input
            autoFocus
            selectTextOnFocus
            variant="secondary"
            inputMode="decimal"
            aria-label={label}
            maxFontSizeMultiplier={1.2}
            isInvalid={Boolean(error)}
            value={value}
            onChangeText={setValue}
            onSubmitEditing={() => onSubmit()}
            className="min-h-19 rounded-3xl text-center font-bold text-[40px] tabular-nums"
          />
        </View>
        <IconButton
          icon={Plus}
          variant="tertiary"
          label={t('weight.increase')}
          isDisabled={Number.isNaN(weight)}
          onPress={() => stepWeight(STEP)}
          className="size-13"
        />
      </View>
      <ErrorText message={error} className="text-center" />
    </View>
  );
}
