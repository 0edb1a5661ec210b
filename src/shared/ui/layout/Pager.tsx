import range from 'lodash-es/range';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { springs } from '../../theme';
import { useLayoutSize } from './useLayoutSize';

const ACTIVATION_DISTANCE = 10;
// A flick counts as the distance that it would travel in this time.
const FLICK_PROJECTION_SECONDS = 0.2;

interface PagerProps {
  /** Announces the current page. Screen readers turn pages with their adjust gesture. */
  label: string;
  pageCount: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
  /** The width, on each side, in which the neighbouring pages show. */
  sideInset?: number;
  isSwipeEnabled?: boolean;
}

/** Pages side by side that fill the parent. Only the current page and its neighbours are mounted. */
export function Pager({
  label,
  pageCount,
  pageIndex,
  onPageChange,
  renderPage,
  sideInset = 0,
  isSwipeEnabled = true,
}: PagerProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const pageWidth = Math.max(1, width - 2 * sideInset);
  const previousIndex = Math.max(0, pageIndex - 1);
  const nextIndex = Math.min(pageCount - 1, pageIndex + 1);
  const position = useSharedValue(pageIndex);
  useEffect(() => position.set(withSpring(pageIndex, springs.move)), [pageIndex, position]);

  const swipe = Gesture.Pan()
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ translationX }) => position.set(pageIndex - translationX / pageWidth))
    .onEnd(({ velocityX }) => {
      const projected = position.get() - (velocityX * FLICK_PROJECTION_SECONDS) / pageWidth;
      const targetIndex = Math.min(nextIndex, Math.max(previousIndex, Math.round(projected)));
      position.set(withSpring(targetIndex, springs.move));
      if (targetIndex !== pageIndex) scheduleOnRN(onPageChange, targetIndex);
    });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: sideInset - position.get() * pageWidth }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View
        accessible
        // iOS derives no trait from role="slider", so VoiceOver would send no actions.
        accessibilityRole="adjustable"
        aria-label={label}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onPageChange(nativeEvent.actionName === 'increment' ? nextIndex : previousIndex)
        }
        onLayout={handleLayout}
        style={styles.viewport}
      >
        <Animated.View style={[styles.track, trackStyle]}>
          {range(previousIndex, nextIndex + 1).map(index => (
            <View key={index} style={[styles.page, { left: index * pageWidth, width: pageWidth }]}>
              {renderPage(index)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0 },
});
