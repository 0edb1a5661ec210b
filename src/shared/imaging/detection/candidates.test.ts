import { findCandidates } from './candidates';
import { createLumaPlanes } from './planes';
import { MAX_QUADRILATERAL_COUNT, type Quadrilateral } from './quadrilaterals';

const DIMENSION = 256;
const LINE_COUNT = 34;

/** Finds the candidates in a grid of light tiles, each of which fills 60% of `periodPx`. */
function findTileCandidates(periodPx: number): Quadrilateral[] {
  const isOnTile = (coordinate: number): boolean => (coordinate + 8) % periodPx > 0.4 * periodPx;
  const pixels = Uint8Array.from({ length: DIMENSION ** 2 }, (_, index) =>
    isOnTile(index % DIMENSION) && isOnTile(Math.floor(index / DIMENSION)) ? 220 : 60,
  );
  return findCandidates(
    createLumaPlanes({ width: DIMENSION, height: DIMENSION, pixels }),
    LINE_COUNT,
  );
}

it('returns each quadrilateral once', () => {
  const keys = findTileCandidates(120).map(sides =>
    sides
      .map(({ index }) => index)
      .sort()
      .join(),
  );
  expect(keys.length).toBeGreaterThan(4);
  expect(new Set(keys).size).toBe(keys.length);
});

it('limits the number of candidates on a tiled surface', () => {
  expect(findTileCandidates(30).length).toBe(MAX_QUADRILATERAL_COUNT);
});
