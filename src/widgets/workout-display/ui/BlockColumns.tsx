import range from 'lodash-es/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

interface BlockColumn {
  value: number;
  /** One or two characters under the column. */
  label: string;
  /** Up to three characters over the column. */
  valueText?: string;
  /** What a screen reader says for the column. */
  summary: string;
  isCurrent?: boolean;
}

interface BlockColumnsProps {
  columns: BlockColumn[];
  /** The maximum height of a column. */
  blockCount: number;
  /** The least that a block stands for, so that a tiny value does not fill its column. */
  minBlockValue?: number;
}

/** A bar chart of stacked blocks. Its labels keep their size, since columns cannot widen. */
export function BlockColumns({
  columns,
  blockCount,
  minBlockValue = 0,
}: BlockColumnsProps): ReactNode {
  const styles = useStyles();
  const maxValue = Math.max(minBlockValue * blockCount, ...columns.map(({ value }) => value));
  const summary = columns.map(column => column.summary).join('; ');
  return (
    <View accessible role="img" aria-label={summary} style={styles.root}>
      {columns.map(({ value, label, valueText, isCurrent }, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {value > 0 && valueText !== undefined && (
            <Text
              variant="metadata"
              color="secondaryText"
              align="center"
              allowFontScaling={false}
              style={styles.value}
            >
              {valueText}
            </Text>
          )}
          {value > 0 ? (
            range(Math.max(1, Math.round((value / maxValue) * blockCount))).map(blockIndex => (
              <View key={blockIndex} style={styles.block} />
            ))
          ) : (
            <View style={[styles.block, styles.emptyBlock]} />
          )}
          <Text
            variant="caption"
            color={isCurrent ? 'text' : 'secondaryText'}
            align="center"
            allowFontScaling={false}
          >
            {isCurrent ? `[${label}]` : label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  column: { flex: 1, gap: 2 },
  value: { marginHorizontal: -spacing.xs },
  block: { height: 8, backgroundColor: colors.text },
  emptyBlock: { backgroundColor: colors.strongFill },
}));
