import { copyDocument, deleteDocuments, type InsertRows } from '../../../entities/document';
import { runTransfer, type TransferStores } from '../../../entities/vault';
import type { TaskContext } from '../../../shared/lib';

/** Moves all of `documentIds` into or out of the Vault, or none of them. They keep their ids. */
export function moveDocuments(
  stores: TransferStores,
  documentIds: string[],
  { signal, reportProgress }: TaskContext,
): Promise<void> {
  return runTransfer(stores, signal, async ({ sourceDatabase, copyFile }) => {
    const insertions: InsertRows[] = [];
    for (const [index, documentId] of documentIds.entries()) {
      reportProgress(index, documentIds.length);
      insertions.push(await copyDocument(sourceDatabase, documentId, copyFile));
    }
    return async ({ source, destination }) => {
      for (const insertRows of insertions) await insertRows(destination);
      await deleteDocuments(source, documentIds);
    };
  });
}
