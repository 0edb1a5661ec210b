import { useEffect, type ReactNode } from 'react';
import { useVaultSession } from '../../../entities/vault';
import { VaultGate } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Screen } from '../../../shared/ui';
import { vaultLocales } from '../locales';

/** Sets or asks for the PIN on behalf of another screen, then returns to it. */
export default function VaultUnlockScreen({ navigation }: ScreenProps<'VaultUnlock'>): ReactNode {
  const title = useTranslate(vaultLocales)('title');
  const isUnlocked = useVaultSession().vault !== null;
  useEffect(() => {
    if (isUnlocked) navigation.goBack();
  }, [isUnlocked, navigation]);
  return (
    <VaultGate title={title}>
      <Screen title={title} />
    </VaultGate>
  );
}
