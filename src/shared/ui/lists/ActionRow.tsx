import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

interface ActionRowProps extends ComponentProps<typeof Touchable> {
  /** An `IconButton`. It is the row's sibling, so that a screen reader reaches both. */
  action?: ReactNode;
}

/** A pressable row with a second action at its end. */
export function ActionRow({ action, style, ...touchableProps }: ActionRowProps): ReactNode {
  return (
    <View style={styles.root}>
      <Touchable {...touchableProps} style={[styles.content, style]} />
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  // Aligns the icon, and not its touch target, with the gutter.
  action: { marginRight: -spacing.md },
});
