import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { useIsLargeText } from '../useFontScale';

interface FieldRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fields of equal width side by side. They stack at a large text size. */
export function FieldRow({ children, style }: FieldRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, style, isLargeText && styles.column]}>
      {Children.map(children, field => (
        <View style={!isLargeText && styles.cell}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flexDirection: 'column', alignItems: 'stretch' },
  cell: { flex: 1 },
});
