import { Tabs } from 'heroui-native/tabs';
import type { ReactNode } from 'react';

interface SegmentedControlProps<Value extends string> {
  /** Spoken by screen readers; not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Tabs value={value} onValueChange={(newValue) => onChange(newValue as Value)}>
      <Tabs.List aria-label={label} className="gap-0 self-stretch">
        <Tabs.Indicator />
        {options.map((option) => (
          <Tabs.Trigger
            key={option.value}
            value={option.value}
            hitSlop={{ top: 3, bottom: 3 }}
            className="min-h-9.5 flex-1 px-1"
          >
            <Tabs.Label maxFontSizeMultiplier={1.4} className="text-center text-[14px]">
              {option.label}
            </Tabs.Label>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
    </Tabs>
  );
}
