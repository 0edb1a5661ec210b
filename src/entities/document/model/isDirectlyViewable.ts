import { readStoredSize } from '../../../shared/imaging/rendering/codec/imageFormats';
import type { MediaStore } from '../../../shared/storage';
import type { StoredDocument } from './document';

// Admits a 12-megapixel photo, which takes 50 MB decoded.
const MAX_PIXEL_COUNT = 13_000_000;
// The Vault decrypts the whole file each time it is shown.
const MAX_FILE_BYTES = 8_000_000;

/** True if the image is small, and in a format that every phone decodes, which HEIC is not. */
export async function isDirectlyViewable(
  media: MediaStore,
  { path, sizeBytes }: StoredDocument,
): Promise<boolean> {
  if (sizeBytes > MAX_FILE_BYTES) return false;
  const size = readStoredSize(await media.readFile(path));
  return size !== null && size.width * size.height <= MAX_PIXEL_COUNT;
}
