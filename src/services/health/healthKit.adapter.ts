import { Linking } from 'react-native';
import HealthKit, { type HealthKitPermissions, type HealthStatusResult } from 'react-native-health';
import type { HealthBatch } from '@/api/generated/client.schemas';
import type { PermissionStatus } from '../permission/permission.types';
import {
  type Health,
  HEALTH_RECORD_TYPES,
  type HealthAvailability,
  type HealthRecordType,
  type TimeRange,
} from './health.types';
import { HealthError } from './HealthError';
import {
  type StepBucket,
  sumStepsByDate,
  toWeighIn,
  toWorkout,
  type WeightSample,
  type WorkoutSample,
} from './healthKit.records';

const { Observers, Permissions, Units } = HealthKit.Constants;

const PERMISSIONS: HealthKitPermissions = {
  permissions: {
    read: [Permissions.Weight, Permissions.Workout, Permissions.StepCount],
    write: [],
  },
};
const STATUS_NOT_DETERMINED = 0;
/** Buckets of 1,440 minutes would move off midnight at a daylight saving change. */
const STEP_BUCKET_MINUTES = 60;
const HEALTH_APP_URL = 'x-apple-health://';

function callHealthKit<Result>(
  operation: (callback: (error: unknown, result: unknown) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    operation((error, result) => {
      if (error) reject(new HealthError('read_failed', error));
      else resolve(result as Result);
    });
  });
}

async function getAvailability(): Promise<HealthAvailability> {
  const isAvailable = await callHealthKit<boolean>((callback) => HealthKit.isAvailable(callback));
  return isAvailable ? 'available' : 'unsupported';
}

/** HealthKit reveals only whether it has prompted. A denied read returns no samples. */
async function getPermissionStatus(): Promise<PermissionStatus> {
  if ((await getAvailability()) !== 'available') return 'blocked';
  const { permissions } = await callHealthKit<HealthStatusResult>((callback) =>
    HealthKit.getAuthStatus(PERMISSIONS, callback),
  );
  return permissions.read.includes(STATUS_NOT_DETERMINED) ? 'undetermined' : 'granted';
}

async function requestPermission(): Promise<PermissionStatus> {
  if ((await getAvailability()) !== 'available') return 'blocked';
  await callHealthKit((callback) => HealthKit.initHealthKit(PERMISSIONS, callback));
  return 'granted';
}

async function readRecords(recordType: HealthRecordType, range: TimeRange): Promise<HealthBatch> {
  const dates = {
    startDate: range.start.toISOString(),
    // The statistics query includes the bucket that contains endDate.
    endDate: new Date(range.end.getTime() - 1).toISOString(),
  };
  switch (recordType) {
    case 'weighIns': {
      const samples = await callHealthKit<WeightSample[]>((callback) =>
        HealthKit.getWeightSamples({ ...dates, unit: Units.gram }, callback),
      );
      return { weighIns: samples.map(toWeighIn) };
    }
    case 'workouts': {
      // getAnchoredWorkouts would drop workouts that have no metadata.
      const samples = await callHealthKit<WorkoutSample[]>((callback) =>
        HealthKit.getSamples({ ...dates, type: Observers.Workout }, callback),
      );
      return { workouts: samples.map(toWorkout) };
    }
    case 'steps': {
      const buckets = await callHealthKit<StepBucket[]>((callback) =>
        HealthKit.getDailyStepCountSamples({ ...dates, period: STEP_BUCKET_MINUTES }, callback),
      );
      return { steps: sumStepsByDate(buckets) };
    }
  }
}

export function createHealthKitAdapter(): Health {
  return {
    platform: 'appleHealth',
    permission: { getStatus: getPermissionStatus, request: requestPermission },
    getAvailability,
    getReadableRecordTypes: async () => [...HEALTH_RECORD_TYPES],
    readRecords,
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}
