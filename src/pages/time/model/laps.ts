import { formatDuration } from '../../../shared/lib';

export interface Lap {
  lapNumber: number;
  durationCentiseconds: number;
  totalCentiseconds: number;
  rank: 'fastest' | 'slowest' | null;
}

export function convertToCentiseconds(durationMs: number): number {
  return Math.floor(durationMs / 10);
}

/** Returns the newest lap first. Totals are truncated first, so that the shown laps add up. */
export function listLaps(splitTimesMs: number[]): Lap[] {
  const totals = splitTimesMs.map(convertToCentiseconds);
  const durations = totals.map((total, index) => total - (index === 0 ? 0 : totals[index - 1]));
  const [minimum, maximum] = [Math.min(...durations), Math.max(...durations)];

  function getRank(duration: number): Lap['rank'] {
    if (minimum === maximum) return null;
    if (duration === minimum) return 'fastest';
    return duration === maximum ? 'slowest' : null;
  }

  return durations
    .map((duration, index) => ({
      lapNumber: index + 1,
      durationCentiseconds: duration,
      totalCentiseconds: totals[index],
      rank: getRank(duration),
    }))
    .reverse();
}

/** Returns "04:05.67". */
export function formatCentiseconds(centiseconds: number, decimalSeparator: string): string {
  const fraction = String(Math.max(0, centiseconds) % 100).padStart(2, '0');
  return formatDuration(centiseconds / 100, 2) + decimalSeparator + fraction;
}
