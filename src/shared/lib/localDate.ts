import { lightFormat } from 'date-fns/lightFormat';

/** Returns the calendar day of `instant` in the phone's time zone, as `YYYY-MM-DD`. */
export function formatLocalDate(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}
