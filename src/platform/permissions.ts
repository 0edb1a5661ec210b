import { Platform } from 'react-native';
import * as NativePermissions from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../shared/services';

const { ANDROID, IOS } = NativePermissions.PERMISSIONS;

const NATIVE_PERMISSIONS: Record<PermissionName, NativePermissions.Permission> = {
  camera: Platform.OS === 'ios' ? IOS.CAMERA : ANDROID.CAMERA,
  location: Platform.OS === 'ios' ? IOS.LOCATION_WHEN_IN_USE : ANDROID.ACCESS_COARSE_LOCATION,
};

const STATUSES: Record<NativePermissions.PermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

/** Android 12 ignores a request for the fine permission that does not include the coarse one. */
async function requestAndroidLocation(): Promise<PermissionStatus> {
  const statuses = await NativePermissions.requestMultiple([
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ]);
  return STATUSES[statuses[ANDROID.ACCESS_COARSE_LOCATION]];
}

export const permissions: Permissions = {
  async getStatus(name) {
    return STATUSES[await NativePermissions.check(NATIVE_PERMISSIONS[name])];
  },
  async requestPermission(name) {
    if (name === 'location' && Platform.OS === 'android') return requestAndroidLocation();
    return STATUSES[await NativePermissions.request(NATIVE_PERMISSIONS[name])];
  },
  openSettings: () => NativePermissions.openSettings('application'),
};
