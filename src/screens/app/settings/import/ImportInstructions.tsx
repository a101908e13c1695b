import ChartSpline from 'lucide-react-native/icons/chart-spline';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useUser } from '@/hooks/useHome';
import { Introduction } from '../components/Introduction';

const STEPS = [
  { key: 'export', icon: Share },
  { key: 'choose', icon: FileSpreadsheet },
  { key: 'check', icon: ChartSpline },
] as const;

export function ImportInstructions(): ReactNode {
  const { t } = useTranslation();
  const { plan } = useUser();
  return (
    <>
      <Introduction
        icon={FileDown}
        title={t('settings.import.title')}
        message={t('settings.import.message')}
      />
      <ListSection footer={plan === 'free' ? t('settings.import.freeLimit') : undefined}>
        {STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`settings.import.steps.${key}.title`)}
            subtitle={t(`settings.import.steps.${key}.detail`)}
          />
        ))}
      </ListSection>
    </>
  );
}
