import { cn } from 'heroui-native/utils';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** The space under an input that shows its hint or error. */
const INPUT_MARGIN = 40;

type FormScrollViewProps = Pick<
  ScrollViewProps,
  'children' | 'contentContainerClassName' | 'refreshControl'
>;

/**
 * A scroll view for a layout that shrinks above the keyboard. It scrolls the focused input back
 * into view, which iOS does not. KeyboardAwareScrollView would add the keyboard's height again.
 */
export function FormScrollView({
  contentContainerClassName,
  refreshControl,
  children,
}: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    function scrollToInput(_left: number, top: number, _width: number, height: number): void {
      const viewport = viewportRef.current;
      const offsetY = Math.min(top, top + height + INPUT_MARGIN - viewport.height);
      if (offsetY > viewport.offsetY) scrollViewRef.current?.scrollTo({ y: offsetY });
    }

    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // measureLayout does not call back for an input outside contentRef.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offsetY = nativeEvent.contentOffset.y;
      }}
      contentContainerClassName="grow"
    >
      <View ref={contentRef} className={cn('grow gap-3 px-4', contentContainerClassName)}>
        {children}
      </View>
    </ScrollView>
  );
}
