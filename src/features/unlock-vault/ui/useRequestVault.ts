import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useVaultSession } from '../../../entities/vault';
import { useAppNavigation } from '../../../shared/navigation';
import type { EncryptedStore } from '../../../shared/storage';

type VaultAction = (vault: EncryptedStore) => void;

/**
 * Returns a function that runs `action` with the Vault, after the user has set or entered the PIN
 * if that is needed. The action is dropped if they go back instead.
 */
export function useRequestVault(): (action: VaultAction) => void {
  const { navigate } = useAppNavigation();
  const { vault } = useVaultSession();
  const isFocused = useIsFocused();
  const pendingAction = useRef<VaultAction>(null);

  useEffect(() => {
    if (!isFocused) return;
    if (vault) pendingAction.current?.(vault);
    pendingAction.current = null;
  }, [isFocused, vault]);

  return action => {
    if (vault) {
      action(vault);
    } else {
      pendingAction.current = action;
      navigate('VaultUnlock');
    }
  };
}
