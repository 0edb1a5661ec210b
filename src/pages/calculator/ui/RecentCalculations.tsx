import isEqual from 'lodash-es/isEqual';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Text, useFontScale, useLayoutSize } from '../../../shared/ui';
import { useSeparators } from '../../../widgets/number-entry';
import { formatExpression, formatResult } from '../model/formatExpression';
import { useHistory } from '../model/historyQueries';
import type { Calculator } from './useCalculator';

const MAX_ENTRY_COUNT = 4;
const LINE_HEIGHT = 20;
// Earlier calculations stay smaller than the one being typed.
const MAX_ENTRY_FONT_SCALE = 1.5;

function EntryText(props: TextProps): ReactNode {
  return (
    <Text
      {...props}
      variant="metadata"
      color="secondaryText"
      align="right"
      maxFontSizeMultiplier={MAX_ENTRY_FONT_SCALE}
      style={styles.text}
    />
  );
}

/** Fills the space above the display with as many of the earlier calculations as fit. */
export function RecentCalculations({ calculator }: { calculator: Calculator }): ReactNode {
  const separators = useSeparators();
  const { data: history = [] } = useHistory();
  const [{ height }, handleLayout] = useLayoutSize();
  const lineHeight = LINE_HEIGHT * Math.min(useFontScale(), MAX_ENTRY_FONT_SCALE);
  const lineCount = Math.floor(Math.max(height - spacing.md, 0) / lineHeight);
  const isLatestDisplayed =
    calculator.isSubmitted && isEqual(history.at(0)?.tokens, calculator.tokens);
  const entries = history
    .slice(isLatestDisplayed ? 1 : 0)
    .slice(0, Math.min(lineCount, MAX_ENTRY_COUNT));

  return (
    <View style={styles.root} onLayout={handleLayout}>
      <View style={[styles.entries, { top: height - spacing.md - lineCount * lineHeight }]}>
        {entries.map(({ id, tokens, result }) => (
          <View key={id} accessible style={styles.entry}>
            <EntryText numberOfLines={Math.max(1, lineCount - 1)}>
              {formatExpression(tokens, separators)}
            </EntryText>
            <EntryText>{`= ${formatResult(result, separators)}`}</EntryText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the screen's gap, which the scientific keypad needs on a small screen.
  root: { flex: 1, marginBottom: -spacing.md },
  // An entry that does not fit whole wraps into a second column, which is out of view.
  entries: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.md,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    width: '100%',
  },
  text: { maxWidth: '100%', lineHeight: LINE_HEIGHT },
});
