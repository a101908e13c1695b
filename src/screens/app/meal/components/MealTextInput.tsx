import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseMealBodyTextMax } from '@/api/generated/zod';
import { ErrorText } from '@/components/ErrorText';
import { TextInput } from '@/components/fields/TextInput';
import { IconButton } from '@/components/IconButton';
import { formatInteger } from '@/lib/formatNumber';

interface MealTextInputProps {
  label: string;
  placeholder: string;
  value: string;
  isRequired: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** A description of a meal, with the button that requests its estimate. */
export function MealTextInput({
  label,
  value,
  isRequired,
  onSubmit,
  ...inputProps
}: MealTextInputProps): ReactNode {
  const { t } = useTranslation();
  const canSubmit = !isRequired || value.trim() !== '';
  return (
    <View className="gap-1.5">
      <View>
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          autoFocus={isRequired}
          multiline
          maxLength={parseMealBodyTextMax}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={canSubmit ? () => onSubmit() : undefined}
          textAlignVertical="top"
          className="max-h-44 min-h-26 rounded-3xl py-3.5 pr-16"
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('meal.estimate')}
          isDisabled={!canSubmit}
          onPress={onSubmit}
          className="absolute right-2.5 bottom-2.5"
        />
      </View>
      {value.length >= parseMealBodyTextMax && (
        <ErrorText
          message={t('meal.chat.lengthLimit', { max: formatInteger(parseMealBodyTextMax) })}
          className="px-1"
        />
      )}
    </View>
  );
}
