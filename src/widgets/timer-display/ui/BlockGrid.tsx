import clamp from 'lodash-es/clamp';
import range from 'lodash-es/range';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../../shared/theme';
import { useLayoutSize } from '../../../shared/ui';

const COLUMN_COUNT = 5;
const MIN_GRID_SIZE = 80;
const MAX_GRID_SIZE = 250;
const GAP_RATIO = 0.12;

interface BlockProps {
  index: number;
  cellSize: number;
  filledFraction: number;
}

const Block = memo(function Block({ index, cellSize, filledFraction }: BlockProps): ReactNode {
  const styles = useStyles();
  const gap = Math.round(cellSize * GAP_RATIO);
  const size = cellSize - gap;
  const left = (index % COLUMN_COUNT) * cellSize + gap / 2;
  const top = Math.floor(index / COLUMN_COUNT) * cellSize + gap / 2;
  return (
    <View style={[styles.block, { left, top, width: size, height: size }]}>
      <View style={[styles.fill, { width: size * filledFraction }]} />
    </View>
  );
});

/** A square of blocks that empties in reading order. It takes the height that its parent spares. */
export function BlockGrid({ remainingFraction }: { remainingFraction: number }): ReactNode {
  const styles = useStyles();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const cellSize = Math.floor(Math.min(width, height) / COLUMN_COUNT);
  const blockCount = COLUMN_COUNT ** 2;
  const emptyCount = (1 - remainingFraction) * blockCount;
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.root}>
      <View style={{ width: cellSize * COLUMN_COUNT }}>
        {range(blockCount).map(index => (
          <Block
            key={index}
            index={index}
            cellSize={cellSize}
            filledFraction={clamp(index + 1 - emptyCount, 0, 1)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexGrow: 1, height: MIN_GRID_SIZE, maxHeight: MAX_GRID_SIZE, alignItems: 'center' },
  block: { position: 'absolute', alignItems: 'flex-end', backgroundColor: colors.strongFill },
  fill: { flex: 1, backgroundColor: colors.text },
}));
