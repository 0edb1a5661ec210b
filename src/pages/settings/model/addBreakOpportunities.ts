const ZERO_WIDTH_SPACE = '\u200B';

/** Lets the URLs and package names in `text` wrap at their punctuation instead of inside a word. */
export function addBreakOpportunities(text: string): string {
  return text
    .replace(/\b(?=[./][a-z])/gi, ZERO_WIDTH_SPACE)
    .replace(/\/\/|\b-\b/g, `$&${ZERO_WIDTH_SPACE}`);
}
