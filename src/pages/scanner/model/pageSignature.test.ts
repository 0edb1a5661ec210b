import { compareSignatures, computePageSignature } from './pageSignature';

const FRAME_SIZE = 200;
const PAGE_SIZE = 120;

function computeSignatureOfPage({ offset = 20, exposure = 1, darkRowCount = 30 }) {
  const pixels = new Uint8Array(FRAME_SIZE ** 2);
  for (let row = 0; row <= PAGE_SIZE; row++) {
    const start = (offset + row) * FRAME_SIZE + offset;
    pixels.fill((row < darkRowCount ? 120 : 220) * exposure, start, start + PAGE_SIZE + 1);
  }
  const [near, far] = [offset, offset + PAGE_SIZE].map(position => position / (FRAME_SIZE - 1));
  return computePageSignature({ width: FRAME_SIZE, height: FRAME_SIZE, pixels }, [
    { x: near, y: near },
    { x: far, y: near },
    { x: far, y: far },
    { x: near, y: far },
  ]);
}

function measureDifference(change) {
  return compareSignatures(computeSignatureOfPage({}), computeSignatureOfPage(change));
}

it.each([{ offset: 60 }, { exposure: 0.5 }])('is unchanged by %j', change => {
  expect(measureDifference(change)).toBeLessThan(0.01);
});

it('changes with the content of the page', () => {
  expect(measureDifference({ darkRowCount: 70 })).toBeGreaterThan(0.1);
});
