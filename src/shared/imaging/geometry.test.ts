import { createLine, getRectangleCorners, intersectLines, normalizeCorners } from './geometry';

const SIZE = { width: 300, height: 400 };
const UNIT_CORNERS = getRectangleCorners({ width: 1, height: 1 });
const [topLeft, topRight, bottomRight, bottomLeft] = UNIT_CORNERS;

it('intersects the diagonals of a square at its centre', () => {
  const point = intersectLines(createLine(topLeft, bottomRight), createLine(topRight, bottomLeft));
  expect(point).toEqual({ x: expect.closeTo(0.5), y: expect.closeTo(0.5) });
});

describe('normalizeCorners', () => {
  it('starts at the top left corner', () => {
    expect(normalizeCorners([bottomRight, bottomLeft, topLeft, topRight], SIZE)).toEqual(
      UNIT_CORNERS,
    );
  });

  it('clamps a corner that is out of view', () => {
    expect(
      normalizeCorners([{ x: -0.1, y: -0.05 }, topRight, bottomRight, bottomLeft], SIZE),
    ).toEqual(UNIT_CORNERS);
  });

  it('rejects a concave quadrilateral', () => {
    expect(normalizeCorners([topLeft, topRight, { x: 0.2, y: 0.2 }, bottomLeft], SIZE)).toBeNull();
  });
});
