import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITH_OGG = { major: 18, minor: 4 };

function isOggSupported(iosVersion: string): boolean {
  const [major, minor = 0] = iosVersion.split('.').map(Number);
  return major === FIRST_IOS_VERSION_WITH_OGG.major
    ? minor >= FIRST_IOS_VERSION_WITH_OGG.minor
    : major > FIRST_IOS_VERSION_WITH_OGG.major;
}

/** Returns the containers that ExoPlayer on Android, or AVPlayer on iOS, cannot open. */
export function listUnsupportedExtensions(): string[] {
  if (Platform.OS !== 'ios') return ['.aiff', '.wma'];
  return isOggSupported(Platform.Version) ? ['.mka', '.wma'] : ['.mka', '.ogg', '.wma'];
}
