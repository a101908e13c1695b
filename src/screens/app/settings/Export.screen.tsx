import Braces from 'lucide-react-native/icons/braces';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Notice } from '@/components/Notice';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { usePendingWrites } from '@/sync/usePendingWrites';
import { Introduction } from './components/Introduction';
import { useExport } from './hooks/useExport';

const CONTENTS = [
  { key: 'spreadsheets', icon: Table },
  { key: 'photos', icon: Images },
  { key: 'records', icon: Braces },
] as const;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { unsyncedCount } = usePendingWrites();
  const { mutate: exportArchive, isPending, error } = useExport();
  const errorMessage = t(
    isConnectionError(error) ? 'errors.needsConnection' : 'settings.export.failed',
  );

  return (
    <StackScreenLayout
      title={t('settings.titles.Export')}
      footer={
        <>
          <ErrorText message={error && errorMessage} className="text-center" />
          <Button
            label={t(isPending ? 'settings.export.preparing' : 'settings.export.start')}
            isLoading={isPending}
            onPress={exportArchive}
          />
        </>
      }
    >
      <Introduction
        icon={FileUp}
        title={t('settings.export.title')}
        message={t('settings.export.message')}
      />
      <ListSection>
        {CONTENTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`settings.export.${key}.title`)}
            subtitle={t(`settings.export.${key}.detail`)}
          />
        ))}
      </ListSection>
      {unsyncedCount > 0 && (
        <Notice
          icon={CloudOff}
          iconTone="warning"
          title={t('settings.signOut.unsynced.title', { count: unsyncedCount })}
          subtitle={t('settings.export.unsynced')}
        />
      )}
    </StackScreenLayout>
  );
}
