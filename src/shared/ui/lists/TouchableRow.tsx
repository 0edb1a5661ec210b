import type { ComponentProps, ReactNode } from 'react';
import { createStyleHook, sizes, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

type TouchableRowProps = Omit<ComponentProps<typeof Touchable>, 'pressedStyle'>;

/** A row inside a container that has the gutter. Its pressed fill extends over that gutter. */
export function TouchableRow({ style, ...touchableProps }: TouchableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.root, style]} pressedStyle={styles.pressed} />
  );
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    columnGap: spacing.md,
    minHeight: sizes.row,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.fill },
}));
