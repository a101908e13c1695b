import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'expo-crypto';
import type { HealthBatch } from '@/api/generated/client.schemas';
import {
  type ChangeFeedRecordType,
  type Health,
  HEALTH_RECORD_TYPES,
  type HealthAvailability,
  type HealthRecordType,
  type TimeRange,
} from '@/services/health/health.types';
import type { Permission } from '@/services/permission/permission.types';

export interface FakeHealth extends Health {
  /** Adds or deletes records, as another app would. */
  writeRecords(records: HealthBatch): void;
  setAvailability(availability: HealthAvailability): void;
  /** Limits what a granted permission covers. */
  setGrantedRecordTypes(recordTypes: HealthRecordType[]): void;
}

interface FeedPosition {
  recordType: ChangeFeedRecordType;
  changeIndex: number;
}

function isInRange(timestamp: string, { start, end }: TimeRange): boolean {
  const instant = parseISO(timestamp);
  return instant >= start && instant < end;
}

function selectRecords(
  changes: HealthBatch[],
  recordType: HealthRecordType,
  range: TimeRange,
): HealthBatch {
  const deletedIds = new Set(changes.flatMap((change) => change.deletedExternalIds ?? []));
  switch (recordType) {
    case 'weighIns':
      return {
        weighIns: changes
          .flatMap((change) => change.weighIns ?? [])
          .filter(
            (record) => isInRange(record.takenAt, range) && !deletedIds.has(record.externalId),
          ),
      };
    case 'workouts':
      return {
        workouts: changes
          .flatMap((change) => change.workouts ?? [])
          .filter((record) => isInRange(record.start, range) && !deletedIds.has(record.externalId)),
      };
    case 'steps':
      return {
        steps: changes
          .flatMap((change) => change.steps ?? [])
          .filter((record) => isInRange(record.date, range)),
      };
  }
}

/** An in-memory Health Connect. Tokens issued before a reload count as expired. */
export function createFakeHealth(permission: Permission): FakeHealth {
  const changes: HealthBatch[] = [];
  const positionsByToken = new Map<string, FeedPosition>();
  let availability: HealthAvailability = 'available';
  let grantedRecordTypes: HealthRecordType[] = [...HEALTH_RECORD_TYPES];

  function issueToken(position: FeedPosition): string {
    const token = randomUUID();
    positionsByToken.set(token, position);
    return token;
  }

  return {
    platform: 'healthConnect',
    permission,
    getAvailability: async () => availability,
    getReadableRecordTypes: async () =>
      (await permission.getStatus()) === 'granted' ? grantedRecordTypes : [],
    readRecords: async (recordType, range) => selectRecords(changes, recordType, range),
    changeFeed: {
      createToken: async (recordType) => issueToken({ recordType, changeIndex: changes.length }),
      async readChanges(token) {
        const position = positionsByToken.get(token);
        if (!position) return null;
        const { recordType, changeIndex } = position;
        const change = changes[changeIndex];
        if (!change) return { records: {}, nextToken: token, hasMore: false };
        return {
          records: {
            [recordType]: change[recordType],
            deletedExternalIds: change.deletedExternalIds,
          },
          nextToken: issueToken({ recordType, changeIndex: changeIndex + 1 }),
          hasMore: true,
        };
      },
    },
    /** Acts as if the member had installed the health store and allowed every record type. */
    async openSettings() {
      availability = 'available';
      grantedRecordTypes = [...HEALTH_RECORD_TYPES];
    },
    writeRecords(records) {
      changes.push(records);
    },
    setAvailability(value) {
      availability = value;
    },
    setGrantedRecordTypes(recordTypes) {
      grantedRecordTypes = recordTypes;
    },
  };
}
