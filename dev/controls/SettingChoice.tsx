import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Field } from '@/components/fields/Field';
import { type DevSetting, useDevSetting } from './devSettings';

interface SettingChoiceProps<Value extends string> {
  label: string;
  setting: DevSetting<Value>;
  values: readonly Value[];
}

export function SettingChoice<Value extends string>({
  label,
  setting,
  values,
}: SettingChoiceProps<Value>): ReactNode {
  const selectedValue = useDevSetting(setting);
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {values.map((value) => (
          <ChoiceChip
            key={value}
            label={value}
            isSelected={value === selectedValue}
            onPress={() => setting.set(value)}
          />
        ))}
      </View>
    </Field>
  );
}
