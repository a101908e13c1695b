import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower';
import Footprints from 'lucide-react-native/icons/footprints';
import HandFist from 'lucide-react-native/icons/hand-fist';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Workout, WorkoutCategory } from '@/api/generated/client.schemas';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { formatTime } from '@/lib/formatDate';
import { formatInteger, formatKcal } from '@/lib/formatNumber';
import { SourceBadge } from './SourceBadge';

const CATEGORY_ICONS: Partial<Record<WorkoutCategory, LucideIcon>> = {
  run: SportShoe,
  walk: Footprints,
  wheelchair: Accessibility,
  cycle: Bike,
  strength: Dumbbell,
  cardio: HeartPulse,
  dance: Music,
  mobility: Flower,
  water: WavesHorizontal,
  winter: Snowflake,
  combat: HandFist,
  outdoor: Mountain,
  sport: Volleyball,
};

export function WorkoutRow({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const { displayName, category, start, timeZone, sourceApp, sourceIcon, durationMin, kcal } =
    workout;
  return (
    <ListRow
      accessible
      title={displayName}
      subtitle={`${formatTime(start, timeZone)} · ${sourceApp}`}
      leading={
        <View className="mr-1">
          <IconBadge icon={CATEGORY_ICONS[category] ?? Activity} />
          <View className="absolute -right-2 -bottom-1.5 rounded-lg bg-surface p-0.5">
            <SourceBadge sourceApp={sourceApp} sourceIcon={sourceIcon} size={20} />
          </View>
        </View>
      }
      trailing={
        <View className="items-end">
          <Quantity
            value={formatInteger(Math.max(1, durationMin))}
            unit={t('fitness.units.minutes')}
          />
          {kcal !== null && (
            <Text variant="caption" tone="muted" className="tabular-nums">
              {formatKcal(kcal)}
            </Text>
          )}
        </View>
      }
    />
  );
}
