import { WHOLE_PHOTO } from '../../../../dev/samples/camera';
import { LIGHTINGS } from '../../../../dev/samples/lightings';
import { renderScene } from '../../../../dev/samples/renderScene';
import { A4, drawRect } from '../../../../dev/samples/sheetMarkup';
import { createCanvasKitImageProcessor } from '../../../../dev/standins/canvasKitImageProcessor';
import {
  drawFlatImage,
  drawQuadrants,
  measureArea,
  readQuadrants,
} from '../../../../dev/testing/images';
import type { PageRenderRequest } from '../types';

const { renderPages } = createCanvasKitImageProcessor(wasmLoaders.loadCanvasKit);
const SIZE = { width: 120, height: 80 };
const REQUEST: PageRenderRequest = {
  corners: WHOLE_PHOTO,
  rotation: 0,
  filter: 'original',
  maxPixelCount: 1_000_000,
  jpegQuality: 90,
};

it.each([
  [0, 'RGBW', 120],
  [90, 'WRGB', 80],
  [180, 'BWRG', 120],
  [270, 'GBWR', 80],
] as const)('rotates clockwise by %i°', async (rotation, expectedQuadrants, expectedWidth) => {
  const bytes = await drawQuadrants(SIZE).png().toBuffer();
  const [page] = await renderPages(bytes, [{ ...REQUEST, rotation }]);
  expect([await readQuadrants(page), page.width]).toEqual([expectedQuadrants, expectedWidth]);
});

it('returns the images in the order of the requests', async () => {
  const pages = await renderPages(await drawQuadrants(SIZE).png().toBuffer(), [
    { ...REQUEST, maxPixelCount: 2400 },
    { ...REQUEST, rotation: 90 },
    { ...REQUEST, filter: 'grayscale' },
  ]);
  expect(pages.map(page => page.width)).toEqual([60, 80, 120]);
});

it('keeps the outermost pixels of the whole photo', async () => {
  const sheet = { ...SIZE, elements: [drawRect(0, 0, 1, SIZE.height, '#000')] };
  const [page] = await renderPages(await drawFlatImage(sheet).png().toBuffer(), [REQUEST]);
  expect((await measureArea(page, [0, 0, 1 / SIZE.width, 1])).maximum).toBeLessThan(15);
});

it('leaves no table along the edges of a sheet at a steep angle', async () => {
  const { bytes, corners } = await renderScene({
    sheet: { ...A4, elements: [] },
    photoSize: { width: 450, height: 600 },
    pose: { tiltDegrees: 45, rotationDegrees: 8, coverage: 0.65 },
    ...LIGHTINGS.daylight,
  });
  const [page] = await renderPages(bytes, [{ ...REQUEST, corners }]);
  expect((await measureArea(page)).minimum).toBeGreaterThan(170);
});

it.each([
  { width: 1, height: 1 },
  { width: 3, height: 400 },
])('filters an image of $width × $height pixels', async size => {
  const bytes = await drawFlatImage({ ...size, elements: [] })
    .png()
    .toBuffer();
  expect(await renderPages(bytes, [{ ...REQUEST, filter: 'color' }])).toMatchObject([size]);
});
