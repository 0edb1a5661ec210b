import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '../../../shared/services';
import type { EncryptedStore } from '../../../shared/storage';
import { useToast } from '../../../shared/ui';
import { releaseStore } from '../model/releaseStore';
import { subscribeToRelock } from '../model/relock';

export interface StoreSession<Store> {
  /** Null while locked. */
  store: Store | null;
  /** Stays locked if a lock occurs while `openStore` is running, or if it gives null. */
  unlockStore: (openStore: () => Promise<Store | null>) => Promise<void>;
  lockStore: () => void;
}

/**
 * Holds an unlocked store until `lockStore`, the relock timeout or unmounting. A lock also deletes
 * the cached queries and readable copies of `coveredStoreId`.
 */
export function useStoreSession<Store extends EncryptedStore>(
  coveredStoreId?: string,
): StoreSession<Store> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { hideToast } = useToast();
  const [store, setStore] = useState<Store | null>(null);
  const lockCount = useRef(0);

  const lockStore = useCallback(() => {
    lockCount.current++;
    setStore(null);
  }, []);

  const unlockStore = useCallback(async (openStore: () => Promise<Store | null>) => {
    const initialLockCount = lockCount.current;
    const openedStore = await openStore();
    if (openedStore && lockCount.current === initialLockCount) setStore(openedStore);
    else await openedStore?.release();
  }, []);

  useEffect(() => subscribeToRelock(services, lockStore), [lockStore, services]);

  useEffect(() => {
    if (!store) return undefined;
    return () => {
      hideToast();
      const storeIds = coveredStoreId ? [store.id, coveredStoreId] : [store.id];
      releaseStore(services.fileSystem, queryClient, store, storeIds);
    };
  }, [coveredStoreId, hideToast, queryClient, services, store]);

  return useMemo(() => ({ store, unlockStore, lockStore }), [lockStore, store, unlockStore]);
}
