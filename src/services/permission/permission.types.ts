/** A denied permission can be requested again; a blocked one changes only in system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  /** Never shows a prompt. */
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}
