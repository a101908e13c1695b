import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="gap-1.5 px-1 pb-3">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
