import { useCallback, useEffect, useRef, useState } from 'react';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { LumaImage } from '../../shared/imaging/types';
import type { CameraViewProps } from '../../shared/services';
import { packLumaPlane } from './packLumaPlane';

function copyLuma(frame: Frame): LumaImage {
  'worklet';
  const [plane] = frame.getPlanes();
  return packLumaPlane({
    bytes: new Uint8Array(plane.getPixelBuffer()),
    bytesPerRow: plane.bytesPerRow,
    // On Android the plane's own dimensions include the row padding.
    width: frame.width,
    height: frame.height,
  });
}

/** Returns a camera output that passes upright greyscale frames to `onFrame`, one at a time. */
export function useLumaOutput(onFrame: CameraViewProps['onFrame']): CameraFrameOutput {
  const [isFrameInFlight] = useState(() => createSynchronizable(false));
  // The ref keeps the worklet constant, so a render does not resend it to the camera thread.
  const onFrameRef = useRef(onFrame);
  useEffect(() => {
    onFrameRef.current = onFrame;
  }, [onFrame]);

  const deliverImage = useCallback(
    async (image: LumaImage) => {
      try {
        await onFrameRef.current(image);
      } finally {
        isFrameInFlight.setBlocking(false);
      }
    },
    [isFrameInFlight],
  );

  const processFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (isFrameInFlight.getBlocking()) return;
        const image = copyLuma(frame);
        isFrameInFlight.setBlocking(true);
        scheduleOnRN(deliverImage, image);
      } finally {
        frame.dispose();
      }
    },
    [deliverImage, isFrameInFlight],
  );

  return useFrameOutput({
    // The default format is a GPU-only buffer on Android.
    pixelFormat: 'yuv',
    targetResolution: CommonResolutions.VGA_4_3,
    enablePhysicalBufferRotation: true,
    onFrame: processFrame,
    // Drops are expected. Without a handler, each one logs a warning.
    onFrameDropped: () => undefined,
  });
}
