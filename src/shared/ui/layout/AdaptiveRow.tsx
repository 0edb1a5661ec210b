import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { useIsLargeText } from '../useFontScale';

interface AdaptiveRowProps {
  children: ReactNode;
  trailingContent: ReactNode;
  columnGap?: number;
  /** It takes its width from its parent, so inside a row it needs `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

/** Shows `trailingContent` beside `children`, or under them at a large text size. */
export function AdaptiveRow({
  children,
  trailingContent,
  columnGap = spacing.md,
  style,
}: AdaptiveRowProps): ReactNode {
  const isHorizontal = !useIsLargeText();
  return (
    <View style={[isHorizontal && styles.row, { columnGap }, style]}>
      <View style={isHorizontal && styles.content}>{children}</View>
      {trailingContent}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});
