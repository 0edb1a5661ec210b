import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Point } from '../../../../shared/imaging/types';
import { FIXED_COLORS, sizes, spacing } from '../../../../shared/theme';
import { useLayoutSize } from '../../../../shared/ui';
import { fitSize } from '../../model/cropGeometry';
import { CaptureAnimation } from './CaptureAnimation';
import { LiveOutline } from './LiveOutline';
import type { CameraCapture } from './useCameraCapture';

const CAMERA_PROPORTIONS = { width: 3, height: 4 };
const FOCUS_MARK_SIZE = 56;

interface ViewfinderProps {
  capture: CameraCapture;
  camera: ReactNode;
  /** Labels at the bottom of the picture. */
  children: ReactNode;
}

/** The camera's whole picture, so that the photo holds exactly what the user saw. */
export function Viewfinder({ capture, camera, children }: ViewfinderProps): ReactNode {
  const [bounds, handleLayout] = useLayoutSize();
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);
  const size = fitSize(CAMERA_PROPORTIONS, bounds);

  async function focusAtTouch({ nativeEvent }: GestureResponderEvent): Promise<void> {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    setFocusPoint(point);
    // A later tap cancels this request, which then rejects. Continuous focus resumes either way.
    await Promise.allSettled([capture.cameraRef.current?.focusAtPoint(point)]);
    setFocusPoint(currentPoint => (currentPoint === point ? null : currentPoint));
  }

  return (
    <View onLayout={handleLayout} style={styles.root}>
      <View style={size}>
        {camera}
        <LiveOutline trackerStore={capture.trackerStore} size={size} />
        {focusPoint && (
          <View style={[styles.focusMark, { left: focusPoint.x, top: focusPoint.y }]} />
        )}
        <Pressable
          testID="viewfinder"
          accessible={false}
          onPressIn={focusAtTouch}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.labels}>{children}</View>
        {capture.photoCount > 0 && <CaptureAnimation key={capture.photoCount} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  focusMark: {
    position: 'absolute',
    width: FOCUS_MARK_SIZE,
    height: FOCUS_MARK_SIZE,
    margin: -FOCUS_MARK_SIZE / 2,
    borderWidth: sizes.border,
    borderColor: FIXED_COLORS.cameraOutline,
  },
  labels: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.lg,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
});
