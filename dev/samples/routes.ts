import type { Coordinates } from '../../src/shared/services';

const METERS_PER_DEGREE = 111_319.5;
const ORIGIN: Coordinates = { latitude: 51.5074, longitude: -0.1657 };
const LOOP_STEP_COUNT = 720;

/** Returns the position at the given offset from a park in London. */
export function getOffsetCoordinates(eastMeters: number, northMeters: number): Coordinates {
  const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos((ORIGIN.latitude * Math.PI) / 180);
  return {
    latitude: ORIGIN.latitude + northMeters / METERS_PER_DEGREE,
    longitude: ORIGIN.longitude + eastMeters / metersPerLongitudeDegree,
  };
}

/** Returns the position by distance along a winding loop. Each `seed` gives another shape. */
export function createLoopRoute(
  lengthMeters: number,
  seed = 1,
): (distanceMeters: number) => Coordinates {
  const vertices = Array.from({ length: LOOP_STEP_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / LOOP_STEP_COUNT;
    const radius =
      1 +
      0.28 * Math.sin(2 * angle + seed) +
      0.18 * Math.sin(3 * angle + 2 * seed) +
      0.07 * Math.sin(7 * angle + 3 * seed);
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
  });
  const offsets = [0];
  vertices.slice(1).forEach(({ x, y }, index) => {
    offsets.push(offsets[index] + Math.hypot(x - vertices[index].x, y - vertices[index].y));
  });
  const scale = lengthMeters / offsets[LOOP_STEP_COUNT];

  return distanceMeters => {
    const offset = (distanceMeters % lengthMeters) / scale;
    const endIndex = Math.max(
      offsets.findIndex(vertexOffset => vertexOffset >= offset),
      1,
    );
    const [start, end] = [vertices[endIndex - 1], vertices[endIndex]];
    const ratio = (offset - offsets[endIndex - 1]) / (offsets[endIndex] - offsets[endIndex - 1]);
    return getOffsetCoordinates(
      scale * (start.x + ratio * (end.x - start.x)),
      scale * (start.y + ratio * (end.y - start.y)),
    );
  };
}
