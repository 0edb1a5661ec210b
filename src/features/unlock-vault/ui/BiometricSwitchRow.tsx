import type { ReactNode } from 'react';
import { useVaultSession } from '../../../entities/vault';
import { useTranslate } from '../../../shared/i18n';
import { SwitchRow } from '../../../shared/ui';
import { unlockVaultLocales } from '../locales';
import { useBiometricSetting } from './useBiometricSetting';

/** Renders nothing on a phone without biometrics. */
export function BiometricSwitchRow(): ReactNode {
  const t = useTranslate(unlockVaultLocales);
  const { vault } = useVaultSession();
  const { kind, isEnabled, setBiometricKey } = useBiometricSetting();
  if (kind === null || vault === null) return null;
  return (
    <SwitchRow
      icon="unlock"
      title={t(`biometric.${kind}`)}
      subtitle={t('biometricDetail')}
      isOn={isEnabled}
      onChange={isOn => setBiometricKey(isOn ? vault.key : null)}
    />
  );
}
