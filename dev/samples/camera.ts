import type { Corners, Point, Size } from '../../src/shared/imaging/types';

export const WHOLE_PHOTO: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export interface CameraPose {
  /** Angle between the optical axis and the normal of the table. */
  tiltDegrees: number;
  /** Clockwise rotation of the sheet on the table. */
  rotationDegrees: number;
  /** Fraction of the photo's width or height that the sheet would span without tilt. */
  coverage: number;
  /** In photo diagonals. The default is a 28 mm lens. */
  focalLength?: number;
}

/** Returns the corners of a sheet of `sheetSize` as a pinhole camera aimed at its centre sees them. */
export function projectSheet(sheetSize: Size, photoSize: Size, pose: CameraPose): Corners {
  const tilt = (pose.tiltDegrees * Math.PI) / 180;
  const rotation = (pose.rotationDegrees * Math.PI) / 180;
  const focalLength = (pose.focalLength ?? 0.65) * Math.hypot(photoSize.width, photoSize.height);
  const scale =
    pose.coverage *
    Math.min(photoSize.width / sheetSize.width, photoSize.height / sheetSize.height);

  function projectCorner(signX: number, signY: number): Point {
    const sheetX = (signX * sheetSize.width * scale) / 2;
    const sheetY = (signY * sheetSize.height * scale) / 2;
    const tableX = sheetX * Math.cos(rotation) - sheetY * Math.sin(rotation);
    const tableY = sheetX * Math.sin(rotation) + sheetY * Math.cos(rotation);
    const magnification = focalLength / (focalLength - tableY * Math.sin(tilt));
    return {
      x: 0.5 + (tableX * magnification) / photoSize.width,
      y: 0.5 + (tableY * Math.cos(tilt) * magnification) / photoSize.height,
    };
  }
  return [projectCorner(-1, -1), projectCorner(1, -1), projectCorner(1, 1), projectCorner(-1, 1)];
}
