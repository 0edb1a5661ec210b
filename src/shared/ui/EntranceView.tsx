import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { spacing, springs } from '../theme';

const RISE_DISTANCE = spacing.lg;

/** Springs up into position when it mounts. */
export function EntranceView({ style, ...viewProps }: ViewProps): ReactNode {
  const offset = useSharedValue(RISE_DISTANCE);
  useEffect(() => offset.set(withSpring(0, springs.move)), [offset]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...viewProps} style={[style, offsetStyle]} />;
}
