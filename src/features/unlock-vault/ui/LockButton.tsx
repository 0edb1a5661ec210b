import type { ReactNode } from 'react';
import { useVaultSession } from '../../../entities/vault';
import { useTranslate } from '../../../shared/i18n';
import { IconButton } from '../../../shared/ui';
import { unlockVaultLocales } from '../locales';

/** Renders nothing until a PIN exists. */
export function LockButton(): ReactNode {
  const t = useTranslate(unlockVaultLocales);
  const { hasPin, lockVault } = useVaultSession();
  return hasPin && <IconButton icon="lock" label={t('lockNow')} onPress={lockVault} />;
}
