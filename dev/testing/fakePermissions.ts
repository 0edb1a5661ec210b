import type { PermissionName, Permissions, PermissionStatus } from '../../src/shared/services';

export class FakePermissions implements Permissions {
  /** A permission that is not listed is granted. */
  readonly statuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  hasOpenedSettings = false;

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name] ?? 'granted';
  }

  requestPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.getStatus(name);
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
