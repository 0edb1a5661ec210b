import { useEffect, useImperativeHandle } from 'react';
import type { Point } from '../../src/shared/imaging/types';
import type { CameraViewProps } from '../../src/shared/services';

export interface FakeCamera {
  /** What the shutter captures. */
  photoBytes: Uint8Array;
  focusPoint: Point | null;
  /** The props of the mounted view. Call `onFrame` on them to deliver a frame. */
  props: CameraViewProps | null;
}

export function createFakeCameraView(camera: FakeCamera): (props: CameraViewProps) => null {
  return function FakeCameraView(props) {
    useImperativeHandle(props.ref, () => ({
      capturePhoto: async () => camera.photoBytes,
      async focusAtPoint(point) {
        camera.focusPoint = point;
      },
    }));
    useEffect(() => {
      camera.props = props;
      props.onReady({ hasTorch: true });
    }, [props]);
    return null;
  };
}
