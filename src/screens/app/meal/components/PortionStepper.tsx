import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { FoodItem } from '@/api/generated/client.schemas';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { playSelectionHaptic } from '@/lib/haptics';
import { formatPortion } from '../lib/formatPortion';
import { stepItem } from '../lib/mealItems';

interface PortionStepperProps {
  item: FoodItem;
  onChange: (item: FoodItem) => void;
}

function StepButton({
  item,
  direction,
  onChange,
}: PortionStepperProps & { direction: 'up' | 'down' }): ReactNode {
  const { t } = useTranslation();
  const nextItem = stepItem(item, direction);

  function applyStep(): void {
    if (!nextItem) return;
    playSelectionHaptic();
    onChange(nextItem);
  }

  return (
    <Pressable
      role="button"
      aria-label={t(`meal.items.step.${direction}`, { name: item.name })}
      disabled={!nextItem}
      onPress={applyStep}
      className="-my-1 size-11 items-center justify-center active:opacity-50"
    >
      <Icon
        icon={direction === 'up' ? Plus : Minus}
        tone={nextItem ? 'foreground' : 'muted'}
        size={16}
      />
    </Pressable>
  );
}

export function PortionStepper(props: PortionStepperProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center rounded-3xl bg-surface-secondary">
      <StepButton {...props} direction="down" />
      <Text
        variant="label"
        aria-live="polite"
        className="pointer-events-none -mx-2 shrink text-center text-[14px] tabular-nums"
      >
        {formatPortion(props.item)}
      </Text>
      <StepButton {...props} direction="up" />
    </View>
  );
}
