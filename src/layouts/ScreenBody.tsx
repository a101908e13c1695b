import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FormScrollView } from '@/components/FormScrollView';
import { PullToRefresh } from '@/components/PullToRefresh';

export interface ScreenBodyProps extends PropsWithChildren {
  /** Pinned under the content and above the keyboard, for the screen's main action. */
  footer?: ReactNode;
  /** false when children scroll, pad and avoid the keyboard themselves, as a list or a chat does. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function ScreenBody({
  footer,
  isScrollable = true,
  onRefresh,
  bottomInset,
  children,
}: ScreenBodyProps & { bottomInset: number }): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isScrollable}
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {isScrollable ? (
        <FormScrollView
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerClassName="pt-3 pb-4"
        >
          {children}
        </FormScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? <View className="gap-2 px-4 pt-2 pb-4">{footer}</View> : null}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}
