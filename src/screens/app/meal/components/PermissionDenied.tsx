import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

interface PermissionDeniedProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The way to log that needs no permission. */
  alternative: ButtonProps;
  status: 'denied' | 'blocked';
  onRequest: () => void;
}

export function PermissionDenied({
  alternative,
  status,
  onRequest,
  children,
  ...content
}: PermissionDeniedProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...content}
      tone="muted"
      action={alternative}
      className="grow-0 rounded-3xl border border-border pt-6 pb-3"
    >
      {children}
      {status === 'blocked' ? (
        <Button
          label={t('common.openSystemSettings')}
          variant="link"
          size="small"
          onPress={() => void Linking.openSettings()}
        />
      ) : (
        <Button label={t('meal.allowAccess')} variant="link" size="small" onPress={onRequest} />
      )}
    </EmptyState>
  );
}
