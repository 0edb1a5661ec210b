import { drawQuadrants } from '../../../../../dev/testing/images';
import { readStoredSize } from './imageFormats';

const SIZE = { width: 300, height: 20 };

it.each([
  ['baseline JPEG', drawQuadrants(SIZE).jpeg()],
  ['progressive JPEG', drawQuadrants(SIZE).jpeg({ progressive: true })],
  ['PNG', drawQuadrants(SIZE).png()],
  ['lossy WebP', drawQuadrants(SIZE).webp()],
  ['lossless WebP', drawQuadrants(SIZE).webp({ lossless: true })],
  ['extended WebP', drawQuadrants(SIZE).withMetadata().webp()],
  ['GIF', drawQuadrants(SIZE).gif()],
])('reads the size of a %s', async (_, image) => {
  expect(readStoredSize(await image.toBuffer())).toEqual(SIZE);
});
