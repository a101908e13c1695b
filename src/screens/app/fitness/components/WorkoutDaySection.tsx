import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/lib/formatDate';
import type { WorkoutDay } from '../hooks/useWorkouts';
import { WorkoutRow } from './WorkoutRow';

export function WorkoutDaySection({ day }: { day: WorkoutDay }): ReactNode {
  const today = useToday();
  return (
    <View className="gap-2 pt-4">
      <Text variant="heading" role="heading" className="px-1">
        {formatRelativeDate(day.date, today)}
      </Text>
      <ListSection>
        {day.workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} />
        ))}
      </ListSection>
    </View>
  );
}
