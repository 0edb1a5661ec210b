import { toBase64 } from '@exodus/bytes/base64.js';
import { readCardSecretKey, writeCardSecretKey } from '../../../entities/letter-card';
import type { SqlExecutor } from '../../../shared/database';
import { getTranslate } from '../../../shared/i18n';
import { lettersLocales } from '../locales';
import type { Card, MyCard } from './letter';
import { SecretKeyUnavailableError } from './letterErrors';
import type { LettersContext } from './lettersContext';

function findCard(database: SqlExecutor): Promise<Card | null> {
  return database.queryFirst('SELECT label, public_key AS publicKey FROM letter_card');
}

/** The transaction keeps two concurrent callers from each creating a card. */
function findOrCreateCard(
  { services, database, generation }: LettersContext,
  label: string = getTranslate(lettersLocales)('defaultCardLabel'),
): Promise<Card> {
  return database.runTransaction(async transaction => {
    const storedCard = await findCard(transaction);
    if (storedCard) return storedCard;
    const keyPair = await services.publicKeyBox.generateKeyPair();
    const publicKey = toBase64(keyPair.publicKey);
    // The secret key is stored first, so that an interruption cannot leave a card without one.
    await writeCardSecretKey(services.secureStorage, generation, toBase64(keyPair.secretKey));
    await transaction.execute('INSERT INTO letter_card VALUES (1, ?, ?)', [publicKey, label]);
    return { label, publicKey };
  });
}

/**
 * Creates the card on first use. An existing card is never replaced: if its secret key cannot be
 * read, this rejects with `SecretKeyUnavailableError`.
 */
export async function loadMyCard(context: LettersContext): Promise<MyCard> {
  const { services, generation } = context;
  const card = await findOrCreateCard(context);
  const secretKey = await readCardSecretKey(services.secureStorage, generation).catch(error => {
    throw new SecretKeyUnavailableError(`readCardSecretKey rejected with ${String(error)}`);
  });
  if (secretKey === null) {
    throw new SecretKeyUnavailableError(`generation "${generation}" has no secret key`);
  }
  return { ...card, secretKey };
}

/** Gives the card a new key pair. Call it only after the user has confirmed. */
export async function replaceMyCard(context: LettersContext): Promise<void> {
  const previousCard = await findCard(context.database);
  // Committed first, so that an interruption cannot pair the old public key with a new secret key.
  await context.database.execute('DELETE FROM letter_card');
  await findOrCreateCard(context, previousCard?.label);
}

export function renameMyCard(database: SqlExecutor, label: string): Promise<void> {
  return database.execute('UPDATE letter_card SET label = ?', [label]);
}
