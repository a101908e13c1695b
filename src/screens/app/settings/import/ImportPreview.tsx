import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportSummary } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { ListSection } from '@/components/ListSection';
import { Statistic } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';
import type { LocalDate } from '@/lib/dates';
import { formatLocalDate } from '@/lib/formatDate';
import { formatInteger } from '@/lib/formatNumber';
import { convertFromKg } from '@/lib/units';
import { Introduction } from '../components/Introduction';
import { ImportChart } from './ImportChart';
import { SkippedRowGroupItem } from './SkippedRowGroupItem';

interface ImportPreviewProps {
  summary: ImportSummary;
  fileName: string;
}

function formatDateRange(...dates: LocalDate[]): string {
  return [...new Set(dates)]
    .map((date) => formatLocalDate(date, { day: 'numeric', month: 'short', year: 'numeric' }))
    .join(' – ');
}

export function ImportPreview({ summary, fileName }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const { firstDate, lastDate, weighInCount, intakeDayCount, skippedRows } = summary;
  const weightPoints = summary.weightKgPoints.map(({ date, value }) => ({
    date,
    value: convertFromKg(value, unit),
  }));

  return (
    <>
      {firstDate && lastDate ? (
        <Card>
          <View>
            <Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </Text>
            <Text variant="statistic" role="heading">
              {formatDateRange(firstDate, lastDate)}
            </Text>
          </View>
          {weighInCount > 0 ? (
            <ImportChart points={weightPoints} unitName={t(`common.units.${unit}`)} />
          ) : (
            <ImportChart points={summary.intakeKcalPoints} unitName={t('common.units.kcal')} />
          )}
          <View className="flex-row gap-3 border-t border-separator pt-3">
            <Statistic
              label={t('settings.import.weighIns', { count: weighInCount })}
              value={formatInteger(weighInCount)}
            />
            <Statistic
              label={t('settings.import.intakeDays', { count: intakeDayCount })}
              value={formatInteger(intakeDayCount)}
            />
          </View>
        </Card>
      ) : (
        <Introduction
          icon={FileSearch}
          tone="muted"
          title={t('settings.import.nothingNew.title')}
          message={t('settings.import.nothingNew.message', { fileName })}
        />
      )}
      {skippedRows.length > 0 && (
        <ListSection title={t('settings.import.skipped')}>
          {skippedRows.map((group) => (
            <SkippedRowGroupItem key={group.reason} {...group} />
          ))}
        </ListSection>
      )}
    </>
  );
}
