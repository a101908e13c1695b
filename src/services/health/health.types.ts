import type { HealthBatch } from '@/api/generated/client.schemas';
import type { Permission } from '../permission/permission.types';

export const HEALTH_RECORD_TYPES = ['weighIns', 'workouts', 'steps'] as const;
export type HealthRecordType = (typeof HEALTH_RECORD_TYPES)[number];

/** Steps are daily aggregates with no record ids, so they have no change feed. */
export type ChangeFeedRecordType = Exclude<HealthRecordType, 'steps'>;

export type HealthPlatform = 'appleHealth' | 'healthConnect';
export type HealthAvailability = 'available' | 'install_required' | 'unsupported';

export interface TimeRange {
  start: Date;
  end: Date;
}

export interface ChangePage {
  records: HealthBatch;
  nextToken: string;
  hasMore: boolean;
}

export interface ChangeFeed {
  /** Returns a token for the changes made from now on. */
  createToken(recordType: ChangeFeedRecordType): Promise<string>;
  /** Resolves to null when token has expired. */
  readChanges(token: string): Promise<ChangePage | null>;
}

/** Read access to the phone's health store. Failures reject with HealthError. */
export interface Health {
  platform: HealthPlatform;
  /** Counts as granted when at least one record type is readable. Only request() prompts. */
  permission: Permission;
  getAvailability(): Promise<HealthAvailability>;
  getReadableRecordTypes(): Promise<HealthRecordType[]>;
  /** Reads every record in range. For steps, range must start and end at local midnight. */
  readRecords(recordType: HealthRecordType, range: TimeRange): Promise<HealthBatch>;
  /** Absent where the library reports no changes; callers then read recent days again. */
  changeFeed?: ChangeFeed;
  /** Opens the health store's access settings, or its store page when it must be installed. */
  openSettings(): Promise<void>;
}
