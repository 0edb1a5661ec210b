import type { PickedFile } from './filePicker';

interface PhotoPickerOptions {
  /** At least 1. */
  maxCount: number;
  maxDimension: number;
}

/** The bytes that the system's picker hands over, in whatever format and size they have. */
export interface OriginalPhoto extends PickedFile {
  /** Rejects with `ImageDecodeError` if the system cannot decode the photo. */
  readReducedCopy(): Promise<Uint8Array>;
}

/**
 * A reduced photo is a JPEG, PNG, WebP or GIF of at most `maxDimension` pixels on each side, which
 * the system has decoded without a full-size bitmap. A cancelled pick gives an empty array.
 */
export interface PhotoPicker {
  /** Returns reduced photos. */
  pickPhotos(options: PhotoPickerOptions): Promise<PickedFile[]>;
  pickOriginalPhotos(options: PhotoPickerOptions): Promise<OriginalPhoto[]>;
  /** Returns a reduced photo, or null if the user cancels. It needs the camera permission. */
  takePhoto(options: { maxDimension: number }): Promise<PickedFile | null>;
}
