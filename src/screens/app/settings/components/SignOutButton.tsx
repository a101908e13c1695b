import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSession } from '@/contexts/SessionContext';
import { usePendingWrites } from '@/sync/usePendingWrites';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const { unsyncedCount: count } = usePendingWrites();
  const { mutate: signOut, isPending } = useMutation({ mutationFn: () => session.signOut() });

  async function confirmSignOut(): Promise<void> {
    const state = count > 0 ? 'unsynced' : 'synced';
    const isConfirmed = await requestConfirmation({
      title: t(`settings.signOut.${state}.title`, { count }),
      message: t(`settings.signOut.${state}.message`, { count }),
      confirmLabel: t(`settings.signOut.${state}.confirm`),
      cancelLabel: t('settings.signOut.cancel'),
      isDestructive: count > 0,
    });
    if (isConfirmed) signOut();
  }

  return (
    <Button
      label={t('settings.signOut.label')}
      icon={LogOut}
      variant="secondary"
      isLoading={isPending}
      onPress={() => void confirmSignOut()}
      className="mt-2"
    />
  );
}
