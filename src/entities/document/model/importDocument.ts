import type { JpegOptions } from '../../../shared/imaging/types';
import { generateId, splitExtension } from '../../../shared/lib';
import {
  ImageDecodeError,
  type ImageProcessor,
  type PickedFile,
  type Services,
} from '../../../shared/services';
import {
  FileTooLargeError,
  runWithMediaRollback,
  type DataStore,
  type MediaStore,
} from '../../../shared/storage';
import { getDocumentFormat, type DocumentKind, type StoredDocument } from './document';
import { saveDocument } from './documentRepository';

export const THUMBNAIL_OPTIONS: JpegOptions = { maxPixelCount: 160_000, jpegQuality: 75 };

// A thumbnail needs the whole file in memory.
const MAX_THUMBNAIL_SOURCE_BYTES = 30_000_000;

interface ImportedFile {
  path: string;
  sizeBytes: number;
}

async function createThumbnail(
  imageProcessor: ImageProcessor,
  media: MediaStore,
  { path, sizeBytes }: ImportedFile,
): Promise<string> {
  if (sizeBytes > MAX_THUMBNAIL_SOURCE_BYTES) {
    throw new FileTooLargeError(`sizeBytes ${sizeBytes} exceeds ${MAX_THUMBNAIL_SOURCE_BYTES}`);
  }
  const thumbnail = await imageProcessor.resizeImage(await media.readFile(path), THUMBNAIL_OPTIONS);
  return media.writeFile('.jpg', thumbnail.bytes);
}

/** A file list keeps an image that it cannot show, because another app may be able to read it. */
async function createOptionalThumbnail(
  imageProcessor: ImageProcessor,
  media: MediaStore,
  file: ImportedFile,
  extension: string,
): Promise<string | null> {
  if (getDocumentFormat(extension) !== 'image') return null;
  try {
    return await createThumbnail(imageProcessor, media, file);
  } catch (error) {
    if (error instanceof ImageDecodeError || error instanceof FileTooLargeError) return null;
    throw error;
  }
}

/** Copies `file` into `store` unchanged. Rejects if `kind` is 'image' and it cannot be decoded. */
export function importDocument(
  { clock, imageProcessor }: Pick<Services, 'clock' | 'imageProcessor'>,
  store: DataStore,
  file: PickedFile,
  kind: DocumentKind,
): Promise<StoredDocument> {
  const { stem, extension } = splitExtension(file.name);
  return runWithMediaRollback(store.media, async media => {
    const importedFile = await media.importFile(extension, destinationPath =>
      file.copyTo(destinationPath),
    );
    const thumbnailPath =
      kind === 'image'
        ? await createThumbnail(imageProcessor, media, importedFile)
        : await createOptionalThumbnail(imageProcessor, media, importedFile, extension);
    const document: StoredDocument = {
      id: generateId(),
      kind,
      name: stem,
      extension,
      ...importedFile,
      thumbnailPath,
      pageCount: null,
      lastPosition: null,
      createdAt: clock.getTime(),
    };
    await saveDocument(store.database, document);
    return document;
  });
}
