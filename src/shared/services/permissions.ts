/** 'location' is granted also if the user allows only an approximate position. */
export type PermissionName = 'camera' | 'location';

/** 'blocked' can be changed only in the system settings. 'unavailable' means no such hardware. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Never prompts. Android reports a blocked permission as 'requestable' here. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
