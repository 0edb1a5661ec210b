import { drawRect } from '../../../../dev/samples/sheetMarkup';
import { createCanvasKitImageProcessor } from '../../../../dev/standins/canvasKitImageProcessor';
import {
  drawFlatImage,
  drawQuadrants,
  measureArea,
  readQuadrants,
} from '../../../../dev/testing/images';
import { ImageDecodeError } from '../../services/imageProcessor';

const { resizeImage } = createCanvasKitImageProcessor(wasmLoaders.loadCanvasKit);
const SIZE = { width: 120, height: 80 };
const OPTIONS = { maxPixelCount: 1_000_000, jpegQuality: 90 };

function drawStripes() {
  const elements = Array.from({ length: 200 }, (_, index) =>
    drawRect(index * 3, 0, 1, 600, '#000'),
  );
  return drawFlatImage({ width: 600, height: 600, elements }).png().toBuffer();
}

it.each([
  [1, 'RGBW', 120],
  [2, 'GRWB', 120],
  [3, 'BWRG', 120],
  [4, 'WBGR', 120],
  [5, 'RWBG', 80],
  [6, 'WRGB', 80],
  [7, 'BGRW', 80],
  [8, 'GBWR', 80],
])('applies EXIF orientation %i', async (orientation, expectedQuadrants, expectedWidth) => {
  const bytes = await drawQuadrants(SIZE).withMetadata({ orientation }).jpeg().toBuffer();
  const image = await resizeImage(bytes, OPTIONS);
  expect([await readQuadrants(image), image.width]).toEqual([expectedQuadrants, expectedWidth]);
});

describe.each(['jpeg', 'png', 'webp', 'gif'] as const)('a %s file', format => {
  it('is decoded', async () => {
    const bytes = await drawQuadrants(SIZE).toFormat(format).toBuffer();
    expect(await readQuadrants(await resizeImage(bytes, OPTIONS))).toBe('RGBW');
  });

  it('is refused when truncated', async () => {
    const bytes = await drawQuadrants(SIZE).toFormat(format).toBuffer();
    await expect(resizeImage(bytes.subarray(0, -20), OPTIONS)).rejects.toThrow(ImageDecodeError);
  });
});

it.each([
  ['an empty file', []],
  ['text', [...Buffer.from('not an image')]],
  ['JPEG markers without an image', [0xff, 0xd8, 0xff, 0xda, 0, 2, 0xff, 0xd9]],
])('refuses %s', async (_, bytes) => {
  await expect(resizeImage(Uint8Array.from(bytes), OPTIONS)).rejects.toThrow(ImageDecodeError);
});

it('accepts data after the end of a JPEG', async () => {
  const bytes = Buffer.concat([await drawQuadrants(SIZE).jpeg().toBuffer(), Buffer.from('video')]);
  expect(await resizeImage(bytes, OPTIONS)).toMatchObject(SIZE);
});

it('refuses a header that declares 400 megapixels', async () => {
  const bytes = await drawQuadrants(SIZE).jpeg().toBuffer();
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(20_000, frameHeaderOffset + 5);
  bytes.writeUInt16BE(20_000, frameHeaderOffset + 7);
  await expect(resizeImage(bytes, OPTIONS)).rejects.toThrow('pixelCount 400000000 exceeds');
});

it('puts a transparent PNG on white', async () => {
  const bytes = await drawQuadrants(SIZE).extend({ top: 80, background: '#0000' }).png().toBuffer();
  const { minimum } = await measureArea(await resizeImage(bytes, OPTIONS), [0, 0, 1, 0.3]);
  expect(minimum).toBe(255);
});

it('reduces an image to maxPixelCount', async () => {
  const bytes = await drawQuadrants(SIZE).jpeg().toBuffer();
  const image = await resizeImage(bytes, { ...OPTIONS, maxPixelCount: 2400 });
  expect(image).toMatchObject({ width: 60, height: 40 });
});

it('reduces fine stripes to an even grey', async () => {
  const image = await resizeImage(await drawStripes(), { ...OPTIONS, maxPixelCount: 35 * 35 });
  const { minimum, maximum } = await measureArea(image);
  expect(maximum - minimum).toBeLessThan(20);
});

it('lowers the quality to meet targetByteCount', async () => {
  const bytes = await drawStripes();
  const targetByteCount = 0.8 * (await resizeImage(bytes, OPTIONS)).bytes.length;
  const image = await resizeImage(bytes, { ...OPTIONS, targetByteCount });
  expect(image.bytes.length).toBeLessThanOrEqual(targetByteCount);
});

it('returns an image when targetByteCount is unreachable', async () => {
  const bytes = await drawQuadrants(SIZE).png().toBuffer();
  const image = await resizeImage(bytes, { ...OPTIONS, targetByteCount: 1 });
  expect(await readQuadrants(image)).toBe('RGBW');
});
