import type { ReactNode } from 'react';
import { useVaultSession } from '../../../entities/vault';
import { BiometricSwitchRow, PinGate } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, ListRow, Notice, Screen, Section, SummaryPanel } from '../../../shared/ui';
import { vaultLocales } from '../locales';

export default function VaultSettingsScreen({
  navigation,
}: ScreenProps<'VaultSettings'>): ReactNode {
  const t = useTranslate(vaultLocales);
  const { lockVault } = useVaultSession();
  return (
    <PinGate title={t('title')}>
      <Screen
        title={t('security')}
        footer={<Button icon="lock" label={t('lockNow')} onPress={lockVault} />}
      >
        <SummaryPanel
          icon="business-products-safe"
          title={t('summaryTitle')}
          message={t('summary')}
        />
        <Section title={t('unlocking')}>
          <ListRow
            icon="key"
            title={t('changePin')}
            onPress={() => navigation.navigate('VaultPinChange')}
          />
          <BiometricSwitchRow />
        </Section>
        <Notice message={t('recoveryWarning')} />
      </Screen>
    </PinGate>
  );
}
