import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Units } from '../../../entities/settings';
import type { RouteKind, Split, Workout } from '../../../entities/workout';
import type { Formatter, TranslateFor } from '../../../shared/i18n';
import { formatDuration, KILOGRAMS_PER_UNIT, METERS_PER_UNIT } from '../../../shared/lib';
import type { displayLocales } from '../locales';

const MIN_RATE_DISTANCE_METERS = 20;
const MAX_HOURS_WITH_DECIMAL = 10;
const MISSING_VALUE = '–';

/** Writes stored metric values in the user's units. A result has no unit unless stated. */
export interface WorkoutFormatter {
  units: Units;
  distanceLabel: string;
  weightLabel: string;
  volumeLabel: string;
  timeLabel: string;
  getName(workout: Pick<Workout, 'kind' | 'name'>): string;
  getRateLabel(kind: RouteKind): string;
  getAverageLabel(kind: RouteKind): string;
  formatDistance(meters: number, fractionDigitCount?: number): string;
  formatDistanceWithUnit(meters: number): string;
  /** The pace of a run, or the speed of a ride. */
  formatRate(kind: RouteKind, split: Split | null): string;
  formatWeight(kilograms: number, maxFractionDigitCount?: number): string;
  /** Rounded, with its unit: "20 s", "45 min" or "3.5 h". */
  formatTotalTime(durationMs: number): string;
}

export function createWorkoutFormatter(
  units: Units,
  { formatNumber }: Formatter,
  t: TranslateFor<typeof displayLocales>,
): WorkoutFormatter {
  const unitMeters = METERS_PER_UNIT[units.distance];
  const weightLabel = t(`unit.${units.weight}`);
  const getRateLabel = (kind: RouteKind): string => t(`rateUnit.${kind}.${units.distance}`);
  const formatDistance = (meters: number, digitCount = 2): string =>
    formatNumber(meters / unitMeters, digitCount, digitCount);

  return {
    units,
    distanceLabel: t(`unit.${units.distance}`),
    weightLabel,
    volumeLabel: t('volumeLabel', { unit: weightLabel }),
    timeLabel: t('timeLabel'),
    getName: ({ kind, name }) => name || t(`defaultName.${kind}`),
    getRateLabel,
    getAverageLabel: kind => t('averageLabel', { unit: getRateLabel(kind) }),
    formatDistance,
    formatDistanceWithUnit: meters =>
      t(`length.${units.distance}`, { value: formatDistance(meters) }),
    formatRate(kind, split) {
      if (!split || split.distanceMeters < MIN_RATE_DISTANCE_METERS || split.durationMs <= 0) {
        return MISSING_VALUE;
      }
      const msPerUnit = (split.durationMs * unitMeters) / split.distanceMeters;
      return kind === 'run'
        ? formatDuration(Math.round(msPerUnit / 1000))
        : formatNumber(millisecondsInHour / msPerUnit, 1, 1);
    },
    formatWeight: (kilograms, maxDigitCount = 2) =>
      formatNumber(kilograms / KILOGRAMS_PER_UNIT[units.weight], maxDigitCount),
    formatTotalTime(durationMs) {
      if (durationMs > 0 && durationMs < millisecondsInMinute) {
        return t('seconds', { value: Math.floor(durationMs / 1000) });
      }
      const hours = durationMs / millisecondsInHour;
      if (hours < 1)
        return t('minutes', { value: formatNumber(durationMs / millisecondsInMinute) });
      return t('hours', { value: formatNumber(hours, hours < MAX_HOURS_WITH_DECIMAL ? 1 : 0) });
    },
  };
}
