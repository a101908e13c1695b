import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonCards } from '@/components/SkeletonCards';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { ImportActions } from './ImportActions';
import { ImportInstructions } from './ImportInstructions';
import { ImportPreview } from './ImportPreview';
import { ImportQuestion } from './ImportQuestion';
import { type ImportFlow, useImport } from './useImport';

function ImportContent({ state, fileName, updatePreview }: ImportFlow): ReactNode {
  const { t } = useTranslation();
  switch (state.step) {
    case 'start':
      return <ImportInstructions />;
    case 'loading':
      return <SkeletonCards heights={[320, 120]} />;
    case 'question':
      return <ImportQuestion summary={state.summary} onAnswer={updatePreview} />;
    case 'preview':
      return <ImportPreview summary={state.summary} fileName={fileName} />;
    case 'refused':
      return (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('settings.import.refused')}
          message={t(`settings.import.refusals.${state.code}`)}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={CloudOff}
          tone="muted"
          title={t('settings.import.failed')}
          message={describeError(state.error)}
          action={{ label: t('common.retry'), onPress: updatePreview }}
        />
      );
    case 'done': {
      const { weighInCount, intakeDayCount } = state.summary;
      const lines = [
        weighInCount > 0 && t('settings.import.addedWeighIns', { count: weighInCount }),
        intakeDayCount > 0 && t('settings.import.addedDays', { count: intakeDayCount }),
      ];
      return (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('settings.import.done')}
          message={lines.filter(Boolean).join('\n')}
        />
      );
    }
  }
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const flow = useImport();
  return (
    <StackScreenLayout title={t('settings.titles.Import')} footer={<ImportActions {...flow} />}>
      <ImportContent {...flow} />
    </StackScreenLayout>
  );
}
