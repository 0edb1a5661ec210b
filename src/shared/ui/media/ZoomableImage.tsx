import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useImageUri } from '../../storage';
import { springs } from '../../theme';
import { useLayoutSize } from '../layout/useLayoutSize';
import { LoadErrorState } from '../states/QueryContent';
import { IDENTITY_TRANSFORM, panTransform, scaleTransform } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  /** A path in the current store. */
  path: string;
  label: string;
  /** Lets a surrounding pager stop scrolling while the image is zoomed. */
  onZoomChange?: (isZoomed: boolean) => void;
}

/** A stored image that fills its parent, with pinch, pan and double-tap zoom. */
export function ZoomableImage({ path, label, onZoomChange }: ZoomableImageProps): ReactNode {
  const { uri, isError } = useImageUri(path);
  const [view, handleLayout] = useLayoutSize();
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  function reportZoom(scale: number): void {
    setIsZoomed(scale > 1);
    onZoomChange?.(scale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, view));
    })
    .onEnd(() => scheduleOnRN(reportZoom, transform.get().scale));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, view));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const target = isZoomed
        ? IDENTITY_TRANSFORM
        : scaleTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, view);
      transform.set(withSpring({ scale: target.scale, x: target.x, y: target.y }, springs.move));
      scheduleOnRN(reportZoom, target.scale);
    });

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (isError) return <LoadErrorState />;
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View accessible role="img" aria-label={label} onLayout={handleLayout} style={styles.root}>
        <Animated.View style={[styles.content, transformStyle]}>
          {uri !== undefined && (
            <Image source={{ uri }} resizeMode="contain" style={styles.content} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
