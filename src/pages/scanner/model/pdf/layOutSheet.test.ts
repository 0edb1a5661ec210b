import type { Size } from '../../../../shared/imaging/types';
import { layOutSheet } from './layOutSheet';
import { PAGE_SIZES, POINTS_PER_MM, type PdfOptions } from './pdfOptions';

const OPTIONS: PdfOptions = { pageSize: 'a4', quality: 'standard', layout: 'document' };
const CARD_OPTIONS: PdfOptions = { ...OPTIONS, layout: 'idCard' };
const LANDSCAPE = { width: 1600, height: 1000 };
const PORTRAIT = { width: 1000, height: 1600 };
const LONG_RECEIPT = { width: 500, height: 6000 };

function toMillimeters({ width, height }: Size) {
  return [width, height].map(length => Math.round((10 * length) / POINTS_PER_MM) / 10);
}

describe.each(PAGE_SIZES)('page size %s', pageSize => {
  it.each([PORTRAIT, LANDSCAPE, LONG_RECEIPT])('holds the whole image %j undistorted', image => {
    const { sheetSize, frames } = layOutSheet([image], { ...OPTIONS, pageSize });
    const [{ x, y, width, height }] = frames;
    const margins = [x, y, sheetSize.width - x - width, sheetSize.height - y - height];
    expect(Math.min(...margins)).toBeCloseTo(0);
    expect(width / height).toBeCloseTo(image.width / image.height);
  });
});

it('turns the sheet for a landscape page', () => {
  expect(toMillimeters(layOutSheet([LANDSCAPE], OPTIONS).sheetSize)).toEqual([297, 210]);
});

it('lengthens the sheet for a long receipt', () => {
  expect(toMillimeters(layOutSheet([LONG_RECEIPT], OPTIONS).sheetSize)).toEqual([210, 684]);
});

it.each([
  [LANDSCAPE, [85.6, 54]],
  [PORTRAIT, [54, 85.6]],
  [{ width: 900, height: 900 }, [54, 54]],
])('prints the card %j at %j mm', (image, expectedSize) => {
  expect(toMillimeters(layOutSheet([image], CARD_OPTIONS).frames[0])).toEqual(expectedSize);
});

it('puts the front of a card above its back', () => {
  const [front, back] = layOutSheet([LANDSCAPE, LANDSCAPE], CARD_OPTIONS).frames;
  expect(front.y).toBeGreaterThan(back.y + back.height);
});
