export type PermissionName = 'location' | 'notifications' | 'camera';

/** A `requestable` permission shows the system prompt. Only the system settings can grant a `blocked` one. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
