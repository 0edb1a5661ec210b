const FILE_SCHEME = 'file://';

export function getFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/**
 * Converts a `file://` URI to a path, because react-native-fs strips the scheme without
 * percent-decoding. A `content://` URI is opaque and is returned unchanged.
 */
export function decodeFileUri(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}
