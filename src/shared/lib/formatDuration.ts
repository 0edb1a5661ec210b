/** Returns "4:05" or "1:04:05". With `minuteDigitCount` 2, the first becomes "04:05". */
export function formatDuration(totalSeconds: number, minuteDigitCount: 1 | 2 = 1): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  if (hours > 0) return `${hours}:${minutes.padStart(2, '0')}:${seconds}`;
  return `${minutes.padStart(minuteDigitCount, '0')}:${seconds}`;
}
