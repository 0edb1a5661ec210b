import findLast from 'lodash-es/findLast';
import range from 'lodash-es/range';
import type { DistanceUnit, PlanePoint, Route } from '../../../entities/workout';
import { METERS_PER_UNIT } from '../../../shared/lib';

// Keeps the line clear of the status label at the top and the scale bar at the bottom.
const PADDING = { x: 24, y: 44 };
// Without it, the first few steps would be magnified to fill the map.
const MIN_SPAN_METERS = 150;
const MAX_MARKER_COUNT = 10;
const MIN_MARKER_SPACING_PIXELS = 22;
const MARKER_INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const MAX_SCALE_BAR_PIXELS = 96;
const METERS_PER_FOOT = 0.3048;

interface ScaleLength {
  value: number;
  unit: DistanceUnit | 'm' | 'ft';
  meters: number;
}

function listLengths(
  unit: ScaleLength['unit'],
  unitMeters: number,
  values: number[],
): ScaleLength[] {
  return values.map(value => ({ value, unit, meters: value * unitMeters }));
}

const SCALE_LENGTHS: Record<DistanceUnit, ScaleLength[]> = {
  km: [
    ...listLengths('m', 1, [10, 20, 50, 100, 200, 500]),
    ...listLengths('km', METERS_PER_UNIT.km, MARKER_INTERVALS),
  ],
  mi: [
    ...listLengths('ft', METERS_PER_FOOT, [50, 100, 200, 500, 1000]),
    ...listLengths('mi', METERS_PER_UNIT.mi, [0.5, ...MARKER_INTERVALS]),
  ],
};

interface Marker extends PlanePoint {
  /** In kilometres or miles. */
  distance: number;
}

/** All positions are in pixels. */
export interface RouteLayout {
  pathData: string;
  start: PlanePoint;
  end: PlanePoint;
  markers: Marker[];
  scaleBar: ScaleLength & { width: number };
}

interface Viewport {
  width: number;
  height: number;
}

function measureAxis(values: number[]): { center: number; span: number } {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return { center: (minimum + maximum) / 2, span: Math.max(maximum - minimum, MIN_SPAN_METERS) };
}

/** Leaves out a marker that would overlap `end` or, on laps and return legs, an earlier one. */
function layoutMarkers(
  marks: PlanePoint[],
  end: PlanePoint,
  transformPoint: (point: PlanePoint) => PlanePoint,
): Marker[] {
  const interval = MARKER_INTERVALS.find(value => marks.length / value <= MAX_MARKER_COUNT);
  if (interval === undefined) return [];
  const markers: Marker[] = [];
  for (const distance of range(interval, marks.length + 1, interval)) {
    const { x, y } = transformPoint(marks[distance - 1]);
    const isClear = [end, ...markers].every(
      marker => Math.hypot(marker.x - x, marker.y - y) >= MIN_MARKER_SPACING_PIXELS,
    );
    if (isClear) markers.push({ x, y, distance });
  }
  return markers;
}

/** Fits `route` into the viewport with one scale for both axes. Returns null if nothing fits. */
export function layoutRoute(
  route: Route,
  { width, height }: Viewport,
  unit: DistanceUnit,
): RouteLayout | null {
  const vertices = route.outline.flat();
  if (vertices.length === 0 || width <= 2 * PADDING.x || height <= 2 * PADDING.y) return null;

  const xAxis = measureAxis(vertices.map(({ x }) => x));
  const yAxis = measureAxis(vertices.map(({ y }) => y));
  const pixelsPerMeter = Math.min(
    (width - 2 * PADDING.x) / xAxis.span,
    (height - 2 * PADDING.y) / yAxis.span,
  );
  const transformPoint = ({ x, y }: PlanePoint): PlanePoint => ({
    x: width / 2 + (x - xAxis.center) * pixelsPerMeter,
    y: height / 2 - (y - yAxis.center) * pixelsPerMeter,
  });
  const formatVertex = ({ x, y }: PlanePoint): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

  const end = transformPoint(vertices[vertices.length - 1]);
  const lengths = SCALE_LENGTHS[unit];
  const length =
    findLast(lengths, ({ meters }) => meters * pixelsPerMeter <= MAX_SCALE_BAR_PIXELS) ??
    lengths[0];

  return {
    pathData: route.outline
      .map(line => `M${line.map(transformPoint).map(formatVertex).join('L')}`)
      .join(''),
    start: transformPoint(vertices[0]),
    end,
    markers: layoutMarkers(route.marks[unit], end, transformPoint),
    scaleBar: { ...length, width: length.meters * pixelsPerMeter },
  };
}
