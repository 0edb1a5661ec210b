import { runWithMediaRollback, type DataStore, type MediaStore } from '../../../shared/storage';
import type { Note, PhotoPaths } from './note';
import { writePhotoFiles, type PhotoBytes } from './notePhotos';
import { findNote, insertPhoto, upsertNoteText } from './noteRepository';

/** Held in memory for Undo, so that nothing of a deleted note stays on disk. */
export interface DeletedNote {
  note: Note;
  photos: PhotoBytes[];
}

async function readPhotos(media: MediaStore, photos: PhotoPaths[]): Promise<PhotoBytes[]> {
  // An unreadable photo must not make its note impossible to delete.
  const results = await Promise.allSettled(
    photos.map(async ({ path, thumbnailPath }) => ({
      bytes: await media.readFile(path),
      thumbnailBytes: await media.readFile(thumbnailPath),
    })),
  );
  return results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
}

/** Returns the argument for `restoreNote`, or null if there is no such note. */
export async function deleteNote(
  { database, media }: DataStore,
  id: string,
): Promise<DeletedNote | null> {
  const note = await findNote(database, id);
  if (!note) return null;
  const photos = await readPhotos(media, note.photos);
  await database.execute('DELETE FROM notes WHERE id = ?', [id]);
  return { note, photos };
}

export function restoreNote(store: DataStore, { note, photos }: DeletedNote): Promise<void> {
  return runWithMediaRollback(store.media, async media => {
    const writtenPhotos: PhotoPaths[] = [];
    for (const photo of photos) writtenPhotos.push(await writePhotoFiles(media, photo));
    await store.database.runTransaction(async transaction => {
      await upsertNoteText(transaction, note);
      for (const paths of writtenPhotos) await insertPhoto(transaction, note.id, paths);
    });
  });
}
