import sumBy from 'lodash-es/sumBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import { Button, Dialog, Text } from '../../../shared/ui';
import { contactsLocales } from '../locales';
import type { ContactImportReport } from '../model/importContacts';

const MAX_LISTED_FAILURE_COUNT = 100;

function FailureList({ reports }: { reports: ContactImportReport[] }): ReactNode {
  const t = useTranslate(contactsLocales);
  const styles = useStyles();
  const failures = reports.flatMap(report =>
    report.failures.map(failure => ({ ...failure, fileName: report.fileName })),
  );
  if (failures.length === 0) return null;
  return (
    <View style={styles.failures}>
      <Text variant="smallStrong" color="danger">
        {t('skippedCount', { count: failures.length })}
      </Text>
      {failures
        .slice(0, MAX_LISTED_FAILURE_COUNT)
        .map(({ cardNumber, fileName, reason }, index) => (
          <View key={index} accessible>
            <Text variant="smallStrong">{t('cardPosition', { number: cardNumber, fileName })}</Text>
            <Text variant="small" color="secondaryText">
              {t(`cardFailure.${reason}`)}
            </Text>
          </View>
        ))}
    </View>
  );
}

interface ImportReportDialogProps {
  reports: ContactImportReport[];
  onClose: () => void;
}

export function ImportReportDialog({ reports, onClose }: ImportReportDialogProps): ReactNode {
  const t = useTranslate(contactsLocales);
  const tCommon = useTranslate(commonLocales);
  const duplicateCount = sumBy(reports, report => report.duplicateCount);
  return (
    <Dialog
      title={t('addedCount', { count: sumBy(reports, report => report.addedIds.length) })}
      message={duplicateCount > 0 ? t('duplicateCount', { count: duplicateCount }) : undefined}
      content={<FailureList reports={reports} />}
      onClose={onClose}
    >
      <Button label={tCommon('ok')} onPress={onClose} />
    </Dialog>
  );
}

const useStyles = createStyleHook(colors => ({
  failures: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
