import type { SqlExecutor } from '../../../shared/database';

/** The directory, under the data directory, that holds every file of the Vault. */
export const VAULT_DIRECTORY_NAME = 'vault';

/** The tables of the main database that hold the Vault's key slot and encrypted rows. */
export const VAULT_TABLE_NAMES = ['vault'];

export async function hasVaultPin(database: SqlExecutor): Promise<boolean> {
  return (await database.queryFirst('SELECT 1 FROM vault')) !== null;
}

export async function readKeySlot(database: SqlExecutor): Promise<Uint8Array> {
  const [row] = await database.query<{ bytes: Uint8Array }>('SELECT key_slot AS bytes FROM vault');
  return row.bytes;
}

/** Rejects if a Vault exists, so that its key is never replaced. */
export function insertKeySlot(database: SqlExecutor, keySlot: Uint8Array): Promise<void> {
  return database.execute('INSERT INTO vault (id, key_slot) VALUES (1, ?)', [keySlot]);
}

export function updateKeySlot(database: SqlExecutor, keySlot: Uint8Array): Promise<void> {
  return database.execute('UPDATE vault SET key_slot = ?', [keySlot]);
}

export async function readEncryptedRows(database: SqlExecutor): Promise<Uint8Array | null> {
  const row = await database.queryFirst<{ bytes: Uint8Array }>(
    'SELECT encrypted_rows AS bytes FROM vault',
  );
  return row?.bytes ?? null;
}

export function writeEncryptedRows(database: SqlExecutor, ciphertext: Uint8Array): Promise<void> {
  return database.execute('UPDATE vault SET encrypted_rows = ?', [ciphertext]);
}
