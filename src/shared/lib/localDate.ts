import { lightFormat } from 'date-fns/lightFormat';

/** Returns the calendar day of `instant` in the phone's time zone, as `YYYY-MM-DD`. */
export function formatLocalDate(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon of the day `YYYY-MM-DD`. Unlike midnight, it exists on every day. */
export function parseLocalDate(date: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Moves a time that daylight saving skips forward, and takes the first of a repeated one. */
export function getLocalInstant(date: string, time: { hour: number; minute: number }): number {
  return parseLocalDate(date).setHours(time.hour, time.minute);
}
