import { generateId, throwIfCancelled } from '../../../shared/lib';
import type { Database } from '../../../shared/database';
import type { FileSystem, PickedFile } from '../../../shared/services';
import { readPickedFile } from '../../../shared/storage';
import { listContacts, saveContact } from './contactRepository';
import { DuplicateIndex } from './duplicateIndex';
import { parseVcardFile } from './vcard/parseVcardFile';
import type { CardFailure } from './vcard/vcardErrors';
import { MAX_VCARD_FILE_BYTES } from './vcard/vcardLimits';

export interface ContactImportReport {
  fileName: string;
  addedIds: string[];
  duplicateCount: number;
  failures: CardFailure[];
}

/** Adds the readable, new cards of `file` in one transaction, so cancelling adds none. */
export async function importContacts(
  fileSystem: FileSystem,
  database: Database,
  file: PickedFile,
  signal: AbortSignal,
): Promise<ContactImportReport> {
  const bytes = await readPickedFile(fileSystem, file, MAX_VCARD_FILE_BYTES);
  return database.runTransaction(async transaction => {
    const report: ContactImportReport = {
      fileName: file.name,
      addedIds: [],
      duplicateCount: 0,
      failures: [],
    };
    const duplicateIndex = new DuplicateIndex();
    for (const contact of await listContacts(transaction)) duplicateIndex.addContact(contact);

    for (const card of parseVcardFile(bytes)) {
      throwIfCancelled(signal);
      if ('reason' in card) {
        report.failures.push(card);
      } else if (duplicateIndex.hasDuplicate(card)) {
        report.duplicateCount++;
      } else {
        const id = generateId();
        await saveContact(transaction, { ...card, id });
        duplicateIndex.addContact(card);
        report.addedIds.push(id);
      }
    }
    return report;
  });
}
