import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';

/** A one-row card that tells the member something, and opens its detail when it has onPress. */
export function Notice(props: ListRowProps): ReactNode {
  return (
    <Surface className="p-0">
      <ListRow hasChevron={props.onPress !== undefined} className="py-3.5" {...props} />
    </Surface>
  );
}
