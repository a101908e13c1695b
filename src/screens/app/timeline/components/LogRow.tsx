import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Quantity } from '@/components/Quantity';
import { useUser } from '@/hooks/useHome';
import { formatInteger, formatReadingValue } from '@/lib/formatNumber';
import type { TimelineLog } from '@/sync/mergeQueuedLogs';
import type { Log } from '@/sync/writeQueue.types';
import { getLogIcon, getLogTitle } from '../describeLog';
import { hasPhoto, LogPhoto } from './LogPhoto';

interface LogRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'iconTone' | 'onPress' | 'className'
> {
  log: TimelineLog;
}

/** A weigh-in's weight or a meal's energy. A meal whose energy is unknown shows nothing. */
export function LogQuantity({ log, variant }: { log: Log; variant?: 'display' }): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  if (log.type === 'weighIn') {
    return (
      <Quantity
        variant={variant}
        value={formatReadingValue(log.record.weightKg, unit)}
        unit={t(`common.units.${unit}`)}
      />
    );
  }
  const { items, status, totalKcal } = log.record;
  if (items.every(({ kcal }) => kcal === null)) return null;
  return (
    <Quantity
      variant={variant}
      value={formatInteger(totalKcal)}
      unit={t('common.units.kcal')}
      tone={status === 'draft' ? 'muted' : undefined}
    />
  );
}

export function LogRow({ log, ...rowProps }: LogRowProps): ReactNode {
  return (
    <ListRow
      title={getLogTitle(log)}
      icon={getLogIcon(log)}
      leading={hasPhoto(log) ? <LogPhoto log={log} className="size-10 rounded-xl" /> : undefined}
      trailing={<LogQuantity log={log} />}
      {...rowProps}
    />
  );
}
