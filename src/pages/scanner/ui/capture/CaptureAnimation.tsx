import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Size } from '../../../../shared/imaging/types';
import { FIXED_COLORS } from '../../../../shared/theme';

const DURATION_MS = 450;

/** A sheet that flies once from a viewfinder of `size` to the page stack below its right corner. */
export function CaptureAnimation({ size }: { size: Size }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [0.6, 1, 0]),
    transform: [
      { translateX: progress.get() * size.width * 0.32 },
      { translateY: progress.get() * size.height * 0.6 },
      { scale: interpolate(progress.get(), [0, 1], [0.8, 0.1]) },
    ],
  }));
  return <Animated.View style={[styles.sheet, size, animatedStyle]} />;
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', backgroundColor: FIXED_COLORS.paper, pointerEvents: 'none' },
});
