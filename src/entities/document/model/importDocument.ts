import type { JpegOptions } from '../../../shared/imaging/types';
import { generateId, splitExtension } from '../../../shared/lib';
import {
  ImageDecodeError,
  type ImageProcessor,
  type PickedFile,
  type Services,
} from '../../../shared/services';
import { runWithMediaRollback, type DataStore, type MediaStore } from '../../../shared/storage';
import { getDocumentFormat, type DocumentKind, type StoredDocument } from './document';
import { saveDocument } from './documentRepository';

export const THUMBNAIL_OPTIONS: JpegOptions = { maxPixelCount: 160_000, jpegQuality: 75 };

// A thumbnail needs the whole file in memory, so a larger image gets an icon.
const MAX_THUMBNAIL_SOURCE_BYTES = 30_000_000;

async function createThumbnail(
  imageProcessor: ImageProcessor,
  media: MediaStore,
  imagePath: string,
): Promise<string | null> {
  try {
    const imageBytes = await media.readFile(imagePath);
    const thumbnail = await imageProcessor.resizeImage(imageBytes, THUMBNAIL_OPTIONS);
    return await media.writeFile('.jpg', thumbnail.bytes);
  } catch (error) {
    // The file is still stored, because another app may be able to read it.
    if (error instanceof ImageDecodeError) return null;
    throw error;
  }
}

/** Copies `file` into `store` unchanged. */
export function importDocument(
  { clock, imageProcessor }: Pick<Services, 'clock' | 'imageProcessor'>,
  store: DataStore,
  file: PickedFile,
  kind: DocumentKind,
): Promise<StoredDocument> {
  const { stem, extension } = splitExtension(file.name);
  return runWithMediaRollback(store.media, async media => {
    const { path, sizeBytes } = await media.importFile(extension, destinationPath =>
      file.copyTo(destinationPath),
    );
    const hasThumbnail =
      getDocumentFormat(extension) === 'image' && sizeBytes <= MAX_THUMBNAIL_SOURCE_BYTES;
    const document: StoredDocument = {
      id: generateId(),
      kind,
      name: stem,
      extension,
      path,
      thumbnailPath: hasThumbnail ? await createThumbnail(imageProcessor, media, path) : null,
      sizeBytes,
      pageCount: null,
      lastPosition: null,
      createdAt: clock.getTime(),
    };
    await saveDocument(store.database, document);
    return document;
  });
}
