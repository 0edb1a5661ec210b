import { insertTrack, type AudioTags } from '../../src/entities/track';
import type { SqlExecutor } from '../../src/shared/database';
import { generateId } from '../../src/shared/lib';

/** Inserts a track that has no file, and returns its id. */
export function insertTestTrack(
  database: SqlExecutor,
  title: string,
  tags: Partial<AudioTags> = {},
): Promise<string> {
  const fingerprint = generateId();
  return insertTrack(database, {
    title,
    artist: null,
    album: null,
    discNumber: null,
    trackNumber: null,
    durationSec: 200,
    isResumable: false,
    chapters: [],
    ...tags,
    path: `media/${fingerprint}.mp3`,
    fileName: `${title}.mp3`,
    fingerprint,
    cover: null,
  });
}
