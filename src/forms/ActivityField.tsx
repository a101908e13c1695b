import Armchair from 'lucide-react-native/icons/armchair';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Activity } from '@/api/generated/client.schemas';
import { ListSection } from '@/components/ListSection';
import { RadioRow } from '@/components/RadioRow';
import { useFormField } from '@/hooks/useFormField';

const ACTIVITY_ICONS = { low: Armchair, moderate: Footprints, high: Dumbbell };

export function ActivityField(): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<Activity>('activity');
  return (
    <ListSection title={t('profile.activity')}>
      <View role="radiogroup" aria-label={t('profile.activity')}>
        {Object.values(Activity).map((activity) => (
          <RadioRow
            key={activity}
            icon={ACTIVITY_ICONS[activity]}
            title={t(`profile.activities.${activity}.title`)}
            subtitle={t(`profile.activities.${activity}.detail`)}
            isSelected={activity === value}
            onPress={() => setValue(activity)}
          />
        ))}
      </View>
    </ListSection>
  );
}
