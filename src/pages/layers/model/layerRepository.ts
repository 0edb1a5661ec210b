import pLimit from 'p-limit';
import type { Database } from '../../../shared/database';
import { DiskFullError, type AppLifecycle } from '../../../shared/services';

/** A layer's newest rows, which a full disk refused. They can be written without the layer's key. */
interface BufferedRows {
  ciphertext: Uint8Array;
  stopRetrying: () => void;
}

const bufferByMainDatabase = new WeakMap<Database, Map<string, BufferedRows>>();
// Keeps a retry from overwriting newer rows.
const enqueue = pLimit(1);

function getBuffer(mainDatabase: Database): Map<string, BufferedRows> {
  const buffer = bufferByMainDatabase.get(mainDatabase) ?? new Map<string, BufferedRows>();
  bufferByMainDatabase.set(mainDatabase, buffer);
  return buffer;
}

async function storeRows(
  mainDatabase: Database,
  id: string,
  ciphertext: Uint8Array,
): Promise<void> {
  await mainDatabase.execute('INSERT OR REPLACE INTO layers VALUES (?, ?)', [id, ciphertext]);
  const buffer = getBuffer(mainDatabase);
  buffer.get(id)?.stopRetrying();
  buffer.delete(id);
}

export function hasBufferedRows(mainDatabase: Database, id: string): boolean {
  return getBuffer(mainDatabase).has(id);
}

export async function hasLayer(mainDatabase: Database, id: string): Promise<boolean> {
  if (hasBufferedRows(mainDatabase, id)) return true;
  return (await mainDatabase.queryFirst('SELECT 1 FROM layers WHERE id = ?', [id])) !== null;
}

export async function readEncryptedRows(
  mainDatabase: Database,
  id: string,
): Promise<Uint8Array | null> {
  const bufferedRows = getBuffer(mainDatabase).get(id);
  if (bufferedRows) return bufferedRows.ciphertext;
  const row = await mainDatabase.queryFirst<{ bytes: Uint8Array }>(
    'SELECT encrypted_rows AS bytes FROM layers WHERE id = ?',
    [id],
  );
  return row?.bytes ?? null;
}

export function writeEncryptedRows(
  mainDatabase: Database,
  id: string,
  ciphertext: Uint8Array,
): Promise<void> {
  return enqueue(() => storeRows(mainDatabase, id, ciphertext));
}

/** Rejects, and keeps the rows buffered, if the disk is still full. */
export function flushBufferedRows(mainDatabase: Database, id: string): Promise<void> {
  return enqueue(async () => {
    const bufferedRows = getBuffer(mainDatabase).get(id);
    if (bufferedRows) await storeRows(mainDatabase, id, bufferedRows.ciphertext);
  });
}

/** On a full disk, keeps `ciphertext` in memory and retries whenever the user leaves or returns. */
export function writeOrBufferRows(
  appLifecycle: AppLifecycle,
  mainDatabase: Database,
  id: string,
  ciphertext: Uint8Array,
): Promise<void> {
  return enqueue(async () => {
    try {
      await storeRows(mainDatabase, id, ciphertext);
    } catch (error) {
      if (!(error instanceof DiskFullError)) throw error;
      const buffer = getBuffer(mainDatabase);
      const stopRetrying =
        buffer.get(id)?.stopRetrying ??
        appLifecycle.subscribe(() => Promise.allSettled([flushBufferedRows(mainDatabase, id)]));
      buffer.set(id, { ciphertext, stopRetrying });
    }
  });
}
