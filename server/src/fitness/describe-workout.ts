import { WORKOUT_CATEGORIES, WORKOUT_NAMES, type WorkoutCategory } from './workout-names.js';

interface WorkoutDescription {
  displayName: string;
  category: WorkoutCategory;
}

/** HealthKit has one type for both variants of these workouts, and a flag for the indoor one. */
const INDOOR_TYPES = new Map([
  ['running', 'running_treadmill'],
  ['walking', 'walking_treadmill'],
  ['cycling', 'biking_stationary'],
  ['biking', 'biking_stationary'],
  ['rowing', 'rowing_machine'],
]);

const UNKNOWN_WORKOUT: WorkoutDescription = { displayName: 'Workout', category: 'other' };

/** TableTennis, TABLE_TENNIS and table_tennis are the same type. */
function normalizeType(type: string): string {
  return type.toLowerCase().replaceAll(/[\s_-]/g, '');
}

const descriptionsByType = new Map(
  WORKOUT_CATEGORIES.flatMap((category) =>
    Object.entries(WORKOUT_NAMES[category]).map(([type, displayName]) => [
      normalizeType(type),
      { displayName, category },
    ]),
  ),
);

export function describeWorkout(type: string, isIndoor = false): WorkoutDescription {
  const indoorType = isIndoor ? INDOOR_TYPES.get(normalizeType(type)) : undefined;
  return descriptionsByType.get(normalizeType(indoorType ?? type)) ?? UNKNOWN_WORKOUT;
}
