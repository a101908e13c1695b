import type { Permission } from '../permission/permission.types';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationFix extends Coordinates {
  timestampMs: number;
  /** The radius of uncertainty; null is unknown. */
  accuracyM: number | null;
  speedMps: number | null;
}

export interface Geofence extends Coordinates {
  id: string;
  radiusM: number;
}

export type LocationEvent =
  { type: 'fix'; fix: LocationFix } | { type: 'enter' | 'exit'; geofenceId: string };

export type LocationEventHandler = (event: LocationEvent) => Promise<void>;

export interface LocationTracker {
  /** Precise location while the app is open. Once granted, request also asks for background use. */
  permission: Permission;
  /** null in a foreground-only build. */
  backgroundPermission: Permission | null;
  /** How long updates may run before the platform should have delivered a whole dwell. */
  updateTimeoutMs: number;
  /** Resolves to null when location services are off or no position is available. */
  getCurrentFix(): Promise<LocationFix | null>;
  setEventHandler(handler: LocationEventHandler): void;
  /** Replaces all geofences. The platform then replays an enter or exit event for each. */
  setGeofences(geofences: Geofence[]): Promise<void>;
  /** Starts periodic fix events. Has no effect while they are running. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}
