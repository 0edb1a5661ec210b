import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './Text';

// From this scale, half of a phone's width holds about ten characters of body text.
const LARGE_TEXT_FONT_SCALE = 1.5;

/** Returns the factor by which the system's text size multiplies the size of a `Text`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns the window width that would hold as many characters at the default text size. */
export function useTextScaledWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** Returns true if the system's text size is too large for two columns of text. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}
