'worklet';

import type { RgbaImage } from '../../types';
import type { Lighting } from './estimateLighting';

/** The shaders read the alpha as the choice of tone curve. */
const TEXT_ALPHA = 255;
const PICTURE_ALPHA = 128;
/** Whitens the margin of a picture, but keeps its highlights. */
const PICTURE_WHITE_POINT = 0.96;

/** Returns, for each cell, the colour that becomes white. */
export function buildWhiteMap(lighting: Lighting, keepsPaperTint: boolean): RgbaImage {
  const { paperGrid, paperMask, whitePoint } = lighting;
  const tint = lighting.paperTint ?? [1, 1, 1];
  const pixels = new Uint8ClampedArray(paperMask.length * 4);
  paperGrid.planes.forEach((plane, channel) => {
    // Without its tint, pale paper becomes white, and a dark card stays darker than its lettering.
    const paperLevel = keepsPaperTint ? tint[channel] : Math.max(...tint);
    for (let index = 0; index < plane.length; index++) {
      const isText = paperMask[index] > 0 && !keepsPaperTint;
      const white = plane[index] * (isText ? whitePoint : PICTURE_WHITE_POINT);
      pixels[index * 4 + channel] = white / paperLevel;
      pixels[index * 4 + 3] = isText ? TEXT_ALPHA : PICTURE_ALPHA;
    }
  });
  return {
    width: paperGrid.width,
    height: paperGrid.height,
    pixels: new Uint8Array(pixels.buffer),
  };
}
