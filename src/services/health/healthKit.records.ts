import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import type { HealthSteps, HealthWeighIn, HealthWorkout } from '@/api/generated/client.schemas';

// The sample types follow RCTAppleHealthKit+Queries.m; the library's typings omit most fields.
interface Sample {
  id: string;
  sourceId: string;
  sourceName: string;
  metadata?: { HKTimeZone?: string; HKIndoorWorkout?: boolean | number } | null;
}

export interface WeightSample extends Sample {
  /** In grams, the unit that the adapter requests. */
  value: number;
  startDate: string;
}

export interface WorkoutSample extends Sample {
  activityName: string;
  /** 0 when the workout has no energy total. */
  calories: number;
  start: string;
  end: string;
}

export interface StepBucket {
  /** HealthKit's total for the interval, with overlapping sources counted once. */
  value: number;
  startDate: string;
}

// Timestamps end in an offset such as +0100, which is outside the format that Date must parse.
export function toWeighIn(sample: WeightSample): HealthWeighIn {
  return {
    externalId: sample.id,
    weightKg: sample.value / 1000,
    takenAt: parseISO(sample.startDate).toISOString(),
    timeZone: sample.metadata?.HKTimeZone,
    sourceId: sample.sourceId,
    sourceApp: sample.sourceName,
  };
}

export function toWorkout(sample: WorkoutSample): HealthWorkout {
  const start = parseISO(sample.start);
  return {
    externalId: sample.id,
    type: sample.activityName,
    isIndoor: Boolean(sample.metadata?.HKIndoorWorkout),
    start: start.toISOString(),
    durationMin: (parseISO(sample.end).getTime() - start.getTime()) / millisecondsInMinute,
    kcal: sample.calories || null,
    timeZone: sample.metadata?.HKTimeZone,
    sourceId: sample.sourceId,
    sourceApp: sample.sourceName,
  };
}

/** startDate is formatted in the phone's time zone, so it begins with the local date. */
export function sumStepsByDate(buckets: StepBucket[]): HealthSteps[] {
  const countsByDate = new Map<string, number>();
  for (const { startDate, value } of buckets) {
    const date = startDate.slice(0, 10);
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + value);
  }
  return Array.from(countsByDate, ([date, count]) => ({
    date,
    count: Math.round(count),
    sourceApp: 'Apple Health',
  }));
}
