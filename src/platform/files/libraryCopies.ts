import { CachesDirectoryPath, readDir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';

// Matched by name, because the same directories hold the live image and web view caches.
const COPY_NAME_PATTERNS = [
  // The photo picker and system camera on Android.
  /^rn_image_picker_lib_temp_/,
  // The photo picker and system camera on iOS, which name each file with a UUID.
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.\w+)?$/i,
  // An image pasted into the rich-text input on Android. On iOS it is named with a UUID.
  /^temp-?\d+\.\w*$/,
  // The document picker on iOS.
  /-Inbox$/,
  // The staging directories of the iOS photo picker and share sheet.
  /^\.com\.apple\.Foundation\.NSItemProvider\./,
  // The PDF view, which names a cached document with a SHA-1 digest.
  /^[0-9a-f]{40}\.pdf/,
];

/** Returns the paths of the copies of user content that libraries keep outside our directories. */
export async function listLibraryCopies(): Promise<string[]> {
  // These are one directory on Android.
  const directories = new Set([CachesDirectoryPath, TemporaryDirectoryPath]);
  const listings = await Promise.all(Array.from(directories, directory => readDir(directory)));
  return listings
    .flat()
    .filter(entry => COPY_NAME_PATTERNS.some(pattern => pattern.test(entry.name)))
    .map(entry => entry.path);
}
