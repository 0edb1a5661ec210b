import type { ReactNode } from 'react';
import { z } from 'zod';
import { useVaultSession } from '../../../entities/vault';
import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { defineSetting, useSetting } from '../../../shared/storage';
import { Notice } from '../../../shared/ui';
import { unlockVaultLocales } from '../locales';

const declinedToolsSetting = defineSetting('vault.pinDeclinedToolIds', z.array(z.string()), []);

/** Offers to set the PIN, until one exists or the user has declined it in the tool `toolId`. */
export function PinOffer({ toolId }: { toolId: string }): ReactNode {
  const t = useTranslate(unlockVaultLocales);
  const { navigate } = useAppNavigation();
  const { hasPin } = useVaultSession();
  const [declinedToolIds, setDeclinedToolIds] = useSetting(declinedToolsSetting);
  if (hasPin || declinedToolIds.includes(toolId)) return null;
  const declineOffer = (): void => setDeclinedToolIds([...declinedToolIds, toolId]);
  return (
    <Notice
      icon="lock"
      message={t('offer')}
      action={{ label: t('setPin'), onPress: () => navigate('VaultUnlock') }}
      secondaryAction={{ label: t('notNow'), onPress: declineOffer }}
    />
  );
}
