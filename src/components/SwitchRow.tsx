import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'className'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...row }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          hitSlop={12}
          isSelected={isOn}
          isDisabled={isDisabled}
          onSelectedChange={onChange}
        >
          <Switch.Thumb animation={{ backgroundColor: { value: ['white', 'white'] } }} />
        </Switch>
      }
    />
  );
}
