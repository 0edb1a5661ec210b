import escape from 'lodash-es/escape';
import groupBy from 'lodash-es/groupBy';
import type { RoutePoint } from './route';
import type { WorkoutKind } from './workout';

// About one centimetre.
const COORDINATE_DIGIT_COUNT = 7;

function buildPoint({ latitude, longitude, time }: RoutePoint): string {
  const [lat, lon] = [latitude, longitude].map(degrees => degrees.toFixed(COORDINATE_DIGIT_COUNT));
  return `      <trkpt lat="${lat}" lon="${lon}"><time>${new Date(time).toISOString()}</time></trkpt>`;
}

/** Returns a GPX 1.1 document with one track, and one track segment for each route segment. */
export function buildGpx(name: string, kind: WorkoutKind, points: RoutePoint[]): string {
  const segments = Object.values(groupBy(points, 'segmentIndex'));
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Holdall" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    // XML 1.0 cannot hold most control characters, even escaped.
    `    <name>${escape(name.replace(/\p{Cc}/gu, ' '))}</name>`,
    `    <type>${kind === 'run' ? 'running' : kind}</type>`,
    ...segments.map(
      segment => `    <trkseg>\n${segment.map(buildPoint).join('\n')}\n    </trkseg>`,
    ),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
