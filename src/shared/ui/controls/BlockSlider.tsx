import clamp from 'lodash-es/clamp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { sizes } from '../../theme';
import { BlockMeter } from '../BlockMeter';
import { useLayoutSize } from '../layout/useLayoutSize';

const BLOCK_COUNT = 32;

interface BlockSliderProps {
  label: string;
  /** 0..1. */
  fraction: number;
  /** What a screen reader announces as the value. */
  valueText: string;
  blockHeight?: number;
  /** Receives the position under the finger during a drag, and null when the drag ends. */
  onDrag?: (fraction: number | null) => void;
  /** Called when the finger lifts. */
  onChange: (fraction: number) => void;
}

/** It takes the touch at once, so a drag never scrolls the page. */
export function BlockSlider({
  label,
  fraction,
  valueText,
  blockHeight,
  onDrag,
  onChange,
}: BlockSliderProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const getFraction = (x: number): number => clamp(x / width, 0, 1);

  function reportDrag(newFraction: number | null): void {
    setDraggedFraction(newFraction);
    onDrag?.(newFraction);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ x }) => reportDrag(getFraction(x)))
    .onEnd(({ x }) => onChange(getFraction(x)))
    .onFinalize(() => reportDrag(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onChange(getFraction(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // iOS derives no trait from role="slider", so VoiceOver would send no actions.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onChange(clamp(fraction + direction / BLOCK_COUNT, 0, 1));
        }}
        onLayout={handleLayout}
        style={styles.root}
      >
        <BlockMeter
          fraction={draggedFraction ?? fraction}
          blockCount={BLOCK_COUNT}
          blockHeight={blockHeight}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ root: { height: sizes.touchTarget, justifyContent: 'center' } });
