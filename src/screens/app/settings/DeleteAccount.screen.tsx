import CreditCard from 'lucide-react-native/icons/credit-card';
import Database from 'lucide-react-native/icons/database';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import { useDeleteAccount } from '@/api/generated/client';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Notice } from '@/components/Notice';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSession } from '@/contexts/SessionContext';
import { useUser } from '@/hooks/useHome';
import { useShowToast } from '@/hooks/useShowToast';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { Introduction } from './components/Introduction';
import type { SettingsScreenProps } from './settingsRoutes.types';

const CONSEQUENCES = [
  { key: 'records', icon: Database },
  { key: 'checkIns', icon: MessageSquareOff },
  { key: 'devices', icon: Smartphone },
] as const;

export function DeleteAccountScreen({
  navigation,
}: SettingsScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { username, plan } = useUser();
  const session = useSession();
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  const {
    mutate: deleteAccount,
    isPending,
    error,
  } = useDeleteAccount({
    mutation: {
      async onSuccess() {
        await session.signOut();
        showToast({ text: t('settings.deletion.done') });
      },
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmation.title'),
      message: t('settings.deletion.confirmation.message', { username }),
      confirmLabel: t('settings.deletion.confirmation.confirm'),
      cancelLabel: t('settings.deletion.confirmation.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount();
  }

  return (
    <StackScreenLayout
      title={t('settings.titles.DeleteAccount')}
      footer={
        <>
          <ErrorText message={error && describeError(error)} className="text-center" />
          <Button
            label={t('settings.deletion.exportFirst')}
            variant="secondary"
            isDisabled={isPending}
            onPress={() => navigation.navigate('Export')}
          />
          <Button
            label={t('settings.deletion.start')}
            variant="danger"
            isLoading={isPending}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <Introduction
        icon={Trash}
        tone="danger"
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
      />
      {plan === 'pro' && (
        <Notice
          icon={CreditCard}
          iconTone="warning"
          title={t('settings.deletion.subscription.title')}
          subtitle={t('settings.deletion.subscription.detail')}
        />
      )}
      <ListSection>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            iconTone="muted"
            title={t(`settings.deletion.${key}.title`)}
            subtitle={t(`settings.deletion.${key}.detail`)}
          />
        ))}
      </ListSection>
    </StackScreenLayout>
  );
}
