import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { FlowScreenLayout } from '@/layouts/Screen.layout';

/** A tab on the screen's left edge that opens the controls given as children. */
export function DevPanel({ children }: PropsWithChildren): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev controls"
        onPress={() => setIsOpen(true)}
        className="absolute top-1/3 left-0 h-16 w-4 justify-center"
      >
        <View className="h-12 w-2 rounded-r-lg bg-muted/60" />
      </Pressable>
    );
  }
  return (
    <View className="absolute inset-0">
      <FlowScreenLayout
        topBar={
          <>
            <Text variant="title" role="heading" className="flex-1">
              Dev controls
            </Text>
            <IconButton icon={X} label="Close dev controls" onPress={() => setIsOpen(false)} />
          </>
        }
      >
        {children}
      </FlowScreenLayout>
    </View>
  );
}
