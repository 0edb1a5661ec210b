import { Platform } from 'react-native';
import * as NativePermissions from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../shared/services';

const { ANDROID, IOS } = NativePermissions.PERMISSIONS;

const NATIVE_PERMISSIONS: Record<PermissionName, NativePermissions.Permission> = {
  camera: Platform.OS === 'ios' ? IOS.CAMERA : ANDROID.CAMERA,
};

const STATUSES: Record<NativePermissions.PermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export const permissions: Permissions = {
  async getStatus(name) {
    return STATUSES[await NativePermissions.check(NATIVE_PERMISSIONS[name])];
  },
  async requestPermission(name) {
    return STATUSES[await NativePermissions.request(NATIVE_PERMISSIONS[name])];
  },
  openSettings: () => NativePermissions.openSettings('application'),
};
