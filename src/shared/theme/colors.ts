import memoize from 'lodash-es/memoize';
import type { ThemePalette } from './themes';

export interface ThemeColors {
  isDark: boolean;
  background: string;
  text: string;
  secondaryText: string;
  /** Decoration and disabled controls. Too faint for text that must be read. */
  decoration: string;
  strongFill: string;
  fill: string;
  danger: string;
}

const CHANNEL_OFFSETS = [1, 3, 5];

/** Returns the opaque colour of `foreground` drawn over `background`. Both are `#RRGGBB`. */
export function mixColors(foreground: string, background: string, opacity: number): string {
  const channels = CHANNEL_OFFSETS.map(offset => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    const value = readChannel(foreground) * opacity + readChannel(background) * (1 - opacity);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Returns the same object for the same `palette`, so that styles can be cached by identity. */
export const getThemeColors = memoize(
  ({ background, foreground, isDark }: ThemePalette): ThemeColors => ({
    isDark,
    background,
    text: foreground,
    secondaryText: mixColors(foreground, background, 0.72),
    decoration: mixColors(foreground, background, 0.38),
    strongFill: mixColors(foreground, background, 0.14),
    fill: mixColors(foreground, background, 0.07),
    danger: isDark ? '#FF8A80' : '#B3261E',
  }),
);
