import {
  drawPage,
  PAGE_CORNERS,
  renderFixture,
} from '../../../../bench/scanner/detection/fixtures';
import { computeDistance, convertToPixels, mapCorners } from '../geometry';
import { refineCorners } from './refineCorners';

it.each([
  ['an unobstructed page', drawPage()],
  [
    'a page with a finger on one side',
    `${drawPage()}<circle cx="80" cy="420" r="22" fill="#c98"/>`,
  ],
])('moves rough corners to within 1.5 px on %s', async (_, content) => {
  const { refinementImage: image } = await renderFixture('#654', content);
  const roughCorners = mapCorners(PAGE_CORNERS, ({ x, y }) => ({ x: x + 0.006, y: y - 0.005 }));
  const expected = convertToPixels(PAGE_CORNERS, image);
  const actual = convertToPixels(refineCorners(image, roughCorners), image);
  const errors = actual.map((corner, index) => computeDistance(corner, expected[index]));
  expect(Math.max(...errors)).toBeLessThan(1.5);
});
