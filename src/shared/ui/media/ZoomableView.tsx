import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { springs } from '../../theme';
import { useLayoutSize } from '../layout/useLayoutSize';
import { IDENTITY_TRANSFORM, panTransform, scaleTransform } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  /** Changing it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Fills its parent, and gives `children` pinch, pan and double-tap zoom. An ancestor must clip it. */
export function ZoomableView({ isZoomed, onZoomChange, children }: ZoomableViewProps): ReactNode {
  const [view, handleLayout] = useLayoutSize();
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  useEffect(() => {
    if (!isZoomed) transform.set(withSpring({ ...IDENTITY_TRANSFORM }, springs.move));
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, view));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, view));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;
      const target = scaleTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, view);
      transform.set(withSpring({ ...target }, springs.move));
    });

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View onLayout={handleLayout} style={styles.fill}>
        <Animated.View style={[styles.fill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
