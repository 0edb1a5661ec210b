import type { PickedFile } from './filePicker';

/** Results are JPEG, PNG, WebP or GIF, reduced natively to `maxDimension` pixels on each side. */
export interface PhotoPicker {
  /** `maxCount` is at least 1. Resolves with an empty array if the user cancels. */
  pickPhotos(options: { maxCount: number; maxDimension: number }): Promise<PickedFile[]>;
  /** Opens the system camera, which needs the camera permission. Null if the user cancels. */
  takePhoto(options: { maxDimension: number }): Promise<PickedFile | null>;
}
