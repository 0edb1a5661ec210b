import type { Ref } from 'react';
import type { LumaImage, Point } from '../imaging/types';

export interface CameraHandle {
  /** Resolves with a full-size JPEG. Its rotation may be in EXIF. No file is written. */
  capturePhoto(): Promise<Uint8Array>;
  /** `point` is in view coordinates. */
  focusAtPoint(point: Point): Promise<void>;
}

/** The back camera. It covers its parent, and its preview, frames and photos are 3:4 portrait. */
export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Receives frames of about 480 × 640. Frames are dropped until the returned promise settles. */
  onFrame: (frame: LumaImage) => Promise<void>;
  onReady: (capabilities: { hasTorch: boolean }) => void;
  onError: (error: Error) => void;
}
