import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { Button, Icon, Notice, Panel, Screen, Text } from '../../../shared/ui';
import { backupLocales } from '../locales';
import { passphraseFormSchema } from '../model/passphraseForm';
import { BackupPinScreen } from './BackupPinScreen';
import { BackupReadyScreen } from './BackupReadyScreen';
import { PassphraseFields } from './PassphraseFields';
import { useBackupCreation } from './useBackupCreation';

function IntroPanel(): ReactNode {
  const t = useTranslate(backupLocales);
  return (
    <Panel style={styles.intro}>
      <Icon name="interface-essential-floppy-disk" size={48} />
      <View style={styles.introText}>
        <Text variant="button">{t('introTitle')}</Text>
        <Text variant="small" color="secondaryText">
          {t('intro')}
        </Text>
      </View>
    </Panel>
  );
}

export default function BackupScreen(): ReactNode {
  const t = useTranslate(backupLocales);
  const creation = useBackupCreation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passphraseFormSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });

  function submitForm(): void {
    handleSubmit(form => creation.submitPassphrase(form.passphrase))();
  }

  if (creation.backup) return <BackupReadyScreen backup={creation.backup} />;
  if (creation.needsPin) return <BackupPinScreen onFinish={creation.finishPinPrompt} />;
  return (
    <Screen
      title={t('backupTitle')}
      footer={
        <Button label={t('createBackup')} isDisabled={creation.isPending} onPress={submitForm} />
      }
    >
      {creation.failureMessage ? (
        <Notice isError message={creation.failureMessage} />
      ) : (
        <IntroPanel />
      )}
      <PassphraseFields control={control} onSubmit={submitForm} />
      <Notice message={t('keyWarning')} />
      {creation.progressDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs },
  introText: { flex: 1 },
});
