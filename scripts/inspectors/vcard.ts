import { readFile, stat } from 'node:fs/promises';
import { contactsLocales } from '../../src/pages/contacts/locales';
import { parseVcardFile } from '../../src/pages/contacts/model/vcard/parseVcardFile';
import { VcardFileError } from '../../src/pages/contacts/model/vcard/vcardErrors';
import {
  MAX_CARD_COUNT,
  MAX_VCARD_FILE_BYTES,
} from '../../src/pages/contacts/model/vcard/vcardLimits';
import { getTranslate } from '../../src/shared/i18n';

export const EXTENSIONS = ['.vcf', '.vcard'];

const t = getTranslate(contactsLocales);

function inspectCards(bytes: Uint8Array): unknown {
  const cards = [...parseVcardFile(bytes)];
  const contacts = cards.filter(card => 'name' in card);
  const skippedCards = cards
    .filter(card => 'reason' in card)
    .map(({ cardNumber, reason }) => ({ cardNumber, message: t(`cardFailure.${reason}`) }));
  if (contacts.length === 0) {
    throw new Error(`${t('skippedCount', { count: cards.length })} ${skippedCards[0].message}`);
  }
  return { contacts, skippedCards };
}

export async function inspectFile(path: string): Promise<unknown> {
  const { size } = await stat(path);
  if (size > MAX_VCARD_FILE_BYTES) {
    throw new Error(`The file has ${size} bytes, and the limit is ${MAX_VCARD_FILE_BYTES}`);
  }
  try {
    return inspectCards(await readFile(path));
  } catch (error) {
    if (!(error instanceof VcardFileError)) throw error;
    throw new Error(t(error.reason, { limit: MAX_CARD_COUNT }), { cause: error });
  }
}
