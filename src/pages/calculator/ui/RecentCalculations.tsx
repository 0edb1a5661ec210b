import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Text, useFontScale, useLayoutSize } from '../../../shared/ui';
import { useSeparators } from '../../../widgets/number-entry';
import { formatExpression, formatResult } from '../model/formatExpression';
import { useHistory } from '../model/historyQueries';

const MAX_LINE_COUNT = 4;
const LINE_HEIGHT = 20;

/** Fills the space above the display with as many of the latest calculations as fit. */
export function RecentCalculations(): ReactNode {
  const separators = useSeparators();
  const { data: entries = [] } = useHistory();
  const [{ height }, handleLayout] = useLayoutSize();
  const fontScale = useFontScale();
  const fittingCount = Math.floor(Math.max(height - spacing.md, 0) / (LINE_HEIGHT * fontScale));

  return (
    <View style={styles.root} onLayout={handleLayout}>
      <View style={styles.lines}>
        {entries.slice(0, Math.min(fittingCount, MAX_LINE_COUNT)).map(({ id, tokens, result }) => (
          <View key={id} accessible style={styles.line}>
            <Text
              variant="metadata"
              color="secondaryText"
              numberOfLines={1}
              style={styles.expression}
            >
              {formatExpression(tokens, separators)}
            </Text>
            <Text
              variant="metadata"
              color="secondaryText"
              style={styles.result}
            >{` = ${formatResult(result, separators)}`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the screen's gap, which the scientific keypad needs on a small screen.
  root: { flex: 1, marginBottom: -spacing.md },
  lines: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.md,
    flexDirection: 'column-reverse',
  },
  line: { flexDirection: 'row', justifyContent: 'flex-end' },
  expression: { flexShrink: 1, lineHeight: LINE_HEIGHT },
  result: { flexShrink: 0, lineHeight: LINE_HEIGHT },
});
