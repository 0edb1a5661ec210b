import fc from 'fast-check';
import { applyRotation, moveCorners, projectOntoNormal, undoRotation } from './cropGeometry';

const CORNERS = [
  { x: 0.25, y: 0.125 },
  { x: 0.75, y: 0.125 },
  { x: 0.75, y: 0.5 },
  { x: 0.25, y: 0.5 },
];

const offsetArbitrary = fc.integer({ min: -150, max: 150 }).map(percent => percent / 100);
const draggedCornersArbitrary = fc
  .array(
    fc.record({
      cornerIndexes: fc.constantFrom([0], [1], [2], [3], [0, 1], [1, 2], [2, 3], [3, 0]),
      delta: fc.record({ x: offsetArbitrary, y: offsetArbitrary }),
    }),
  )
  .map(drags =>
    drags.reduce((corners, drag) => moveCorners(corners, drag.cornerIndexes, drag.delta), CORNERS),
  );

function isClockwiseTurn(corner, index, corners) {
  const [next, afterNext] = [corners[(index + 1) % 4], corners[(index + 2) % 4]];
  return (
    (next.x - corner.x) * (afterNext.y - next.y) > (next.y - corner.y) * (afterNext.x - next.x)
  );
}

describe('moveCorners', () => {
  it('moves only the dragged corner', () => {
    expect(moveCorners(CORNERS, [0], { x: -0.125, y: 0.125 })).toEqual([
      { x: 0.125, y: 0.25 },
      ...CORNERS.slice(1),
    ]);
  });

  it('never lets a corner leave the photo', () => {
    const coordinates = fc
      .sample(draggedCornersArbitrary, { seed: 1, numRuns: 300 })
      .flatMap(corners => corners.flatMap(({ x, y }) => [x, y]));
    expect(coordinates.filter(value => !(value >= 0 && value <= 1))).toEqual([]);
  });

  it('never lets sides cross', () => {
    const outlines = fc.sample(draggedCornersArbitrary, { seed: 2, numRuns: 300 });
    expect(outlines.filter(corners => !corners.every(isClockwiseTurn))).toEqual([]);
  });
});

it('moves a side only across its own direction', () => {
  const { x, y } = projectOntoNormal({ x: 30, y: 8 }, { x: 0, y: 10 }, { x: 100, y: 10 });
  expect([x, y]).toEqual([0, 8]);
});

it('turns the top of the photo to the right', () => {
  expect(applyRotation(CORNERS, 90)[1]).toEqual({ x: 0.875, y: 0.25 });
});

it.each([0, 90, 180, 270])('undoes a rotation of %i degrees', rotation => {
  expect(undoRotation(applyRotation(CORNERS, rotation), rotation)).toEqual(CORNERS);
});
