import { fromByteArray } from 'base64-js';
import { findCoverPath, findTrackId, insertTrack } from '../../../entities/track';
import { computeFileFingerprint, DuplicateFileError } from '../../../features/import-files';
import type { SqlExecutor } from '../../../shared/database';
import { throwIfCancelled } from '../../../shared/lib';
import { ImageDecodeError, type PickedFile, type Services } from '../../../shared/services';
import { runWithMediaRollback, runWithPickedFile, type DataStore } from '../../../shared/storage';
import { ensureFolder, setFolderMembership } from './folderRepository';
import { readAudioFile } from './readAudioFile';

const MAX_FILE_BYTES = 4_000_000_000;
const COVER_OPTIONS = { maxPixelCount: 720 * 720, jpegQuality: 85 };

interface ImportOptions {
  signal: AbortSignal;
  /** The folder that the track joins, even as a duplicate. It is created if it is missing. */
  folderName?: string;
}

/** The file is valid audio in a container that this phone cannot play. */
export class UnsupportedAudioError extends Error {}

/** The tracks of an album share one file. Returns null for a damaged image. */
async function storeCover(
  { crypto, imageProcessor }: Services,
  { database, media }: DataStore,
  coverBytes: Uint8Array,
): Promise<{ path: string; digest: string } | null> {
  const digest = fromByteArray(await crypto.computeSha256(coverBytes));
  const storedPath = await findCoverPath(database, digest);
  if (storedPath !== null) return { path: storedPath, digest };
  try {
    const { bytes } = await imageProcessor.resizeImage(coverBytes, COVER_OPTIONS);
    return { path: await media.writeFile('.jpg', bytes), digest };
  } catch (error) {
    if (error instanceof ImageDecodeError) return null;
    throw error;
  }
}

async function joinFolder(
  transaction: SqlExecutor,
  trackId: string,
  folderName: string | undefined,
): Promise<void> {
  if (folderName === undefined) return;
  const folderId = await ensureFolder(transaction, folderName);
  await setFolderMembership(transaction, { folderId, trackId, isMember: true });
}

async function storeTrack(
  services: Services,
  store: DataStore,
  { fileName, absolutePath }: { fileName: string; absolutePath: string },
  { signal, folderName }: ImportOptions,
): Promise<string> {
  const { audioPlayer, fileSystem } = services;
  const sizeBytes = await fileSystem.getFileSize(absolutePath);
  const fingerprint = await computeFileFingerprint(services, absolutePath);
  const duplicateId = await findTrackId(store.database, fingerprint);
  if (duplicateId !== null) {
    await store.database.runTransaction(transaction =>
      joinFolder(transaction, duplicateId, folderName),
    );
    throw new DuplicateFileError(`fingerprint ${fingerprint} is already stored`);
  }

  const { tags, extension, coverBytes } = await readAudioFile(
    (offset, length) => fileSystem.readRange(absolutePath, offset, length),
    sizeBytes,
    fileName,
  );
  if (audioPlayer.listUnsupportedExtensions().includes(extension)) {
    throw new UnsupportedAudioError(`audioPlayer does not support extension "${extension}"`);
  }
  throwIfCancelled(signal);
  return runWithMediaRollback(store.media, async media => {
    const cover = coverBytes && (await storeCover(services, { ...store, media }, coverBytes));
    const { path } = await media.importFile(extension, destinationPath =>
      fileSystem.moveFile(absolutePath, destinationPath),
    );
    return store.database.runTransaction(async transaction => {
      const trackId = await insertTrack(transaction, {
        ...tags,
        path,
        cover,
        fileName,
        fingerprint,
      });
      await joinFolder(transaction, trackId, folderName);
      return trackId;
    });
  });
}

/** Stores a copy of `file`, and returns the new track's id. */
export function importTrack(
  services: Services,
  store: DataStore,
  file: PickedFile,
  options: ImportOptions,
): Promise<string> {
  return runWithPickedFile(services.fileSystem, file, MAX_FILE_BYTES, absolutePath =>
    storeTrack(services, store, { fileName: file.name, absolutePath }, options),
  );
}
