import { useMemo } from 'react';
import { useSetting } from '../../../shared/storage';
import { FIXED_COLORS, fonts, useColors } from '../../../shared/theme';
import { useFontScale } from '../../../shared/ui';
import { textSizeSetting, typefaceSetting } from './readerSettings';

// Android's web view cannot see the app's fonts, and uses the generic family.
const FONT_FAMILIES = {
  serif: 'ui-serif, Georgia, serif',
  mono: `'${fonts.regular}', 'JetBrains Mono', ui-monospace, monospace`,
};

/** Returns the values of the CSS variables that `READER_CSS` uses. */
export function useStyleVariables(): Record<string, string> {
  const colors = useColors();
  const [textSize] = useSetting(textSizeSetting);
  const [typeface] = useSetting(typefaceSetting);
  const fontScale = useFontScale();

  return useMemo(
    () => ({
      '--text-size': `${textSize * fontScale}px`,
      // A control grows with its text, but never shrinks below the touch target.
      '--control-scale': String(Math.max(1, fontScale)),
      '--text-family': FONT_FAMILIES[typeface],
      '--mono-family': FONT_FAMILIES.mono,
      '--background': colors.background,
      '--text': colors.text,
      '--secondary-text': colors.secondaryText,
      '--decoration': colors.decoration,
      '--fill': colors.fill,
      '--strong-fill': colors.strongFill,
      // Black line art on a transparent ground would vanish in a dark theme.
      '--image-background': colors.isDark ? FIXED_COLORS.paper : 'transparent',
    }),
    [colors, fontScale, textSize, typeface],
  );
}
