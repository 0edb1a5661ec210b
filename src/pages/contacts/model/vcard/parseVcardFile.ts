import { getBOMEncoding, isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { encodeUtf8 } from '../../../../shared/lib';
import type { ContactFields } from '../contact';
import { mapContactFields } from './mapContactFields';
import { parseProperties } from './parseProperties';
import { CardError, VcardFileError, type CardFailure } from './vcardErrors';
import { MAX_CARD_COUNT } from './vcardLimits';

// In concatenated files, a card can follow a byte-order mark, or the previous card's last line.
const CARD_START = /BEGIN:VCARD(?<=(?:^|END:VCARD|\xEF\xBB\xBF)BEGIN:VCARD)[ \t]*$/im;
const CARD_END = /^END:VCARD/im;
// Enough parts to tell that a file has too many cards.
const MAX_PART_COUNT = MAX_CARD_COUNT + 2;

/** Returns the text inside each card, or null for a card that lacks its first or last line. */
function splitCards(text: string): (string | null)[] {
  return text.split(CARD_START, MAX_PART_COUNT).flatMap((section, sectionIndex) => {
    const terminatedParts = section.split(CARD_END, MAX_PART_COUNT).slice(0, -1);
    const isPreamble = sectionIndex === 0;
    if (terminatedParts.length === 0) return isPreamble ? [] : [null];
    return terminatedParts.map((part, partIndex) => (isPreamble || partIndex > 0 ? null : part));
  });
}

/**
 * Yields each card of a vCard 2.1, 3.0 or 4.0 file, or the reason why it is unreadable.
 * Throws `VcardFileError` before the first card if the whole file is refused.
 */
export function* parseVcardFile(bytes: Uint8Array): Generator<ContactFields | CardFailure> {
  // Each property can declare its own charset, so the structure is parsed with one character a byte.
  const hasByteOrderMark = getBOMEncoding(bytes) !== null;
  const text = isomorphicDecode(hasByteOrderMark ? encodeUtf8(legacyHookDecode(bytes)) : bytes);
  const cardTexts = splitCards(text.trimStart());
  if (cardTexts.length === 0) throw new VcardFileError('notVcard');
  if (cardTexts.length > MAX_CARD_COUNT) throw new VcardFileError('tooManyCards');

  for (const [index, cardText] of cardTexts.entries()) {
    try {
      if (cardText === null) throw new CardError('incomplete');
      yield mapContactFields(parseProperties(cardText, hasByteOrderMark));
    } catch (error) {
      if (!(error instanceof CardError)) throw error;
      yield { cardNumber: index + 1, reason: error.reason };
    }
  }
}
