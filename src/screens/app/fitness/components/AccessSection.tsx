import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { StatusChip } from '@/components/StatusChip';
import { useServices } from '@/contexts/ServicesContext';
import { HEALTH_RECORD_TYPES } from '@/services/health/health.types';
import { useConnectionState } from '../hooks/useHealthConnection';

const RECORD_TYPE_ICONS = { weighIns: Scale, workouts: Dumbbell, steps: Footprints };

/** Marks only denied record types, because HealthKit does not reveal which are granted. */
export function AccessSection(): ReactNode {
  const { t } = useTranslation();
  const { health } = useServices();
  const { readableRecordTypes } = useConnectionState();
  return (
    <ListSection
      title={t('fitness.access.title')}
      footer={t(`fitness.platforms.${health.platform}.accessNote`)}
    >
      {HEALTH_RECORD_TYPES.map((recordType) => (
        <ListRow
          key={recordType}
          accessible
          icon={RECORD_TYPE_ICONS[recordType]}
          title={t(`fitness.access.${recordType}.title`)}
          subtitle={t(`fitness.access.${recordType}.purpose`)}
          trailing={
            !readableRecordTypes.includes(recordType) && (
              <StatusChip tone="warning" label={t('fitness.access.denied')} />
            )
          }
        />
      ))}
      <ListRow
        icon={ShieldCheck}
        iconTone="muted"
        title={t('fitness.access.manage')}
        hasChevron
        onPress={() => void health.openSettings()}
      />
    </ListSection>
  );
}
