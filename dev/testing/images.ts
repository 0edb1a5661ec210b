import sharp from 'sharp';
import type { JpegImage, Size } from '../../src/shared/imaging/types';
import { buildSheetSvg, drawRect, type Sheet } from '../samples/sheetMarkup';

/** Left, top, right and bottom, as fractions of an image. */
export type ImageArea = [number, number, number, number];

interface AreaStatistics {
  red: number;
  green: number;
  blue: number;
  /** Extremes over all channels. */
  minimum: number;
  maximum: number;
}

/** Rasterises `sheet` at one pixel for each unit, without perspective or lighting. */
export function drawFlatImage(sheet: Sheet): ReturnType<typeof sharp> {
  return sharp(Buffer.from(buildSheetSvg(sheet, 1)));
}

/** Quadrants that are red, green, blue and white, clockwise from the top left. */
export function drawQuadrants({ width, height }: Size): ReturnType<typeof sharp> {
  const elements = [
    drawRect(0, 0, width / 2, height / 2, '#f00'),
    drawRect(width / 2, 0, width / 2, height / 2, '#0f0'),
    drawRect(width / 2, height / 2, width / 2, height / 2, '#00f'),
  ];
  return drawFlatImage({ width, height, elements });
}

/** Decodes `image` independently of Skia, and returns the channel means and extremes of `area`. */
export async function measureArea(
  image: JpegImage,
  area: ImageArea = [0, 0, 1, 1],
): Promise<AreaStatistics> {
  const [left, top, right, bottom] = area.map((fraction, index) =>
    Math.round(fraction * (index % 2 === 0 ? image.width : image.height)),
  );
  const pixels = await sharp(image.bytes)
    .extract({ left, top, width: right - left, height: bottom - top })
    .raw()
    .toBuffer();
  const sums = [0, 0, 0];
  let minimum = 255;
  let maximum = 0;
  pixels.forEach((value, index) => {
    sums[index % 3] += value;
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  });
  const [red, green, blue] = sums.map(sum => (3 * sum) / pixels.length);
  return { red, green, blue, minimum, maximum };
}

/** Returns the initials of the colours of `drawQuadrants`, clockwise from the top left. */
export async function readQuadrants(image: JpegImage): Promise<string> {
  let initials = '';
  for (const [x, y] of [
    [0.2, 0.2],
    [0.7, 0.2],
    [0.7, 0.7],
    [0.2, 0.7],
  ]) {
    const { red, green, blue, minimum } = await measureArea(image, [x, y, x + 0.1, y + 0.1]);
    initials += minimum > 200 ? 'W' : 'RGB'[[red, green, blue].findIndex(value => value > 200)];
  }
  return initials;
}
