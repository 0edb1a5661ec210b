import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { thumbnail: 4, control: 8, tile: 12, sheet: 16, round: 999 };

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 50,
  row: 52,
  header: 56,
  floatingButton: 56,
  border: 2,
  shadowOffset: 4,
};

/** Reanimated springs. They follow the system's Reduce Motion setting by default. */
export const springs = {
  press: { duration: 90, dampingRatio: 1 },
  move: { duration: 220, dampingRatio: 0.9 },
};

/** A weight is chosen by its file: Android answers `fontWeight` with the system face. */
export const fonts = {
  pixel: 'PressStart2P-Regular',
  regular: 'JetBrainsMono-Regular',
  italic: 'JetBrainsMono-Italic',
  medium: 'JetBrainsMono-Medium',
  semiBold: 'JetBrainsMono-SemiBold',
};

function buildTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    includeFontPadding: false,
  };
}

export const typography = {
  title: buildTextStyle(fonts.pixel, 16, 24),
  heading: buildTextStyle(fonts.semiBold, 22, 28),
  subheading: buildTextStyle(fonts.semiBold, 17, 24),
  editor: buildTextStyle(fonts.regular, 16, 24),
  body: buildTextStyle(fonts.regular, 15, 22),
  rowTitle: buildTextStyle(fonts.medium, 15, 22),
  button: buildTextStyle(fonts.semiBold, 15, 22),
  small: buildTextStyle(fonts.regular, 13, 19),
  chip: buildTextStyle(fonts.medium, 13, 19),
  smallStrong: buildTextStyle(fonts.semiBold, 13, 19),
  metadata: buildTextStyle(fonts.regular, 12, 17),
  caption: buildTextStyle(fonts.medium, 12, 17),
  sectionLabel: {
    ...buildTextStyle(fonts.semiBold, 12, 17),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
