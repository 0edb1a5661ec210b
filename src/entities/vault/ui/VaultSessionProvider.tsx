import { useSuspenseQuery } from '@tanstack/react-query';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createRequiredContext } from '../../../shared/lib';
import { useServices } from '../../../shared/services';
import { useAppStorage, type EncryptedStore } from '../../../shared/storage';
import { openVault } from '../model/openVault';
import { hasVaultPin } from '../model/vaultRepository';
import { useStoreSession } from './useStoreSession';

export interface VaultSession {
  hasPin: boolean;
  /** Null until the PIN has been entered. */
  vault: EncryptedStore | null;
  /** Opens the Vault with the key that `getKey` gives, unless that is null. */
  unlockVault: (getKey: () => Promise<Uint8Array | null>) => Promise<void>;
  lockVault: () => void;
}

export const [VaultSessionContext, useVaultSession] =
  createRequiredContext<VaultSession>('VaultSessionContext');

/** True while a PIN exists and has not been entered. */
export function useIsPinLocked(): boolean {
  const { hasPin, vault } = useVaultSession();
  return hasPin && vault === null;
}

/** Holds the one lock that Vault, Files and Images share. */
export function VaultSessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const storage = useAppStorage();
  const { data: hadPinAtLaunch } = useSuspenseQuery({
    queryKey: ['hadPinAtLaunch'],
    queryFn: () => hasVaultPin(storage.mainStore.database),
  });
  const [hasPin, setHasPin] = useState(hadPinAtLaunch);
  const { store, unlockStore, lockStore } = useStoreSession(storage.mainStore.id);

  const session = useMemo<VaultSession>(
    () => ({
      hasPin: hasPin || store !== null,
      vault: store,
      async unlockVault(getKey) {
        try {
          await unlockStore(async () => {
            const key = await getKey();
            return key && openVault(services, storage, key);
          });
        } finally {
          // `getKey` may have created the PIN.
          if (!hasPin) setHasPin(await hasVaultPin(storage.mainStore.database));
        }
      },
      lockVault: lockStore,
    }),
    [hasPin, lockStore, services, storage, store, unlockStore],
  );
  return <VaultSessionContext value={session}>{children}</VaultSessionContext>;
}
