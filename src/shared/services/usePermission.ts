import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from './permissions';
import { useServices } from './servicesContext';

export interface PermissionState {
  /** Null until the first request has been answered. */
  status: PermissionStatus | null;
  /** Prompts again if the system allows it, and otherwise opens the system settings. */
  requestAccess: () => Promise<void>;
}

/** Requests the permission on mount, and checks it again whenever the app returns to the front. */
export function usePermission(name: PermissionName): PermissionState {
  const { appLifecycle, permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    permissions.requestPermission(name).then(setStatus);
    return appLifecycle.subscribe(async state => {
      // Only a grant is taken from the check, because Android reports 'blocked' only on a request.
      if (state === 'active' && (await permissions.getStatus(name)) === 'granted') {
        setStatus('granted');
      }
    });
  }, [appLifecycle, name, permissions]);

  const requestAccess = useCallback(async () => {
    if (status === 'requestable') setStatus(await permissions.requestPermission(name));
    else await permissions.openSettings();
  }, [name, permissions, status]);

  return { status, requestAccess };
}
