import { formatLocalDate } from '../lib';
import { useCurrentTime } from './useCurrentTime';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the local day as `YYYY-MM-DD`, and follows it past midnight. */
export function useToday(): string {
  return formatLocalDate(useCurrentTime(REFRESH_INTERVAL_MS));
}
