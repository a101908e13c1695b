import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { randomUUID } from 'expo-crypto';
import type { HealthSteps, HealthWeighIn, HealthWorkout } from '@/api/generated/client.schemas';

const WORKOUTS = [
  { hoursAgo: 1, type: 'RUNNING', sourceId: 'com.strava', durationMin: 32, kcal: 340 },
  { hoursAgo: 22, type: 'STRENGTH_TRAINING', sourceId: 'com.fitbit.FitbitMobile', durationMin: 48 },
  { hoursAgo: 26, type: 'WALKING', sourceId: 'com.google.android.apps.fitness', durationMin: 25 },
  {
    hoursAgo: 72,
    type: 'BIKING',
    sourceId: 'com.garmin.android.apps.connectmobile',
    durationMin: 85,
    kcal: 610,
  },
  { hoursAgo: 96, type: 'RUNNING_TREADMILL', sourceId: 'com.onepeloton.callisto', durationMin: 20 },
  { hoursAgo: 140, type: 'YOGA', sourceId: 'org.example.yoga', durationMin: 40 },
];

export function buildWeighIn(weightKg: number, takenAt: Date): HealthWeighIn {
  return {
    externalId: randomUUID(),
    weightKg: Number(weightKg.toFixed(1)),
    takenAt: takenAt.toISOString(),
    sourceId: 'com.fitbit.FitbitMobile',
  };
}

/** One reading on each of the past dayCount days, within 0.5 kg of weightKg. */
export function buildDailyWeighIns(weightKg: number, dayCount: number, now: Date): HealthWeighIn[] {
  return Array.from({ length: dayCount }, (_, index) =>
    buildWeighIn(weightKg + Math.sin(index * 2) / 2, subDays(now, index + 1)),
  );
}

/** A week of workouts, starting with today's run. */
export function buildWorkouts(now: Date): HealthWorkout[] {
  return WORKOUTS.map(({ hoursAgo, ...workout }) => ({
    ...workout,
    externalId: randomUUID(),
    start: subHours(now, hoursAgo).toISOString(),
  }));
}

export function buildDailySteps(dayCount: number, now: Date): HealthSteps[] {
  return Array.from({ length: dayCount }, (_, daysAgo) => ({
    date: formatISO(subDays(now, daysAgo), { representation: 'date' }),
    count: Math.round(8200 - 3186 * Math.cos(daysAgo * 1.9)),
    sourceApp: 'Health Connect',
  }));
}
