import { focusManager, onlineManager } from '@tanstack/react-query';
import type { HealthBatch, HealthSyncResult } from '@/api/generated/client.schemas';
import type { Clock } from '@/services/clock/clock.types';
import type { Health, HealthRecordType } from '@/services/health/health.types';
import { syncRecords } from './syncRecords';
import { DISCONNECTED_STATE, type SyncStore } from './syncStore';

export type ConnectionStatus =
  'unsupported' | 'install_required' | 'disconnected' | 'denied' | 'connected';

export interface ConnectionState {
  /** undefined until the first check completes. */
  status: ConnectionStatus | undefined;
  readableRecordTypes: HealthRecordType[];
  isSyncing: boolean;
  /** From 0 to 1 during a history import, otherwise null. */
  importProgress: number | null;
  lastSyncedAt: string | null;
  error: unknown;
}

interface Dependencies {
  health: Health;
  clock: Clock;
  store: SyncStore;
  signedUpAt: Date;
  sendBatch: (batch: HealthBatch, signal: AbortSignal) => Promise<HealthSyncResult>;
  /** Called once after each sync that uploaded a batch, also if it failed later. */
  onUploaded: (results: HealthSyncResult[]) => Promise<void>;
}

/** One member's connection to the phone's health store. Runs one sync at a time. */
export class HealthConnection {
  private state: ConnectionState;
  private readonly listeners = new Set<() => void>();
  private isStarted = false;
  private activeSync = Promise.resolve();
  private queuedSync: Promise<void> | undefined;
  private abortController = new AbortController();

  constructor(private readonly dependencies: Dependencies) {
    this.state = {
      status: undefined,
      readableRecordTypes: [],
      isSyncing: false,
      importProgress: null,
      lastSyncedAt: dependencies.store.getState().lastSyncedAt,
      error: null,
    };
  }

  readonly getState = (): ConnectionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Syncs now, on foreground and on reconnect, until the returned function is called. */
  startAutoSync(): () => void {
    const syncWhenActive = (isActive: boolean): void => {
      if (isActive) void this.requestSync();
    };
    const unsubscribeFromFocus = focusManager.subscribe(syncWhenActive);
    const unsubscribeFromNetwork = onlineManager.subscribe(syncWhenActive);
    this.isStarted = true;
    void this.requestSync();
    return () => {
      this.isStarted = false;
      this.abortController.abort();
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
    };
  }

  /** The only method that can prompt. Resolves without waiting for the import that it starts. */
  async connectSource(): Promise<ConnectionStatus> {
    const { health, store } = this.dependencies;
    try {
      if ((await health.getAvailability()) === 'available') {
        await health.permission.request();
        store.updateState({ isConnected: true });
      }
      const status = await this.refreshStatus();
      void this.requestSync();
      return status;
    } catch (error) {
      this.updateState({ error });
      return 'disconnected';
    }
  }

  /** Records that are already synced remain on the server. */
  disconnectSource(): void {
    this.abortController.abort();
    this.dependencies.store.updateState(DISCONNECTED_STATE);
    this.updateState({ status: 'disconnected', lastSyncedAt: null, error: null });
  }

  restartImport(): Promise<void> {
    this.abortController.abort();
    this.dependencies.store.updateState({ cursors: {} });
    return this.requestSync();
  }

  /** Requests made during a sync share one further sync. Failures are reported in the state. */
  requestSync(): Promise<void> {
    this.queuedSync ??= this.activeSync.then(() => {
      this.queuedSync = undefined;
      if (this.isStarted) this.activeSync = this.runSync();
      return this.activeSync;
    });
    return this.queuedSync;
  }

  private async runSync(): Promise<void> {
    const { health, clock, store, signedUpAt, sendBatch, onUploaded } = this.dependencies;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const results: HealthSyncResult[] = [];
    try {
      this.updateState({ error: null });
      if ((await this.refreshStatus()) !== 'connected') return;
      this.updateState({ isSyncing: true });
      await syncRecords(
        {
          health,
          store,
          signal,
          signedUpAt,
          now: clock.now(),
          sendBatch: async (batch) => void results.push(await sendBatch(batch, signal)),
          onProgress: (importProgress) => this.updateState({ importProgress }),
        },
        this.state.readableRecordTypes,
      );
      const lastSyncedAt = clock.now().toISOString();
      store.updateState({ lastSyncedAt });
      this.updateState({ lastSyncedAt });
    } catch (error) {
      if (!signal.aborted) this.updateState({ error });
    } finally {
      if (results.length > 0) await onUploaded(results);
      this.updateState({ isSyncing: false, importProgress: null });
    }
  }

  private async refreshStatus(): Promise<ConnectionStatus> {
    const status = await this.readStatus();
    this.updateState({ status });
    return status;
  }

  private async readStatus(): Promise<ConnectionStatus> {
    const { health, store } = this.dependencies;
    const availability = await health.getAvailability();
    if (availability !== 'available') return availability;
    const readableRecordTypes = await health.getReadableRecordTypes();
    this.updateState({ readableRecordTypes });
    if (!store.getState().isConnected) return 'disconnected';
    return readableRecordTypes.length > 0 ? 'connected' : 'denied';
  }

  private updateState(changes: Partial<ConnectionState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}
