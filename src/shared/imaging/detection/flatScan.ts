'worklet';

import type { Planes } from './planes';
import { computeMedian } from './statistics';

/** Skips the dark rim that a scanner's lid leaves. */
const BORDER_INSET = 0.015;
const SAMPLES_PER_BORDER = 40;
/** Scanners and screenshots render even cream paper brighter; a camera exposes a table darker. */
const MIN_PAPER_LUMA = 215;
/** Covers paper grain and JPEG noise, but not a camera's vignetting. */
const PAPER_TOLERANCE_LEVELS = 5;
/** Leaves room for a banner or a picture that bleeds off one border. */
const MIN_PAPER_BORDER_FRACTION = 0.65;
/** A larger area brighter than the border is a page lying on a pale surface. */
const MAX_BRIGHTER_FRACTION = 0.03;
/** Reduced pencil strokes are about this much darker than the paper. */
const MIN_PRINT_CONTRAST = 20;
/** About one printed word. With less, the image is a bare surface. */
const MIN_PRINT_FRACTION = 0.0005;

function sampleBorders({ width, height, background }: Planes): number[] {
  const readLuma = (x: number, y: number): number =>
    background[Math.floor(y * height) * width + Math.floor(x * width)];
  const values: number[] = [];
  for (let index = 0; index < SAMPLES_PER_BORDER; index++) {
    const position = (index + 1) / (SAMPLES_PER_BORDER + 1);
    values.push(readLuma(position, BORDER_INSET), readLuma(position, 1 - BORDER_INSET));
    values.push(readLuma(BORDER_INSET, position), readLuma(1 - BORDER_INSET, position));
  }
  return values;
}

function isPrintedPaper({ luma }: Planes, paperLuma: number): boolean {
  const pixelCount = luma.length;
  let brighterCount = 0;
  let printCount = 0;
  for (let index = 0; index < pixelCount; index++) {
    const difference = luma[index] - paperLuma;
    if (difference > PAPER_TOLERANCE_LEVELS) brighterCount++;
    else if (difference < -MIN_PRINT_CONTRAST) printCount++;
  }
  return (
    brighterCount <= MAX_BRIGHTER_FRACTION * pixelCount &&
    printCount >= MIN_PRINT_FRACTION * pixelCount
  );
}

/** Returns whether evenly lit, printed paper extends to the image borders. */
export function isFlatScan(planes: Planes): boolean {
  const borderValues = sampleBorders(planes);
  const paperLuma = computeMedian(borderValues);
  const paperValues = borderValues.filter(
    value => Math.abs(value - paperLuma) <= PAPER_TOLERANCE_LEVELS,
  );
  return (
    paperLuma >= MIN_PAPER_LUMA &&
    paperValues.length >= MIN_PAPER_BORDER_FRACTION * borderValues.length &&
    isPrintedPaper(planes, paperLuma)
  );
}
