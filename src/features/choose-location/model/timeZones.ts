import lookUpTimeZone from '@photostructure/tz-lookup';
import clamp from 'lodash-es/clamp';
import uniq from 'lodash-es/uniq';
import { isSupportedTimeZone } from '../../../entities/saved-location';
import type { Coordinates } from '../../../shared/services';

// The lookup table is coarse near borders, so the zones within about 100 km are offered too.
const SEARCH_OFFSETS_DEGREES = [0, -0.5, 0.5, -1, 1];

/** Lists the zones that could apply at a position, most likely first. It is never empty. */
export function listTimeZones(
  { latitude, longitude }: Coordinates,
  phoneTimeZone: string,
): string[] {
  const nearbyZones = SEARCH_OFFSETS_DEGREES.flatMap(northOffset =>
    SEARCH_OFFSETS_DEGREES.map(eastOffset =>
      lookUpTimeZone(
        clamp(latitude + northOffset, -90, 90),
        clamp(longitude + eastOffset, -180, 180),
      ),
    ),
  );
  return uniq([...nearbyZones, phoneTimeZone, 'UTC']).filter(isSupportedTimeZone);
}

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}
