import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  disableBiometricUnlock,
  enableBiometricUnlock,
  isBiometricUnlockEnabled,
} from '../../../entities/vault';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useServices, type BiometricKind } from '../../../shared/services';
import { useAppStorage } from '../../../shared/storage';
import { unlockVaultLocales } from '../locales';

const BIOMETRICS_KEY = ['biometrics'];

interface BiometricSetting {
  /** Null while loading, and if the phone has no usable sensor. */
  kind: BiometricKind | null;
  isEnabled: boolean;
  /** Stores the Vault's key behind biometrics. Null switches them off. */
  setBiometricKey: (key: Uint8Array | null) => void;
}

export function useBiometricSetting(): BiometricSetting {
  const t = useTranslate(unlockVaultLocales);
  const tCommon = useTranslate(commonLocales);
  const { biometricKeyStore } = useServices();
  const storage = useAppStorage();
  const queryClient = useQueryClient();
  const prompt = { title: t('biometricPrompt'), cancelLabel: tCommon('cancel') };

  const { data: status = { kind: null, isEnabled: false } } = useQuery({
    queryKey: BIOMETRICS_KEY,
    queryFn: async () => ({
      kind: await biometricKeyStore.getBiometricKind(),
      isEnabled: await isBiometricUnlockEnabled(storage),
    }),
  });
  const { mutate: setBiometricKey } = useMutation({
    mutationFn: (key: Uint8Array | null) =>
      key
        ? enableBiometricUnlock(biometricKeyStore, storage, key, prompt)
        : disableBiometricUnlock(biometricKeyStore, storage),
    onSettled: () => queryClient.invalidateQueries({ queryKey: BIOMETRICS_KEY }),
  });
  return { ...status, setBiometricKey };
}
