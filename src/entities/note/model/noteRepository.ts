import {
  buildSearchText,
  querySearchPage,
  type Database,
  type RowRange,
  type SqlExecutor,
} from '../../../shared/database';
import { getExcerptSourceLength } from '../../../shared/lib';
import type { Note, NotePhoto, NoteSummary, NoteText, PhotoPaths } from './note';
import { convertToPlainText, sanitizeNoteHtml } from './noteHtml';
import { summarizeNote } from './summarizeNote';

type NoteRow = Omit<Note, 'isPinned' | 'photos'> & { isPinned: number };
type SummaryRow = Omit<NoteSummary, 'isPinned' | 'excerpt'> & {
  isPinned: number;
  plainText: string;
};

/** Lists pinned notes first, then the most recently changed. */
export async function listNotes(
  database: SqlExecutor,
  searchText: string,
  range: RowRange,
): Promise<NoteSummary[]> {
  const query = {
    table: 'notes',
    columns: `id, title, is_pinned AS isPinned, updated_at AS updatedAt,
      substr(plain_text, 1, ${getExcerptSourceLength(searchText)}) AS plainText,
      (SELECT thumbnail_path FROM note_photos WHERE note_id = notes.id ORDER BY note_photos.id)
        AS thumbnailPath`,
    orderBy: 'is_pinned DESC, updated_at DESC, row_id DESC',
  };
  const rows = await querySearchPage<SummaryRow>(database, query, searchText, range);
  return rows.map(({ plainText, ...row }) => ({
    ...row,
    ...summarizeNote(row.title, plainText, searchText),
    isPinned: row.isPinned === 1,
  }));
}

export function listPhotos(database: SqlExecutor, noteId: string): Promise<NotePhoto[]> {
  return database.query<NotePhoto>(
    'SELECT id, path, thumbnail_path AS thumbnailPath FROM note_photos WHERE note_id = ? ORDER BY id',
    [noteId],
  );
}

export async function findNote(database: SqlExecutor, id: string): Promise<Note | null> {
  const row = await database.queryFirst<NoteRow>(
    `SELECT id, title, body_html AS bodyHtml, is_pinned AS isPinned, created_at AS createdAt,
      updated_at AS updatedAt
    FROM notes WHERE id = ?`,
    [id],
  );
  return row && { ...row, isPinned: row.isPinned === 1, photos: await listPhotos(database, id) };
}

export function insertNoteIfMissing(
  database: SqlExecutor,
  id: string,
  time: number,
): Promise<void> {
  return database.execute(
    'INSERT INTO notes (id, created_at, updated_at) VALUES (?, ?, ?) ON CONFLICT (id) DO NOTHING',
    [id, time, time],
  );
}

export function deleteNoteIfEmpty(database: SqlExecutor, id: string): Promise<void> {
  return database.execute(
    `DELETE FROM notes WHERE id = ? AND title = '' AND plain_text = ''
      AND NOT EXISTS (SELECT 1 FROM note_photos WHERE note_id = notes.id)`,
    [id],
  );
}

/**
 * Leaves the row untouched if the text is the same, so that reading a note does not reorder it.
 * `isPinned` and `createdAt` apply only to a new row.
 */
export function upsertNoteText(
  database: SqlExecutor,
  { isPinned = false, ...note }: Omit<Note, 'isPinned' | 'photos'> & { isPinned?: boolean },
): Promise<void> {
  const title = note.title.trim();
  const sanitizedHtml = sanitizeNoteHtml(note.bodyHtml);
  const plainText = convertToPlainText(sanitizedHtml, { hasListMarkers: false });
  const bodyHtml = plainText === '' ? '' : sanitizedHtml;
  const searchText = buildSearchText([title, plainText]);
  return database.execute(
    `INSERT INTO notes
       (id, is_pinned, created_at, updated_at, title, plain_text, search_text, body_html)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at, title = excluded.title,
      plain_text = excluded.plain_text, search_text = excluded.search_text,
      body_html = excluded.body_html
    WHERE title <> excluded.title OR body_html <> excluded.body_html`,
    [
      note.id,
      Number(isPinned),
      note.createdAt,
      note.updatedAt,
      title,
      plainText,
      searchText,
      bodyHtml,
    ],
  );
}

/** Creates or updates the note, or deletes it if it is left without text and photos. */
export function saveNoteText(
  database: Database,
  id: string,
  text: NoteText & { isPinned?: boolean },
  time: number,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await upsertNoteText(transaction, { ...text, id, createdAt: time, updatedAt: time });
    await deleteNoteIfEmpty(transaction, id);
  });
}

export function setNotePinned(database: SqlExecutor, id: string, isPinned: boolean): Promise<void> {
  return database.execute('UPDATE notes SET is_pinned = ? WHERE id = ?', [Number(isPinned), id]);
}

export function setNoteUpdatedAt(database: SqlExecutor, id: string, time: number): Promise<void> {
  return database.execute('UPDATE notes SET updated_at = ? WHERE id = ?', [time, id]);
}

export function insertPhoto(
  database: SqlExecutor,
  noteId: string,
  photo: PhotoPaths,
): Promise<void> {
  return database.execute(
    'INSERT INTO note_photos (note_id, path, thumbnail_path) VALUES (?, ?, ?)',
    [noteId, photo.path, photo.thumbnailPath],
  );
}
