import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { WHOLE_PHOTO_CORNERS } from '../../../../shared/imaging/geometry';
import type { Corners, Size } from '../../../../shared/imaging/types';
import { FIXED_COLORS } from '../../../../shared/theme';
import {
  getCentroid,
  moveCorners,
  projectOntoNormal,
  scaleCorners,
} from '../../model/cropGeometry';

const TOUCH_SIZE = 48;

interface CropHandleProps {
  /** One index for a corner handle, and two for a side handle. */
  cornerIndexes: number[];
  corners: SharedValue<Corners>;
  /** The `cornerIndexes` of the handle under the finger, or empty. */
  draggedIndexes: SharedValue<number[]>;
  photoSize: Size;
}

export function CropHandle({
  cornerIndexes,
  corners,
  draggedIndexes,
  photoSize,
}: CropHandleProps): ReactNode {
  const isSide = cornerIndexes.length === 2;
  const startCorners = useSharedValue(WHOLE_PHOTO_CORNERS);

  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      startCorners.set(corners.get());
      draggedIndexes.set(cornerIndexes);
    })
    .onChange(({ translationX, translationY }) => {
      const points = scaleCorners(startCorners.get(), photoSize);
      const translation = { x: translationX, y: translationY };
      const { x, y } = isSide
        ? projectOntoNormal(translation, points[cornerIndexes[0]], points[cornerIndexes[1]])
        : translation;
      const delta = { x: x / photoSize.width, y: y / photoSize.height };
      corners.set(moveCorners(startCorners.get(), cornerIndexes, delta));
    })
    .onFinalize(() => draggedIndexes.set([]));

  const positionStyle = useAnimatedStyle(() => {
    const points = scaleCorners(corners.get(), photoSize);
    const { x, y } = getCentroid(cornerIndexes.map(index => points[index]));
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const fillStyle = useAnimatedStyle(() => {
    const isFilled = isSide || draggedIndexes.get().includes(cornerIndexes[0]);
    return { backgroundColor: isFilled ? FIXED_COLORS.cameraOutline : 'transparent' };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        testID={`crop-handle-${cornerIndexes.join('-')}`}
        style={[styles.touchTarget, positionStyle]}
      >
        <Animated.View style={[isSide ? styles.sideMark : styles.cornerMark, fillStyle]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    position: 'absolute',
    top: -TOUCH_SIZE / 2,
    left: -TOUCH_SIZE / 2,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cornerMark: { width: 24, height: 24, borderWidth: 3, borderColor: FIXED_COLORS.cameraOutline },
  sideMark: { width: 12, height: 12 },
});
