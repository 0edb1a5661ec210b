const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e\uffe0-\uffe6]/g;
/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const NON_ASCII_SPACES = /[\u00a0\u2007\u2009\u202f\u3000]/g;

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Returns `text` trimmed, with its digits, signs and separators in ASCII. NFKC on the whole text
 * would change values: it turns "2²" into "22".
 */
export function normalizeNumerals(text: string): string {
  return text
    .replace(FULL_WIDTH_CHARACTERS, character => character.normalize('NFKC'))
    .replace(/[^ -~]/g, convertDigit)
    .replace(DIRECTION_MARKS, '')
    .replace(NON_ASCII_SPACES, ' ')
    .replace(/[’ʼ\u066c]/g, "'")
    .replace(/\u066b/g, '.')
    .replace(/[−\u2010-\u2013]/g, '-')
    .trim();
}
