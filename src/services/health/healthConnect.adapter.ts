import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords as readRecordPage,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
  requestPermission as requestRecordPermissions,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthBatch } from '@/api/generated/client.schemas';
import type { PermissionStatus } from '../permission/permission.types';
import {
  type ChangeFeedRecordType,
  type ChangePage,
  type Health,
  HEALTH_RECORD_TYPES,
  type HealthAvailability,
  type HealthRecordType,
  type TimeRange,
} from './health.types';
import { toSteps, toWeighIn, toWorkout } from './healthConnect.records';
import { HealthError, type HealthErrorCode } from './HealthError';

const NATIVE_RECORD_TYPES = {
  weighIns: 'Weight',
  workouts: 'ExerciseSession',
  steps: 'Steps',
} as const;
const STORE_PAGE_URL = 'market://details?id=com.google.android.apps.healthdata';

function getErrorCode(error: unknown): HealthErrorCode {
  if (!(error instanceof Error)) return 'read_failed';
  // An exhausted quota has no error code of its own.
  if (/quota/i.test(error.message)) return 'rate_limited';
  return 'code' in error && error.code === 'PERMISSION_ERROR' ? 'permission_denied' : 'read_failed';
}

/** initialize() is idempotent, and must precede every other call of a process. */
async function callClient<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    await initialize();
    return await operation();
  } catch (error) {
    throw new HealthError(getErrorCode(error), error);
  }
}

async function getAvailability(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unsupported' : 'install_required';
}

async function getReadableRecordTypes(): Promise<HealthRecordType[]> {
  const permissions = await callClient(getGrantedPermissions);
  return HEALTH_RECORD_TYPES.filter((type) =>
    permissions.some(
      ({ accessType, recordType }) =>
        accessType === 'read' && recordType === NATIVE_RECORD_TYPES[type],
    ),
  );
}

/** Health Connect does not report whether it has prompted before. */
async function getPermissionStatus(): Promise<PermissionStatus> {
  if ((await getAvailability()) !== 'available') return 'blocked';
  return (await getReadableRecordTypes()).length > 0 ? 'granted' : 'undetermined';
}

async function requestPermission(): Promise<PermissionStatus> {
  if ((await getAvailability()) !== 'available') return 'blocked';
  await callClient(() =>
    requestRecordPermissions([
      ...Object.values(NATIVE_RECORD_TYPES).map(
        (recordType) => ({ accessType: 'read', recordType }) as const,
      ),
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]),
  );
  return (await getReadableRecordTypes()).length > 0 ? 'granted' : 'denied';
}

async function readAllPages<Type extends RecordType>(
  recordType: Type,
  options: ReadRecordsOptions,
): Promise<RecordResult<Type>[]> {
  let page = await callClient(() => readRecordPage(recordType, options));
  const records = [...page.records];
  while (page.pageToken) {
    const { pageToken } = page;
    page = await callClient(() => readRecordPage(recordType, { ...options, pageToken }));
    records.push(...page.records);
  }
  return records;
}

async function readRecords(recordType: HealthRecordType, range: TimeRange): Promise<HealthBatch> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: range.start.toISOString(),
    endTime: range.end.toISOString(),
  } as const;
  switch (recordType) {
    case 'weighIns': {
      const records = await readAllPages('Weight', { timeRangeFilter });
      return { weighIns: records.map(toWeighIn) };
    }
    case 'workouts': {
      const records = await readAllPages('ExerciseSession', { timeRangeFilter });
      return { workouts: records.map(toWorkout) };
    }
    case 'steps': {
      // Only aggregation counts once the steps that both a phone and a watch recorded.
      const days = await callClient(() =>
        aggregateGroupByPeriod({
          recordType: 'Steps',
          timeRangeFilter,
          timeRangeSlicer: { period: 'DAYS', length: 1 },
        }),
      );
      return { steps: days.map(toSteps).filter(({ count }) => count > 0) };
    }
  }
}

async function createToken(recordType: ChangeFeedRecordType): Promise<string> {
  const recordTypes = [NATIVE_RECORD_TYPES[recordType]];
  return (await callClient(() => getChanges({ recordTypes }))).nextChangesToken;
}

async function readChanges(changesToken: string): Promise<ChangePage | null> {
  const changes = await callClient(() => getChanges({ changesToken }));
  if (changes.changesTokenExpired) return null;
  const records = changes.upsertionChanges.map(({ record }) => record);
  return {
    records: {
      weighIns: records.filter((record) => record.recordType === 'Weight').map(toWeighIn),
      workouts: records.filter((record) => record.recordType === 'ExerciseSession').map(toWorkout),
      deletedExternalIds: changes.deletionChanges.map(({ recordId }) => recordId),
    },
    nextToken: changes.nextChangesToken,
    hasMore: changes.hasMore,
  };
}

async function openSettings(): Promise<void> {
  if ((await getAvailability()) === 'available') openHealthConnectSettings();
  else await Linking.openURL(STORE_PAGE_URL);
}

export function createHealthConnectAdapter(): Health {
  return {
    platform: 'healthConnect',
    permission: { getStatus: getPermissionStatus, request: requestPermission },
    getAvailability,
    getReadableRecordTypes,
    readRecords,
    changeFeed: { createToken, readChanges },
    openSettings,
  };
}
