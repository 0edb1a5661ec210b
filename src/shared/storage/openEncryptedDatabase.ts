import { decryptBytes, encryptBytes } from '../crypto';
import {
  createDatabase,
  dumpRows,
  loadRows,
  migrateDatabase,
  type Database,
  type SqlExecutor,
} from '../database';
import type { Services } from '../services';

type SaveCiphertext = (ciphertext: Uint8Array) => Promise<void>;

export interface EncryptedDatabaseOptions {
  key: Uint8Array;
  /** Returns null if the database has never been saved. */
  readCiphertext(mainDatabase: SqlExecutor): Promise<Uint8Array | null>;
  writeCiphertext(mainTransaction: SqlExecutor, ciphertext: Uint8Array): Promise<void>;
  /** Like `writeCiphertext`, but keeps what a full disk refuses. Enables `writeBehindView`. */
  bufferCiphertext?: SaveCiphertext;
}

export interface EncryptedDatabase extends Database {
  /** Changes this database and the main database in one atomic commit. */
  runJointTransaction(
    operation: (transaction: SqlExecutor, mainTransaction: SqlExecutor) => Promise<void>,
  ): Promise<void>;
  /** Saves its changes through `bufferCiphertext`. */
  writeBehindView?: Database;
}

async function getChangeCount(transaction: SqlExecutor): Promise<number> {
  const [row] = await transaction.query<{ count: number }>('SELECT total_changes() AS count');
  return row.count;
}

/**
 * Returns an in-memory database with the app's schema. Each change is saved as an encrypted row
 * dump in `mainDatabase` before it commits, so a change that cannot be saved is rolled back.
 */
export async function openEncryptedDatabase(
  { crypto, sqlite }: Pick<Services, 'crypto' | 'sqlite'>,
  mainDatabase: Database,
  { key, readCiphertext, writeCiphertext, bufferCiphertext }: EncryptedDatabaseOptions,
): Promise<EncryptedDatabase> {
  const context = { secret: key, purpose: 'rows', fileId: '' };
  const savedCiphertext = await readCiphertext(mainDatabase);
  const dump = savedCiphertext && (await decryptBytes(crypto, context, savedCiphertext));
  const database = await createDatabase(await sqlite.openInMemory());
  try {
    await (dump ? loadRows(database, dump) : migrateDatabase(database));
  } catch (error) {
    await database.close();
    throw error;
  }

  async function encryptRows(transaction: SqlExecutor): Promise<Uint8Array> {
    return encryptBytes(crypto, context, await dumpRows(transaction));
  }

  function createView(saveCiphertext: SaveCiphertext): Database {
    const runTransaction: Database['runTransaction'] = operation =>
      database.runTransaction(async transaction => {
        const initialChangeCount = await getChangeCount(transaction);
        const result = await operation(transaction);
        const hasChanges = (await getChangeCount(transaction)) !== initialChangeCount;
        if (hasChanges) await saveCiphertext(await encryptRows(transaction));
        return result;
      });
    return {
      // A query can write too, through a RETURNING clause.
      query: (sql, parameters) => runTransaction(transaction => transaction.query(sql, parameters)),
      queryFirst: (sql, parameters) =>
        runTransaction(transaction => transaction.queryFirst(sql, parameters)),
      execute: (sql, parameters) =>
        runTransaction(transaction => transaction.execute(sql, parameters)),
      runTransaction,
      close: database.close,
    };
  }

  return {
    ...createView(ciphertext => writeCiphertext(mainDatabase, ciphertext)),
    writeBehindView: bufferCiphertext && createView(bufferCiphertext),
    runJointTransaction: operation =>
      database.runTransaction(transaction =>
        mainDatabase.runTransaction(async mainTransaction => {
          await operation(transaction, mainTransaction);
          await writeCiphertext(mainTransaction, await encryptRows(transaction));
        }),
      ),
  };
}
