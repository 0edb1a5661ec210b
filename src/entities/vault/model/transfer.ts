import type { SqlExecutor } from '../../../shared/database';
import { splitExtension, throwIfCancelled } from '../../../shared/lib';
import {
  deleteObsoleteMedia,
  runWithMediaRollback,
  trackUncommittedMedia,
  untrackMedia,
  type DataStore,
  type EncryptedStore,
  type MediaStore,
} from '../../../shared/storage';

export interface TransferStores {
  mainStore: DataStore;
  vault: EncryptedStore;
  direction: 'intoVault' | 'outOfVault';
}

interface TransferContext {
  sourceDatabase: SqlExecutor;
  destinationMedia: MediaStore;
  /** Copies a file of the source store, and returns its path in the destination store. */
  copyFile: (path: string) => Promise<string>;
}

type MoveRows = (transactions: { source: SqlExecutor; destination: SqlExecutor }) => Promise<void>;

/**
 * Moves records between the main store and the Vault, wholly or not at all. `copyFiles` writes the
 * destination's files, and returns the function that moves the rows in one commit.
 */
export async function runTransfer(
  { mainStore, vault, direction }: TransferStores,
  signal: AbortSignal,
  copyFiles: (context: TransferContext) => Promise<MoveRows>,
): Promise<void> {
  const isIntoVault = direction === 'intoVault';
  const [source, destination] = isIntoVault ? [mainStore, vault] : [vault, mainStore];
  const copiedPaths: string[] = [];

  async function copyFile(destinationMedia: MediaStore, sourcePath: string): Promise<string> {
    throwIfCancelled(signal);
    const { extension } = splitExtension(sourcePath);
    const copy = await destinationMedia.importFile(extension, async (absolutePath, path) => {
      await trackUncommittedMedia(mainStore.database, path);
      await source.media.exportFile(sourcePath, absolutePath);
    });
    copiedPaths.push(copy.path);
    return copy.path;
  }

  await runWithMediaRollback(destination.media, async destinationMedia => {
    const moveRows = await copyFiles({
      sourceDatabase: source.database,
      destinationMedia,
      copyFile: path => copyFile(destinationMedia, path),
    });
    throwIfCancelled(signal);
    await vault.database.runJointTransaction(async (vaultTransaction, mainTransaction) => {
      await moveRows(
        isIntoVault
          ? { source: mainTransaction, destination: vaultTransaction }
          : { source: vaultTransaction, destination: mainTransaction },
      );
      await untrackMedia(mainTransaction, copiedPaths);
    });
  });
  // A failed clean-up must not fail the committed move; its paths stay queued.
  await Promise.allSettled([deleteObsoleteMedia(source)]);
}
