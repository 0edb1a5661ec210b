import { parseDecimalInput } from '../../../shared/lib';
import type { Coordinates } from '../../../shared/services';

export type Axis = keyof Coordinates;

const RULES_BY_AXIS = {
  latitude: { maxDegrees: 90, positiveLetter: 'N', negativeLetter: 'S' },
  longitude: { maxDegrees: 180, positiveLetter: 'E', negativeLetter: 'W' },
};

const HEMISPHERE_LETTER = /^[NSEW]|[NSEW]$/;

/**
 * Reads decimal degrees with either a sign or a hemisphere letter. Returns null if `text` is
 * anything else, or is out of range for `axis`.
 */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const { maxDegrees, positiveLetter, negativeLetter } = RULES_BY_AXIS[axis];
  const normalizedText = text.replace(/[°º]/, ' ').trim().toUpperCase();
  const degrees = parseDecimalInput(normalizedText.replace(HEMISPHERE_LETTER, ''));
  if (degrees === null || Math.abs(degrees) > maxDegrees) return null;

  const letter = HEMISPHERE_LETTER.exec(normalizedText)?.[0];
  if (letter === undefined) return degrees;
  if (letter === negativeLetter) return -Math.abs(degrees);
  return letter === positiveLetter && degrees >= 0 ? degrees : null;
}

/** Replaces a translated hemisphere label at the end of `text` with its key: N, S, E or W. */
export function normalizeHemisphere(text: string, labelsByLetter: Record<string, string>): string {
  const upperText = text.trim().toUpperCase();
  for (const [letter, label] of Object.entries(labelsByLetter)) {
    if (upperText.endsWith(label.toUpperCase())) return upperText.slice(0, -label.length) + letter;
  }
  return text;
}
