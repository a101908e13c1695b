import { millisecondsInMinute } from 'date-fns/constants';
import {
  type AggregationGroupResult,
  ExerciseType,
  type Metadata,
  type RecordResult,
} from 'react-native-health-connect';
import type { HealthSteps, HealthWeighIn, HealthWorkout } from '@/api/generated/client.schemas';

/** Records carry only a package name. The server uses this name for packages it does not know. */
const DEFAULT_SOURCE_APP = 'Health Connect';

const exerciseTypeNames = new Map<number, string>(
  Object.entries(ExerciseType).map(([name, code]) => [code, name]),
);

type RecordOrigin = Pick<HealthWeighIn, 'externalId' | 'sourceId' | 'sourceApp'>;

/** The typings make metadata optional because writes share them; a read always returns it. */
function toOrigin(metadata: Metadata | undefined): RecordOrigin {
  return {
    externalId: metadata?.id ?? '',
    sourceId: metadata?.dataOrigin,
    sourceApp: DEFAULT_SOURCE_APP,
  };
}

export function toWeighIn(record: RecordResult<'Weight'>): HealthWeighIn {
  return {
    ...toOrigin(record.metadata),
    weightKg: record.weight.inKilograms,
    takenAt: record.time,
  };
}

export function toWorkout(record: RecordResult<'ExerciseSession'>): HealthWorkout {
  return {
    ...toOrigin(record.metadata),
    type: exerciseTypeNames.get(record.exerciseType) ?? 'OTHER_WORKOUT',
    start: record.startTime,
    durationMin: (Date.parse(record.endTime) - Date.parse(record.startTime)) / millisecondsInMinute,
  };
}

/** startTime is a local time with no offset, such as 2027-01-05T00:00. */
export function toSteps({ startTime, result }: AggregationGroupResult<'Steps'>): HealthSteps {
  return { date: startTime.slice(0, 10), count: result.COUNT_TOTAL, sourceApp: DEFAULT_SOURCE_APP };
}
