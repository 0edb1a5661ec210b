import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type TextVariant, type ThemeColors } from '../theme';

/** 'background' is the colour of content on a selected, inverted surface. */
export type ColorName = Exclude<keyof ThemeColors, 'isDark'>;

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const variantStyles = StyleSheet.create(typography);

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  'aria-live': liveRegion,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike `View`, the native `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      {...textProps}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
