import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ToolDefinition } from '../../../shared/navigation';
import { useServices, type Entitlement } from '../../../shared/services';
import { readEntitlement, recheckEntitlement, saveEntitlement } from './entitlementCache';

const ENTITLEMENT_KEY = ['entitlement'];

/** The cached entitlement. Its data is null if Lifetime is not owned. */
export function useEntitlement(): UseQueryResult<Entitlement | null> {
  const { secureStorage } = useServices();
  return useQuery({ queryKey: ENTITLEMENT_KEY, queryFn: () => readEntitlement(secureStorage) });
}

export function useIsToolLocked(): (tool: ToolDefinition) => boolean {
  const { data: entitlement } = useEntitlement();
  return tool => tool.isPaid && entitlement === null;
}

export function useSaveEntitlement(): (entitlement: Entitlement) => Promise<void> {
  const { secureStorage } = useServices();
  const queryClient = useQueryClient();
  return async entitlement => {
    await saveEntitlement(secureStorage, entitlement);
    queryClient.setQueryData(ENTITLEMENT_KEY, entitlement);
  };
}

/** Rechecks with the store on mount, and whenever the app returns to the front. */
export function useEntitlementRecheck(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    async function refreshEntitlement(): Promise<void> {
      // A keychain failure surfaces through the query, which reads the same item.
      await Promise.allSettled([recheckEntitlement(services)]);
      await queryClient.invalidateQueries({ queryKey: ENTITLEMENT_KEY });
    }
    refreshEntitlement();
    return services.appLifecycle.subscribe(state => {
      if (state === 'active') refreshEntitlement();
    });
  }, [queryClient, services]);
}
