import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...row }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      role="radio"
      aria-checked={isSelected}
      iconTone={isSelected ? 'accent' : 'muted'}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          tone={isSelected ? 'accent' : 'muted'}
          size={24}
        />
      }
    />
  );
}
