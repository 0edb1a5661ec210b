import deburr from 'lodash-es/deburr';
import { buildSortKey } from '../../../shared/lib';

const NON_LETTER_GROUP = '#';

/** `deburr` also maps letters that have no decomposition, such as Ł and Ø. */
function buildNameKey(name: string): string {
  return deburr(buildSortKey(name));
}

/** Returns the heading under which the list shows `name`. */
export function getGroupLetter(name: string): string {
  return /^\p{L}/u.exec(buildNameKey(name))?.[0].toUpperCase() ?? NON_LETTER_GROUP;
}

/** Returns a key that sorts alphabetically, with names that start with a non-letter last. */
export function buildContactSortKey(name: string): string {
  const groupRank = getGroupLetter(name) === NON_LETTER_GROUP ? 1 : 0;
  return `${groupRank}${buildNameKey(name)}`;
}
