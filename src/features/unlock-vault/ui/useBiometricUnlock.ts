import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useVaultSession } from '../../../entities/vault';
import { useTranslate } from '../../../shared/i18n';
import { useServices, type BiometricKind } from '../../../shared/services';
import type { IconName, KeypadKey } from '../../../shared/ui';
import { unlockVaultLocales } from '../locales';
import { useBiometricSetting } from './useBiometricSetting';

const ICON_BY_BIOMETRIC_KIND: Record<BiometricKind, IconName> = {
  face: 'interface-essential-face-id',
  fingerprint: 'interface-essential-finger-print-scan',
  iris: 'eye',
};

/** Returns the keypad key that starts the system's prompt, if biometrics are switched on. */
export function useBiometricUnlock(
  promptsAutomatically: boolean,
  showError: (message: string) => void,
): KeypadKey | undefined {
  const t = useTranslate(unlockVaultLocales);
  const { biometricKeyStore } = useServices();
  const { unlockVault } = useVaultSession();
  const { kind, isEnabled, setBiometricKey } = useBiometricSetting();
  const isAvailable = isEnabled && kind !== null;

  async function getKey(): Promise<Uint8Array | null> {
    const prompt = { title: t('biometricPrompt'), cancelLabel: t('usePin') };
    const result = await biometricKeyStore.readKey(prompt);
    if (result === 'invalidated') {
      setBiometricKey(null);
      showError(t('biometricInvalidated'));
    }
    return typeof result === 'string' ? null : result;
  }

  const { mutate: startPrompt, isPending } = useMutation({
    mutationFn: () => unlockVault(getKey),
    onError: () => showError(t('biometricFailed')),
  });
  useEffect(() => {
    if (isAvailable && promptsAutomatically) startPrompt();
  }, [isAvailable, promptsAutomatically, startPrompt]);

  if (!isAvailable) return undefined;
  return {
    label: t(`biometric.${kind}`),
    icon: ICON_BY_BIOMETRIC_KIND[kind],
    iconSize: 32,
    tone: 'strong',
    isDisabled: isPending,
    onPress: () => startPrompt(),
  };
}
