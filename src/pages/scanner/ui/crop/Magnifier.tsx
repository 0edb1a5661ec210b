import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { mapCorners } from '../../../../shared/imaging/geometry';
import type { Corners } from '../../../../shared/imaging/types';
import { FIXED_COLORS, radii, spacing } from '../../../../shared/theme';
import { useLayoutSize } from '../../../../shared/ui';
import { buildPolygonPath, getCentroid } from '../../model/cropGeometry';
import { AnimatedPath } from '../AnimatedPath';
import { RotatedPhoto, type RotatedPhotoProps } from './RotatedPhoto';

const SIZE = 108;
const CENTER = SIZE / 2;
const ZOOM = 3;
const CROSSHAIR_PATH = `M${CENTER - 12} ${CENTER}h24M${CENTER} ${CENTER - 12}v24`;

interface MagnifierProps {
  photo: RotatedPhotoProps;
  corners: SharedValue<Corners>;
  draggedIndexes: SharedValue<number[]>;
}

/** Enlarges the photo under the dragged handle, in the top corner away from the finger. */
export function Magnifier({ photo, corners, draggedIndexes }: MagnifierProps): ReactNode {
  const [bounds, handleLayout] = useLayoutSize();
  const zoomedSize = { width: photo.size.width * ZOOM, height: photo.size.height * ZOOM };

  const focalPoint = useDerivedValue(() => {
    const points = draggedIndexes.get().map(index => corners.get()[index]);
    return points.length > 0 ? getCentroid(points) : { x: 0, y: 0 };
  });
  const frameStyle = useAnimatedStyle(() => ({
    opacity: draggedIndexes.get().length > 0 ? 1 : 0,
    transform: [{ translateX: focalPoint.get().x < 0.5 ? bounds.width - SIZE : 0 }],
  }));
  const photoStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: CENTER - focalPoint.get().x * zoomedSize.width },
      { translateY: CENTER - focalPoint.get().y * zoomedSize.height },
    ],
  }));
  const outlineProps = useAnimatedProps(() => {
    const points = mapCorners(corners.get(), ({ x, y }) => ({
      x: CENTER + (x - focalPoint.get().x) * zoomedSize.width,
      y: CENTER + (y - focalPoint.get().y) * zoomedSize.height,
    }));
    return { d: buildPolygonPath(points) + CROSSHAIR_PATH };
  });

  return (
    <View onLayout={handleLayout} style={styles.bounds}>
      <Animated.View testID="crop-magnifier" style={[styles.frame, frameStyle]}>
        <Animated.View style={[zoomedSize, photoStyle]}>
          <RotatedPhoto {...photo} size={zoomedSize} />
        </Animated.View>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <AnimatedPath
            animatedProps={outlineProps}
            fill="none"
            stroke={FIXED_COLORS.cameraOutline}
            strokeWidth={2}
          />
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.border]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'none',
  },
  frame: {
    width: SIZE,
    height: SIZE,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: FIXED_COLORS.ink,
  },
  border: { borderWidth: 3, borderColor: FIXED_COLORS.paper, borderRadius: radii.control },
});
