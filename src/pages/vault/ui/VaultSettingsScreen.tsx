import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BiometricSwitchRow, PinGate, useVaultSession } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { Button, Icon, ListRow, Notice, Panel, Screen, Section, Text } from '../../../shared/ui';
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
        <Panel style={styles.panel}>
          <Icon name="business-products-safe" size={48} />
          <View style={styles.labels}>
            <Text variant="subheading">{t('summaryTitle')}</Text>
            <Text variant="small" color="secondaryText">
              {t('summary')}
            </Text>
          </View>
        </Panel>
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

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs },
  labels: { flex: 1, gap: spacing.xs },
});
