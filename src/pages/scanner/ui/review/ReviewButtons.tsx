import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { Button, IconButton, useTextScaledWidth } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';

// Window widths, at the default text size, at which every translation fits on one row. A second
// row would take its height from the page.
const MIN_WIDTH_FOR_FULL_SAVE_LABEL = 375;
const MIN_WIDTH_FOR_ADD_LABEL = 320;

interface ReviewButtonsProps {
  onAddPage: () => void;
  onSave: () => void;
}

export function ReviewButtons({ onAddPage, onSave }: ReviewButtonsProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const tCommon = useTranslate(commonLocales);
  const scaledWidth = useTextScaledWidth();
  const saveLabel = scaledWidth < MIN_WIDTH_FOR_FULL_SAVE_LABEL ? tCommon('save') : t('savePdf');
  return (
    <View style={styles.root}>
      {scaledWidth < MIN_WIDTH_FOR_ADD_LABEL ? (
        <IconButton variant="filled" icon="plus" label={t('addPage')} onPress={onAddPage} />
      ) : (
        <Button
          variant="secondary"
          icon="plus"
          label={t('page')}
          accessibilityLabel={t('addPage')}
          onPress={onAddPage}
        />
      )}
      <Button label={saveLabel} onPress={onSave} style={styles.saveButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  saveButton: { flexGrow: 1 },
});
