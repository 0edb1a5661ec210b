import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { mapCorners, WHOLE_PHOTO_CORNERS } from '../../../../shared/imaging/geometry';
import type { Corners, Size } from '../../../../shared/imaging/types';
import { FIXED_COLORS, springs } from '../../../../shared/theme';
import { buildPolygonPath } from '../../model/cropGeometry';
import { AnimatedPath } from '../AnimatedPath';
import type { TrackerStore } from './useCameraCapture';

const MARK_SIZE = 12;

/** Reanimated animates flat arrays of numbers. */
function flattenCorners(corners: Corners): number[] {
  return corners.flatMap(({ x, y }) => [x, y]);
}

interface LiveOutlineProps {
  trackerStore: TrackerStore;
  size: Size;
}

/** Glides to each detected outline on the UI thread, without rendering again. */
export function LiveOutline({ trackerStore, size }: LiveOutlineProps): ReactNode {
  const coordinates = useSharedValue(flattenCorners(WHOLE_PHOTO_CORNERS));
  const opacity = useSharedValue(0);

  useEffect(
    () =>
      trackerStore.subscribe(({ pageFrame }, previous) => {
        opacity.set(withSpring(pageFrame ? 1 : 0, springs.move));
        if (!pageFrame?.corners) return;
        const target = flattenCorners(pageFrame.corners);
        coordinates.set(previous.pageFrame ? withSpring(target, springs.move) : target);
      }),
    [coordinates, opacity, trackerStore],
  );

  const points = useDerivedValue(() =>
    mapCorners(WHOLE_PHOTO_CORNERS, (_corner, index) => ({
      x: coordinates.get()[2 * index] * size.width,
      y: coordinates.get()[2 * index + 1] * size.height,
    })),
  );
  const outlineProps = useAnimatedProps(() => ({ d: buildPolygonPath(points.get()) }));
  const markProps = useAnimatedProps(() => ({
    d: points
      .get()
      .map(({ x, y }) => `M${x - MARK_SIZE / 2} ${y}h${MARK_SIZE}`)
      .join(''),
  }));
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const color = FIXED_COLORS.cameraOutline;
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Svg {...size}>
        <AnimatedPath
          animatedProps={outlineProps}
          fill={color}
          fillOpacity={0.16}
          stroke={color}
          strokeWidth={3}
        />
        <AnimatedPath animatedProps={markProps} stroke={color} strokeWidth={MARK_SIZE} />
      </Svg>
    </Animated.View>
  );
}
