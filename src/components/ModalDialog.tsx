import { Dialog } from 'heroui-native/dialog';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { TRANSITION_MS } from '@/lib/motion';

const CONTENT_ANIMATION = {
  entering: FadeIn.duration(TRANSITION_MS),
  exiting: FadeOut.duration(TRANSITION_MS),
};

interface ModalDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onDismiss: () => void;
}

/** Open while it is mounted. Its children render in a portal, outside navigation and member contexts. */
export function ModalDialog({ title, message, onDismiss, children }: ModalDialogProps): ReactNode {
  return (
    <Dialog isOpen onOpenChange={() => onDismiss()} className="absolute">
      <Dialog.Portal unstable_accessibilityContainerViewIsModal>
        <Dialog.Overlay />
        <Dialog.Content isSwipeable={false} animation={CONTENT_ANIMATION}>
          <ScrollView bounces={false} className="max-h-[80vh]" contentContainerClassName="gap-5">
            <View className="gap-1.5">
              <Dialog.Title className="font-semibold text-xl">{title}</Dialog.Title>
              {message !== undefined && <Dialog.Description>{message}</Dialog.Description>}
            </View>
            {children}
          </ScrollView>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}
