import { encodeUtf8 } from '../../../shared/lib';
import type { PickedFile } from '../../../shared/services';
import { readPickedFile } from '../../../shared/storage';
import { findCorrespondentByKey } from './correspondentRepository';
import { MAX_LETTER_FILE_BYTES, type MyCard } from './letter';
import { LetterRefusedError } from './letterErrors';
import { openLetterFile, parseLetterFile, type LetterFile } from './letterFile';
import { listFailedLetters, saveFailedLetter, saveOpenedLetter } from './letterRepository';
import type { LettersContext } from './lettersContext';
import { loadMyCard } from './myCard';

/** Returns the id of the stored letter, or null if `file` does not open or its sender is unknown. */
async function openAndSaveLetter(
  { services, database }: LettersContext,
  myCard: MyCard,
  file: LetterFile,
): Promise<string | null> {
  const opened = await openLetterFile(services.publicKeyBox, myCard, file);
  if (!opened) return null;
  return database.runTransaction(async transaction => {
    const sender = await findCorrespondentByKey(transaction, opened.senderPublicKey);
    if (!sender) return null;
    return saveOpenedLetter(transaction, sender.id, opened.message, JSON.stringify(file));
  });
}

/**
 * Files a letter in the inbox and returns its id. A letter that does not open is stored as
 * 'failed', and this rejects with `LetterRefusedError`.
 */
export async function importLetter(
  context: LettersContext,
  pickedFile: PickedFile,
): Promise<string> {
  const { services, database } = context;
  const bytes = await readPickedFile(services.fileSystem, pickedFile, MAX_LETTER_FILE_BYTES);
  const file = parseLetterFile(bytes);
  const letterId = await openAndSaveLetter(context, await loadMyCard(context), file);
  if (letterId !== null) return letterId;
  await saveFailedLetter(database, JSON.stringify(file), services.clock.getTime());
  throw new LetterRefusedError('notForThisPhone');
}

export async function retryFailedLetters(context: LettersContext, myCard: MyCard): Promise<void> {
  for (const { fileJson } of await listFailedLetters(context.database)) {
    await openAndSaveLetter(context, myCard, parseLetterFile(encodeUtf8(fileJson)));
  }
}
