import { runInThisContext } from 'node:vm';
import { drawPage, drawPrint, renderFixture } from '../../../../bench/scanner/detection/fixtures';
import { analyzeFrame, detectPhotoCorners } from './index';

interface Worklet {
  __closure: object;
  __initData: { code: string };
}

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__initData' in value;
}

/** Rebuilds `value` as a worklet runtime does: a function keeps only its code and captured values. */
function copyToRuntime<Value>(value: Value): Value;
function copyToRuntime(value: unknown): unknown {
  if (isWorklet(value))
    return runInThisContext(`(${value.__initData.code})`).bind({
      __closure: copyToRuntime(value.__closure),
    });
  if (typeof value === 'function') throw new TypeError(`Function ${value.name} is not a worklet`);
  if (Array.isArray(value)) return value.map(copyToRuntime);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyToRuntime(item)]));
}

it('analyses a frame identically from serialised worklet code', async () => {
  const { frame } = await renderFixture('#654', drawPage() + drawPrint());
  expect(copyToRuntime(analyzeFrame)(frame)).toEqual(analyzeFrame(frame));
});

it('detects photo corners identically from serialised worklet code', async () => {
  const { detectionImage, refinementImage } = await renderFixture('#654', drawPage() + drawPrint());
  expect(copyToRuntime(detectPhotoCorners)(detectionImage, refinementImage)).toEqual(
    detectPhotoCorners(detectionImage, refinementImage),
  );
});
