import type { JpegOptions } from '../../../shared/imaging/types';
import { generateId, splitExtension } from '../../../shared/lib';
import {
  ImageDecodeError,
  type ImageProcessor,
  type OriginalPhoto,
  type PickedFile,
  type Services,
} from '../../../shared/services';
import { runWithMediaRollback, type DataStore, type MediaStore } from '../../../shared/storage';
import { getDocumentFormat, type StoredDocument } from './document';
import { saveDocument } from './documentRepository';
import { isDirectlyViewable } from './isDirectlyViewable';

export const THUMBNAIL_OPTIONS: JpegOptions = { maxPixelCount: 160_000, jpegQuality: 75 };

// A thumbnail needs the whole file in memory.
const MAX_THUMBNAIL_SOURCE_BYTES = 30_000_000;

type ImportServices = Pick<Services, 'clock' | 'imageProcessor'>;

/** Copies `file` into `media`, and returns its unsaved row. */
async function importContent(
  media: MediaStore,
  file: PickedFile,
  createdAt: number,
): Promise<StoredDocument> {
  const { stem, extension } = splitExtension(file.name);
  const { path, sizeBytes } = await media.importFile(extension, destinationPath =>
    file.copyTo(destinationPath),
  );
  return {
    id: generateId(),
    kind: 'file',
    name: stem,
    extension,
    path,
    thumbnailPath: null,
    previewPath: null,
    sizeBytes,
    pageCount: null,
    lastPosition: null,
    createdAt,
  };
}

async function writeThumbnail(
  imageProcessor: ImageProcessor,
  media: MediaStore,
  imageBytes: Uint8Array,
): Promise<string> {
  const thumbnail = await imageProcessor.resizeImage(imageBytes, THUMBNAIL_OPTIONS);
  return media.writeFile('.jpg', thumbnail.bytes);
}

/** A file list keeps an image that it cannot show, because another app may be able to read it. */
async function writeOptionalThumbnail(
  imageProcessor: ImageProcessor,
  media: MediaStore,
  { extension, path, sizeBytes }: StoredDocument,
): Promise<string | null> {
  if (getDocumentFormat(extension) !== 'image' || sizeBytes > MAX_THUMBNAIL_SOURCE_BYTES) {
    return null;
  }
  try {
    return await writeThumbnail(imageProcessor, media, await media.readFile(path));
  } catch (error) {
    if (error instanceof ImageDecodeError) return null;
    throw error;
  }
}

/** Copies `file` into the file list of `store` unchanged. */
export function importDocument(
  { clock, imageProcessor }: ImportServices,
  store: DataStore,
  file: PickedFile,
): Promise<StoredDocument> {
  return runWithMediaRollback(store.media, async media => {
    const content = await importContent(media, file, clock.getTime());
    const thumbnailPath = await writeOptionalThumbnail(imageProcessor, media, content);
    const document = { ...content, thumbnailPath };
    await saveDocument(store.database, document);
    return document;
  });
}

/** Copies `photo` into the images of `store` unchanged. Rejects if it cannot be decoded. */
export function importPhoto(
  { clock, imageProcessor }: ImportServices,
  store: DataStore,
  photo: OriginalPhoto,
): Promise<StoredDocument> {
  return runWithMediaRollback(store.media, async media => {
    const reducedBytes = await photo.readReducedCopy();
    const thumbnailPath = await writeThumbnail(imageProcessor, media, reducedBytes);
    const content = await importContent(media, photo, clock.getTime());
    const needsPreview = !(await isDirectlyViewable(media, content));
    // Image decoders identify the format from the bytes, but iOS needs some extension.
    const previewPath = needsPreview ? await media.writeFile('.jpg', reducedBytes) : null;
    const document: StoredDocument = { ...content, kind: 'image', thumbnailPath, previewPath };
    await saveDocument(store.database, document);
    return document;
  });
}
