import { getOffsetCoordinates } from '../../../../dev/samples/routes';
import { EMPTY_ROUTE, extendRoute } from '../../../entities/workout';
import { layoutRoute } from './layoutRoute';

const VIEWPORT = { width: 248, height: 600 };

function buildRoute(...points: [east: number, north: number, distanceMeters: number][]) {
  return extendRoute(
    EMPTY_ROUTE,
    points.map(([east, north, distanceMeters]) => ({
      ...getOffsetCoordinates(east, north),
      segmentIndex: 0,
      time: 0,
      elapsedMs: 0,
      distanceMeters,
    })),
  );
}

const CORNER = buildRoute([0, 0, 0], [1000, 0, 1000], [1000, 1000, 2000]);

it('draws a kilometre east as long as a kilometre north', () => {
  expect(layoutRoute(CORNER, VIEWPORT, 'km')?.pathData).toBe('M24.0 400.0L224.0 400.0L224.0 200.0');
});

it.each([
  ['km', { value: 200, unit: 'm', width: expect.closeTo(40) }],
  ['mi', { value: 1000, unit: 'ft', width: expect.closeTo(60.96) }],
] as const)('gives a round scale bar in %s', (unit, expected) => {
  expect(layoutRoute(CORNER, VIEWPORT, unit)?.scaleBar).toMatchObject(expected);
});

it('thins out the markers of a long route', () => {
  const layout = layoutRoute(buildRoute([0, 0, 0], [0, 27_000, 27_000]), VIEWPORT, 'km');
  expect(layout?.markers.map(({ distance }) => distance)).toEqual([5, 10, 15, 20, 25]);
});

it('leaves out a marker that would cover another', () => {
  const layout = layoutRoute(
    buildRoute([0, 0, 0], [0, 2000, 2000], [0, 500, 3500]),
    VIEWPORT,
    'km',
  );
  expect(layout?.markers.map(({ distance }) => distance)).toEqual([1, 2]);
});

it('leaves out a marker under the end of the route', () => {
  expect(layoutRoute(CORNER, VIEWPORT, 'km')?.markers.map(({ distance }) => distance)).toEqual([1]);
});
