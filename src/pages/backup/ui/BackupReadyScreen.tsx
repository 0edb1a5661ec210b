import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import {
  Button,
  ButtonRow,
  Icon,
  LoadingState,
  Notice,
  Panel,
  Screen,
  Text,
} from '../../../shared/ui';
import { backupLocales } from '../locales';
import { BackupFileSummary } from './BackupFileSummary';
import type { CreatedBackup } from './useBackupCreation';
import { useBackupDelivery } from './useBackupDelivery';

// In text-scaled points.
const MIN_HEIGHT_FOR_LARGE_ICON = 660;

function DeliveryStatus({ isDelivered }: { isDelivered: boolean }): ReactNode {
  const t = useTranslate(backupLocales);
  const { height, fontScale } = useWindowDimensions();
  const icon = isDelivered ? 'interface-essential-lock-shield' : 'interface-essential-floppy-disk';
  return (
    <View aria-live="polite" style={styles.status}>
      <Icon name={icon} size={height / fontScale < MIN_HEIGHT_FOR_LARGE_ICON ? 48 : 96} />
      <Text variant="subheading" align="center" role="heading">
        {t(isDelivered ? 'deliveredTitle' : 'readyTitle')}
      </Text>
      <Text variant="small" color="secondaryText" align="center">
        {t(isDelivered ? 'deliveredMessage' : 'readyMessage')}
      </Text>
    </View>
  );
}

export function BackupReadyScreen({ backup }: { backup: CreatedBackup }): ReactNode {
  const t = useTranslate(backupLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const { deliverBackup, isPending, isDelivered } = useBackupDelivery(backup);

  const footer = (
    <>
      <ButtonRow isEvenlySized>
        <Button
          variant="secondary"
          label={t('saveTo')}
          isDisabled={isPending}
          onPress={() => deliverBackup('export')}
        />
        <Button
          variant={isDelivered ? 'secondary' : 'primary'}
          label={tCommon('share')}
          isDisabled={isPending}
          onPress={() => deliverBackup('share')}
        />
      </ButtonRow>
      {isDelivered && (
        <Button
          label={tCommon('done')}
          isDisabled={isPending}
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <Screen title={t('backupTitle')} footer={footer}>
      {isPending ? <LoadingState /> : <DeliveryStatus isDelivered={isDelivered} />}
      <Panel>
        <BackupFileSummary file={backup.file} />
      </Panel>
      {!backup.summary.includesProtectedData && <Notice message={t('partialBackup')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
