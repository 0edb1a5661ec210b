import { computeIou } from '../../../../bench/scanner/detection/accuracy';
import {
  drawPage,
  drawPrint,
  PAGE_CORNERS,
  renderFixture,
} from '../../../../bench/scanner/detection/fixtures';
import type { Corners } from '../types';
import { getRectangleCorners, mapCorners } from '../geometry';
import { detectPhotoCorners } from './index';

const IMAGE_CORNERS = getRectangleCorners({ width: 1, height: 1 });
const PRINTED_PAGE = drawPage() + drawPrint();

async function detectCorners(surfaceColor: string, content: string): Promise<Corners | null> {
  const { detectionImage, refinementImage } = await renderFixture(surfaceColor, content);
  return detectPhotoCorners(detectionImage, refinementImage);
}

it.each([
  ['a printed page', '#654', PRINTED_PAGE],
  [
    'a page whose sides line up with wood grain',
    '#654',
    `<path d="M114,0H378L413,640H57Z" fill="#6c5b49"/>${PRINTED_PAGE}`,
  ],
  ['a blank page', '#654', drawPage()],
  ['a page that is darker than the table', '#ccc', drawPage('#79b') + drawPrint()],
  ['a page that differs from the table only in hue', '#d2c6bc', drawPage('#c2c8da') + drawPrint()],
  ['a white page on an evenly lit pale table', '#e0e0e0', drawPage('#fff') + drawPrint()],
  [
    'a page under a cable',
    '#654',
    `${PRINTED_PAGE}<path d="M0,250L480,330" stroke="#111" stroke-width="9"/>`,
  ],
  [
    'a page with a covered corner',
    '#654',
    `${PRINTED_PAGE}<circle cx="408" cy="544" r="30" fill="#c98"/>`,
  ],
  [
    'a page with a dark banner',
    '#654',
    `${PRINTED_PAGE}<path d="M110,250H370" stroke="#134" stroke-width="30"/>`,
  ],
])('finds %s', async (_, surfaceColor, content) => {
  const corners = await detectCorners(surfaceColor, content);
  expect(corners && computeIou(PAGE_CORNERS, corners)).toBeGreaterThan(0.98);
});

it('uses the image border for a side that is out of view', async () => {
  const expected = mapCorners(PAGE_CORNERS, ({ x, y }) => ({ x, y: y > 0.5 ? 1.2 : y }));
  const corners = await detectCorners('#654', drawPage('#eee', expected) + drawPrint());
  expect(corners && computeIou(expected, corners)).toBeGreaterThan(0.98);
});

it.each([
  ['text', '#fff', drawPrint()],
  ['cream paper', '#f3ecd8', drawPrint()],
  [
    'a frame',
    '#fff',
    `${drawPrint()}<path d="M60,80H420V560H60Z" fill="none" stroke="#000" stroke-width="6"/>`,
  ],
  ['a large picture', '#fff', '<path d="M40,60H440V500H40Z" fill="#579"/>'],
  ['a full-width banner', '#fff', `${drawPrint()}<path d="M0,0H480V70H0Z" fill="#235"/>`],
])('keeps the full extent of a flat scan with %s', async (_, paperColor, content) => {
  expect(await detectCorners(paperColor, content)).toEqual(IMAGE_CORNERS);
});

it.each([
  ['a white surface', '#fff', ''],
  ['a black image', '#000', ''],
  ['the edge of a table', '#ba9', '<path d="M0,0H480V150L0,110Z" fill="#333"/>'],
  ['planks', '#975', '<path d="M90,0V640M240,0V640M390,0V640" stroke="#753" stroke-width="6"/>'],
])('returns null for %s', async (_, surfaceColor, content) => {
  expect(await detectCorners(surfaceColor, content)).toBeNull();
});

it.each([
  [1, 1],
  [256, 1],
  [2, 256],
])('returns null for a grey image of %i x %i pixels', (width, height) => {
  const image = { width, height, pixels: new Uint8Array(width * height * 4).fill(128) };
  expect(detectPhotoCorners(image, image)).toBeNull();
});
