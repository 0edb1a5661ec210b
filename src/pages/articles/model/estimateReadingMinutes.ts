const WORDS_PER_MINUTE = 230;
const CHARACTERS_PER_MINUTE = 400;
// Thai, kana and Han characters: their scripts put no spaces between words.
const UNSPACED_CHARACTER = /[\u0e01-\u0e30\u3041-\u3096\u30a1-\u30ff\u3400-\u9fff]/g;

/** Returns at least 1. */
export function estimateReadingMinutes(text: string): number {
  const spacedText = text.replace(UNSPACED_CHARACTER, '');
  const characterCount = text.length - spacedText.length;
  const wordCount = spacedText.split(/\s+/).filter(Boolean).length;
  return Math.max(
    1,
    Math.round(wordCount / WORDS_PER_MINUTE + characterCount / CHARACTERS_PER_MINUTE),
  );
}
