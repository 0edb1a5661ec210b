import { computeIou } from '../../../../bench/scanner/detection/accuracy';
import {
  drawPage,
  drawPrint,
  PAGE_CORNERS,
  renderFixture,
} from '../../../../bench/scanner/detection/fixtures';
import { createRandom } from '../../../../bench/scanner/detection/random';
import type { LumaImage } from '../types';
import { analyzeFrame } from './index';

const PRINTED_PAGE = drawPage() + drawPrint();
const BLUR_LENGTH_PX = 9;

async function renderFrame(surfaceColor: string, content: string): Promise<LumaImage> {
  return (await renderFixture(surfaceColor, content)).frame;
}

function addNoise(frame: LumaImage): LumaImage {
  const random = createRandom(1);
  const noise = Array.from({ length: 1009 }, () => random.nextInteger(-3, 3));
  return {
    ...frame,
    pixels: frame.pixels.map((luma, index) => luma + noise[index % noise.length]),
  };
}

function addMotionBlur(frame: LumaImage, stepX: number, stepY: number): LumaImage {
  const stride = stepY * frame.width + stepX;
  const pixels = frame.pixels.map((_, index, source) => {
    let sum = 0;
    for (let step = 0; step < BLUR_LENGTH_PX; step++)
      sum += source[(index + step * stride) % source.length];
    return sum / BLUR_LENGTH_PX;
  });
  return { ...frame, pixels };
}

it('finds the page in a noisy frame', async () => {
  const { corners } = analyzeFrame(addNoise(await renderFrame('#654', PRINTED_PAGE)));
  expect(corners && computeIou(PAGE_CORNERS, corners)).toBeGreaterThan(0.97);
});

it('finds no page in sensor noise', async () => {
  expect(analyzeFrame(addNoise(await renderFrame('#888', ''))).corners).toBeNull();
});

it('reports the mean luma as brightness', async () => {
  const frame = await renderFrame('#c8c8c8', '<path d="M0,0H240V640H0Z"/>');
  expect(analyzeFrame(frame).brightness).toBeCloseTo(100, -1);
});

describe.each([
  ['a printed page', '#654', PRINTED_PAGE],
  ['a blank page', '#654', drawPage()],
  ['a dim page', '#111', drawPage('#444') + drawPrint()],
])('%s', (_, surfaceColor, content) => {
  it('is sharp when in focus', async () => {
    expect(analyzeFrame(addNoise(await renderFrame(surfaceColor, content))).isSharp).toBe(true);
  });

  it.each([
    ['horizontal', 1, 0],
    ['vertical', 0, 1],
    ['diagonal', 1, 1],
  ])('is not sharp under %s motion', async (_direction, stepX, stepY) => {
    const frame = addMotionBlur(await renderFrame(surfaceColor, content), stepX, stepY);
    expect(analyzeFrame(addNoise(frame)).isSharp).toBe(false);
  });
});
