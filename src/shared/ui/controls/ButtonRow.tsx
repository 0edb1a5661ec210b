import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

// Large enough that the other buttons keep their own width, yet fill a line when they wrap.
const MAIN_BUTTON_GROWTH = 100;

interface ButtonRowProps {
  children: ReactNode;
  /** By default the last button is the main one, and takes the spare width. */
  isEvenlySized?: boolean;
}

/** Buttons side by side. They stack when their labels do not fit on one line. */
export function ButtonRow({ children, isEvenlySized = false }: ButtonRowProps): ReactNode {
  const buttons = Children.toArray(children);
  const mainIndex = isEvenlySized ? -1 : buttons.length - 1;
  return (
    <View style={styles.root}>
      {buttons.map((button, index) => (
        <View key={index} style={[styles.cell, index === mainIndex && styles.mainCell]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  cell: { flexGrow: 1, maxWidth: '100%' },
  mainCell: { flexGrow: MAIN_BUTTON_GROWTH },
});
