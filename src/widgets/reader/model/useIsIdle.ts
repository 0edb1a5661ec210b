import { useEffect, useState } from 'react';

/** Returns true once `activityValue` has stayed the same for `timeoutMs`. */
export function useIsIdle(activityValue: unknown, timeoutMs: number): boolean {
  const [isIdle, setIsIdle] = useState(false);
  useEffect(() => {
    setIsIdle(false);
    const timeout = setTimeout(() => setIsIdle(true), timeoutMs);
    return () => clearTimeout(timeout);
  }, [activityValue, timeoutMs]);
  return isIdle;
}
