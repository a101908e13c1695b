import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** The scrolling content of one page of the sheet, above an optional pinned footer. */
export function PageBody({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  return (
    <View className="flex-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-4 pt-1 pb-3"
      >
        {children}
      </ScrollView>
      <View className={footer ? 'gap-2 border-t border-separator px-4 py-3' : 'h-2'}>{footer}</View>
    </View>
  );
}
