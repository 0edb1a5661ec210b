import type { Database } from '../../../shared/database';
import type { JpegOptions } from '../../../shared/imaging/types';
import type { PickedFile, Services } from '../../../shared/services';
import {
  readPickedFile,
  runWithMediaRollback,
  type DataStore,
  type MediaStore,
} from '../../../shared/storage';
import { MAX_PHOTO_COUNT, type PhotoPaths } from './note';
import {
  deleteNoteIfEmpty,
  insertNoteIfMissing,
  insertPhoto,
  listPhotos,
  setNoteUpdatedAt,
} from './noteRepository';

export const PHOTO_MAX_DIMENSION = 2560;

const MAX_SOURCE_BYTES = 50_000_000;
const PHOTO_OPTIONS: JpegOptions = { maxPixelCount: 5_000_000, jpegQuality: 88 };
// Half the width of a large phone, at three pixels a point.
const THUMBNAIL_OPTIONS: JpegOptions = { maxPixelCount: 400_000, jpegQuality: 80 };

export class PhotoLimitError extends Error {}

export interface PhotoBytes {
  bytes: Uint8Array;
  thumbnailBytes: Uint8Array;
}

export async function writePhotoFiles(media: MediaStore, photo: PhotoBytes): Promise<PhotoPaths> {
  return {
    path: await media.writeFile('.jpg', photo.bytes),
    thumbnailPath: await media.writeFile('.jpg', photo.thumbnailBytes),
  };
}

/** Stores `file` as a JPEG without metadata, and creates the note if this is its first content. */
export async function addNotePhoto(
  { clock, fileSystem, imageProcessor }: Pick<Services, 'clock' | 'fileSystem' | 'imageProcessor'>,
  store: DataStore,
  noteId: string,
  file: PickedFile,
): Promise<void> {
  const sourceBytes = await readPickedFile(fileSystem, file, MAX_SOURCE_BYTES);
  const { bytes } = await imageProcessor.resizeImage(sourceBytes, PHOTO_OPTIONS);
  const thumbnail = await imageProcessor.resizeImage(bytes, THUMBNAIL_OPTIONS);
  await runWithMediaRollback(store.media, async media => {
    const paths = await writePhotoFiles(media, { bytes, thumbnailBytes: thumbnail.bytes });
    await store.database.runTransaction(async transaction => {
      const photoCount = (await listPhotos(transaction, noteId)).length;
      if (photoCount >= MAX_PHOTO_COUNT) {
        throw new PhotoLimitError(`photoCount ${photoCount} has reached MAX_PHOTO_COUNT`);
      }
      await insertNoteIfMissing(transaction, noteId, clock.getTime());
      await insertPhoto(transaction, noteId, paths);
      await setNoteUpdatedAt(transaction, noteId, clock.getTime());
    });
  });
}

/** Also deletes the note if the photo was its only content. */
export function removeNotePhoto(
  database: Database,
  noteId: string,
  photoId: number,
  time: number,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.execute('DELETE FROM note_photos WHERE id = ?', [photoId]);
    await setNoteUpdatedAt(transaction, noteId, time);
    await deleteNoteIfEmpty(transaction, noteId);
  });
}
