import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  usePhotoOutput,
  type CameraPhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { Point } from '../../shared/imaging/types';
import type { CameraViewProps } from '../../shared/services';
import { getErrorText } from '../nativeError';
import { useLumaOutput } from './useLumaOutput';

/** CameraX rejects a focus or torch request that a newer one, or a camera stop, supersedes. */
function isSupersededRequest(error: unknown): boolean {
  return getErrorText(error).includes('OperationCanceledException');
}

async function captureJpeg(photoOutput: CameraPhotoOutput): Promise<Uint8Array> {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  try {
    // Android returns a view of the camera's own buffer, which `dispose` frees.
    return new Uint8Array(await photo.getFileDataAsync()).slice();
  } finally {
    photo.dispose();
  }
}

async function focusCamera(camera: CameraRef | null, point: Point): Promise<void> {
  if (!camera?.controller?.device.supportsFocusMetering) return;
  try {
    await camera.focusTo(point);
  } catch (error) {
    if (!isSupersededRequest(error)) throw error;
  }
}

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onFrame,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  // Android rejects any torch mode, even 'off', unless the camera is running and has a torch.
  const [canSetTorch, setCanSetTorch] = useState(false);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const lumaOutput = useLumaOutput(onFrame);
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(ref, () => ({
    capturePhoto: () => captureJpeg(photoOutput),
    focusAtPoint: point => focusCamera(cameraRef.current, point),
  }));

  function handleStart(): void {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setCanSetTorch(hasTorch);
    onReady({ hasTorch });
  }

  function handleError(error: Error): void {
    if (!isSupersededRequest(error)) onError(error);
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[photoOutput, lumaOutput]}
      // The device orientation is undefined while the phone is held flat over a page.
      orientationSource="interface"
      resizeMode="cover"
      torchMode={isActive && canSetTorch ? torchMode : undefined}
      onStarted={handleStart}
      onStopped={() => setCanSetTorch(false)}
      onError={handleError}
    />
  );
}
