import { Toast, useToast } from 'heroui-native/toast';
import { useCallback } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

const DEFAULT_DURATION_MS = 3000;

interface ToastMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export function useShowToast(): (message: ToastMessage) => void {
  const { toast } = useToast();
  return useCallback(
    ({ text, isError, action, durationMs = DEFAULT_DURATION_MS }) => {
      toast.show({
        duration: durationMs,
        component: (props) => (
          <Toast
            {...props}
            className="border border-muted/30 bg-surface py-1.5 pr-2 pl-5 dark:bg-surface-secondary"
          >
            <View className="min-h-11 flex-row items-center gap-2">
              <Text variant="label" tone={isError ? 'danger' : 'foreground'} className="flex-1">
                {text}
              </Text>
              {action && (
                <Button
                  label={action.label}
                  variant="link"
                  size="small"
                  onPress={() => {
                    props.hide(props.id);
                    action.onPress();
                  }}
                />
              )}
            </View>
          </Toast>
        ),
      });
    },
    [toast],
  );
}
