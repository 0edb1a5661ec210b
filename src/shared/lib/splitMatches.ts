import memoize from 'lodash-es/memoize';
import { normalizeSearchText, splitSearchTerms } from './searchText';

// One or two letters occur inside most words, so they are marked only at the start of one.
const SHORT_PREFIX = /^\p{Ll}{1,2}$/u;
const CASED_LETTER = /\p{Ll}/u;

// On a phone each normalisation is a call into the platform, and a list has thousands of characters.
const normalizeCharacter = memoize((character: string) => normalizeSearchText(character));

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns, for each UTF-16 unit of `normalizedText`, whether it is part of one of `terms`. */
function markMatches(normalizedText: string, terms: string[]): boolean[] {
  const marks = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    while (index !== -1) {
      const isInsideWord = CASED_LETTER.test(normalizedText.charAt(index - 1));
      if (!isInsideWord || !SHORT_PREFIX.test(term)) marks.fill(true, index, index + term.length);
      index = normalizedText.indexOf(term, index + term.length);
    }
  }
  return marks;
}

/** Splits `text` around the words of `searchText`, ignoring case and accents. */
export function splitMatches(text: string, searchText: string): TextSegment[] {
  // Normalising can change a character's length, so each one is normalised by itself.
  const characters = Array.from(text.normalize('NFC'));
  const normalizedCharacters = characters.map(normalizeCharacter);
  const marks = markMatches(normalizedCharacters.join(''), splitSearchTerms(searchText));

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const [index, character] of characters.entries()) {
    const isMatch = marks[offset] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    offset += normalizedCharacters[index].length;
  }
  return segments;
}
