import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services';

/** Keeps the display on while `isActive` and the calling screen is in front. */
export function useWakeLock(isActive: boolean): void {
  const { wakeLock } = useServices();
  const needsLock = useIsFocused() && isActive;
  useEffect(() => (needsLock ? wakeLock.acquireLock() : undefined), [needsLock, wakeLock]);
}
