import { XMLParser } from 'fast-xml-parser';
import range from 'lodash-es/range';
import { createLoopRoute, getOffsetCoordinates } from '../../../../dev/samples/routes';
import { buildGpx } from './buildGpx';
import { EMPTY_ROUTE, extendRoute, type RoutePoint } from './route';
import { listSplits } from './splits';

function buildPoint(
  distanceMeters: number,
  seconds: number,
  fields?: Partial<RoutePoint>,
): RoutePoint {
  const elapsedMs = seconds * 1000;
  const coordinates = getOffsetCoordinates(0, distanceMeters);
  return { ...coordinates, segmentIndex: 0, time: elapsedMs, elapsedMs, distanceMeters, ...fields };
}

const ROUTE = extendRoute(EMPTY_ROUTE, [
  buildPoint(0, 0),
  buildPoint(500, 100),
  buildPoint(2500, 900),
]);

it('interpolates each kilometre between points', () => {
  expect(listSplits(ROUTE, 'km')).toEqual([
    { distanceMeters: 1000, durationMs: 300_000 },
    { distanceMeters: 1000, durationMs: 400_000 },
    { distanceMeters: 500, durationMs: 200_000 },
  ]);
});

it('splits the same route into miles', () => {
  expect(listSplits(ROUTE, 'mi').map(split => Math.round(split.durationMs / 1000))).toEqual([
    544, 356,
  ]);
});

it('keeps the outline bounded as points arrive', () => {
  const getCoordinates = createLoopRoute(20_000);
  const route = range(0, 20_000, 10).reduce(
    (current, meters) => extendRoute(current, [buildPoint(meters, meters, getCoordinates(meters))]),
    EMPTY_ROUTE,
  );
  expect(route.outline.flat().length).toBeLessThanOrEqual(402);
});

it('keeps every segment of a route with hundreds of pauses', () => {
  const points = range(1500).map(index =>
    buildPoint(index, index, { segmentIndex: Math.floor(index / 3) }),
  );
  expect(extendRoute(EMPTY_ROUTE, points).outline).toHaveLength(500);
});

it('takes the short way across the antimeridian', () => {
  const points = [179.9995, -179.9995].map(longitude =>
    buildPoint(0, 0, { latitude: 0, longitude }),
  );
  expect(extendRoute(EMPTY_ROUTE, points).outline[0][1].x).toBeCloseTo(111.3, 1);
});

describe('GPX', () => {
  function parseTrack(name: string, points: RoutePoint[]) {
    const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
    return parser.parse(buildGpx(name, 'run', points), true).gpx.trk;
  }

  it('has one track segment for each route segment', () => {
    const position = { latitude: 51.5, longitude: -1e-7 };
    const points = [buildPoint(0, 0, position), buildPoint(0, 5, { ...position, segmentIndex: 1 })];
    expect(parseTrack('Run', points).trkseg).toEqual([
      { trkpt: { lat: '51.5000000', lon: '-0.0000001', time: '1970-01-01T00:00:00.000Z' } },
      { trkpt: { lat: '51.5000000', lon: '-0.0000001', time: '1970-01-01T00:00:05.000Z' } },
    ]);
  });

  it('keeps markup in a name as text', () => {
    expect(parseTrack('Tom & </name> "Jo"', []).name).toBe('Tom & </name> "Jo"');
  });
});
