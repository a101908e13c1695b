import { ListGroup } from 'heroui-native/list-group';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

/** A card of ListRows, with an optional heading above and explanation below. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text variant="caption" tone="muted" role="heading" className="px-2 pt-1 font-medium">
          {title}
        </Text>
      )}
      {/* On a phone, py-* does not override the paddingTop and paddingBottom of ListGroup. */}
      <ListGroup className="px-0 pt-1.5 pb-1.5">{children}</ListGroup>
      {footer !== undefined && (
        <Text variant="caption" tone="muted" className="px-2">
          {footer}
        </Text>
      )}
    </View>
  );
}
