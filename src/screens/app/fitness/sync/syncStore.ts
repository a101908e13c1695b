import type { HealthRecordType } from '@/services/health/health.types';
import type { KeyValueStore } from '@/services/storage/storage.types';
import type { DateRange } from './planRanges';

const STORAGE_KEY = 'healthSync.v1';

/** How far the sync of one record type has come. It advances only after the server's response. */
export interface SyncCursor {
  /** The parts of the history that are not uploaded yet, in upload order. */
  pendingRanges: DateRange[];
  readAtMs: number;
  changeToken?: string;
}

interface SyncState {
  /** The member's choice. System permission is not enough: accounts on one phone share it. */
  isConnected: boolean;
  lastSyncedAt: string | null;
  cursors: Partial<Record<HealthRecordType, SyncCursor>>;
}

export const DISCONNECTED_STATE: SyncState = {
  isConnected: false,
  lastSyncedAt: null,
  cursors: {},
};

export interface SyncStore {
  getState(): SyncState;
  updateState(changes: Partial<SyncState>): void;
}

export function createSyncStore(memberStore: KeyValueStore): SyncStore {
  function getState(): SyncState {
    const json = memberStore.getString(STORAGE_KEY);
    return json ? (JSON.parse(json) as SyncState) : DISCONNECTED_STATE;
  }

  return {
    getState,
    updateState: (changes) =>
      memberStore.set(STORAGE_KEY, JSON.stringify({ ...getState(), ...changes })),
  };
}
