import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../../theme';

/** The frame around the most important thing on a screen. A screen has at most one. */
export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().root, style]} />;
}

const useStyles = createStyleHook(colors => ({
  root: {
    padding: spacing.lg,
    borderWidth: sizes.border,
    borderColor: colors.text,
    borderRadius: radii.control,
    backgroundColor: colors.background,
    boxShadow: `${sizes.shadowOffset}px ${sizes.shadowOffset}px 0 ${colors.text}`,
  },
}));
