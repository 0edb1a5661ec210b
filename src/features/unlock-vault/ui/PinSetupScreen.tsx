import type { ReactNode } from 'react';
import { createVault, useVaultSession } from '../../../entities/vault';
import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useAppStorage } from '../../../shared/storage';
import { useConfirm } from '../../../shared/ui';
import { unlockVaultLocales } from '../locales';
import { NewPinScreen } from './NewPinScreen';
import type { PinScreenProps } from './PinEntryScreen';
import { useBiometricSetting } from './useBiometricSetting';

/** Creates the PIN, offers biometrics, and unlocks. */
export function PinSetupScreen(screenProps: PinScreenProps): ReactNode {
  const t = useTranslate(unlockVaultLocales);
  const services = useServices();
  const storage = useAppStorage();
  const confirm = useConfirm();
  const { unlockVault } = useVaultSession();
  const { kind, setBiometricKey } = useBiometricSetting();

  async function offerBiometrics(key: Uint8Array): Promise<void> {
    if (kind === null) return;
    const isAccepted = await confirm({
      title: t(`biometric.${kind}`),
      message: t('biometricDetail'),
      confirmLabel: t('turnOn'),
      cancelLabel: t('notNow'),
    });
    if (isAccepted) setBiometricKey(key);
  }

  function savePin(pin: string): Promise<void> {
    return unlockVault(async () => {
      const key = await createVault(services, storage, pin);
      await offerBiometrics(key);
      return key;
    });
  }

  return <NewPinScreen {...screenProps} savePin={savePin} />;
}
