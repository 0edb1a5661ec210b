import { useFormatter, useTranslate } from '../../../shared/i18n';
import type { Coordinates } from '../../../shared/services';
import { locationLocales } from '../locales';

/** Returns "51.50 N, 0.00 E". */
export function useCoordinatesText({ latitude, longitude }: Coordinates): string {
  const t = useTranslate(locationLocales);
  const { formatNumber } = useFormatter();
  const formatDegrees = (degrees: number): string => formatNumber(Math.abs(degrees), 2, 2);
  return [
    t(latitude < 0 ? 'south' : 'north', { degrees: formatDegrees(latitude) }),
    t(longitude < 0 ? 'west' : 'east', { degrees: formatDegrees(longitude) }),
  ].join(', ');
}
