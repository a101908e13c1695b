import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { FormScrollView } from '@/components/FormScrollView';

/** The scrolling content of one page of the sheet, above an optional pinned footer. */
export function PageBody({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  return (
    <View className="flex-1">
      <FormScrollView contentContainerClassName="pt-1 pb-3">{children}</FormScrollView>
      <View className={footer ? 'gap-2 border-t border-separator px-4 py-3' : 'h-2'}>{footer}</View>
    </View>
  );
}
