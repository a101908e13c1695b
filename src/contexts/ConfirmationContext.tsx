import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/Button';
import { ModalDialog } from '@/components/ModalDialog';
import { useRequiredContext } from './useRequiredContext';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ ...confirmation, resolve }));
  }, []);

  function submitAnswer(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <ModalDialog
          title={pending.title}
          message={pending.message}
          onDismiss={() => submitAnswer(false)}
        >
          <View className="gap-2">
            <Button
              label={pending.confirmLabel}
              variant={pending.isDestructive ? 'danger' : 'primary'}
              onPress={() => submitAnswer(true)}
            />
            <Button
              label={pending.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => submitAnswer(false)}
            />
          </View>
        </ModalDialog>
      )}
    </ConfirmationContext>
  );
}

/** Returns a function that asks a question in a dialog and resolves to the member's answer. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
