export const NO_BREAK_SPACE = '\u00a0';

/** Joins `details` into one line that wraps only between them. */
export function joinDetails(details: string[]): string {
  return details.map(detail => detail.replaceAll(' ', NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `);
}
