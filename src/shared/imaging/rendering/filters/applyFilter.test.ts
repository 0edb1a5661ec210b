import { WHOLE_PHOTO } from '../../../../../dev/samples/camera';
import { LIGHTINGS } from '../../../../../dev/samples/lightings';
import { renderScene } from '../../../../../dev/samples/renderScene';
import { drawRect, type Sheet } from '../../../../../dev/samples/sheetMarkup';
import { CARD_FRONT } from '../../../../../dev/samples/sheets';
import { createCanvasKitImageProcessor } from '../../../../../dev/standins/canvasKitImageProcessor';
import { drawFlatImage, measureArea, type ImageArea } from '../../../../../dev/testing/images';
import type { JpegImage, PageFilter } from '../../types';

const { renderPages } = createCanvasKitImageProcessor(wasmLoaders.loadCanvasKit);
const OUTPUT = { rotation: 0, maxPixelCount: 1_000_000, jpegQuality: 95 } as const;

const SHEET: Sheet = {
  width: 100,
  height: 100,
  elements: [
    drawRect(10, 10, 6, 6, '#2747b0'),
    drawRect(10, 30, 25, 0.7, '#aaa'),
    drawRect(45, 10, 40, 30, '#808080'),
  ],
};
const STAMP_AREA: ImageArea = [0.12, 0.12, 0.14, 0.14];
const PENCIL_AREA: ImageArea = [0.15, 0.28, 0.3, 0.33];
const PICTURE_AREA: ImageArea = [0.55, 0.2, 0.75, 0.3];
const BLANK_AREA: ImageArea = [0.02, 0.5, 0.98, 0.98];

async function scanSheet(sheet: Sheet, lighting: keyof typeof LIGHTINGS, filter: PageFilter) {
  const { bytes, corners } = await renderScene({
    sheet,
    photoSize: { width: 360, height: 360 },
    pose: { tiltDegrees: 10, rotationDegrees: 2, coverage: 0.85 },
    ...LIGHTINGS[lighting],
  });
  const [page] = await renderPages(bytes, [{ ...OUTPUT, corners, filter }]);
  return page;
}

const POOR_LIGHTINGS = ['warmLamp', 'ultraviolet', 'softShadow', 'hardShadow', 'dim'] as const;

describe.each(POOR_LIGHTINGS)('color in %s', lighting => {
  let page: JpegImage;
  beforeAll(async () => {
    page = await scanSheet(SHEET, lighting, 'color');
  });

  it('turns blank paper white', async () => {
    const { red, green, blue } = await measureArea(page, BLANK_AREA);
    expect(Math.min(red, green, blue)).toBeGreaterThan(252);
  });

  it('keeps a stamp blue', async () => {
    const { red, blue } = await measureArea(page, STAMP_AREA);
    expect(blue - red).toBeGreaterThan(100);
  });

  it('keeps pencil at least as dark as it was drawn', async () => {
    expect((await measureArea(page, PENCIL_AREA)).minimum).toBeLessThan(0xaa);
  });

  it('keeps the tone inside a picture', async () => {
    expect(Math.abs((await measureArea(page, PICTURE_AREA)).green - 0x80)).toBeLessThan(20);
  });
});

it('adds no specks to a blank page', async () => {
  const page = await scanSheet({ ...SHEET, elements: [] }, 'warmLamp', 'blackAndWhite');
  expect((await measureArea(page)).minimum).toBeGreaterThan(250);
});

it('removes colour in grayscale', async () => {
  const { red, blue } = await measureArea(
    await scanSheet(SHEET, 'warmLamp', 'grayscale'),
    STAMP_AREA,
  );
  expect(blue).toBe(red);
});

it('turns pencil black in blackAndWhite', async () => {
  const page = await scanSheet(SHEET, 'warmLamp', 'blackAndWhite');
  expect((await measureArea(page, PENCIL_AREA)).minimum).toBeLessThan(30);
});

it('keeps the colour of a pale blue card', async () => {
  const page = await scanSheet(CARD_FRONT, 'daylight', 'color');
  const { red, blue } = await measureArea(page, [0.8, 0.8, 0.95, 0.95]);
  expect(blue - red).toBeGreaterThan(45);
});

it('keeps the pastel gradient of an identity card', async () => {
  const elements = [
    '<linearGradient id="g"><stop stop-color="#c4e6dc"/><stop offset="1" stop-color="#f0ccd0"/></linearGradient>',
    drawRect(0, 0, 240, 150, 'url(#g)'),
    drawRect(15, 30, 65, 90, '#754'),
  ];
  const bytes = await drawFlatImage({ width: 240, height: 150, elements }).png().toBuffer();
  const [page] = await renderPages(bytes, [{ ...OUTPUT, corners: WHOLE_PHOTO, filter: 'color' }]);
  const { red, green } = await measureArea(page, [0.9, 0, 1, 1]);
  expect(red - green).toBeGreaterThan(25);
});

it('does not erase a block of text whose lines are blurred together', async () => {
  const sheet = { width: 150, height: 200, elements: [drawRect(25, 25, 100, 150, '#e0e0e0')] };
  const bytes = await drawFlatImage(sheet).blur(6).png().toBuffer();
  const [page] = await renderPages(bytes, [{ ...OUTPUT, corners: WHOLE_PHOTO, filter: 'color' }]);
  expect((await measureArea(page, [0.4, 0.4, 0.6, 0.6])).maximum).toBeLessThan(0xe8);
});
