import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useTranslate } from '../../../../shared/i18n';
import { defineSetting, useSetting } from '../../../../shared/storage';
import { spacing } from '../../../../shared/theme';
import { Chip, SegmentedControl, useIsLargeText } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { useChangeDraft, useDraft } from '../../model/scanQueries';
import { setDraftLayout } from '../../model/scanRepository';

const CAPTURE_MODES = ['auto', 'manual'] as const;

export const captureModeSetting = defineSetting(
  'scanner.captureMode',
  z.enum(CAPTURE_MODES),
  'auto',
);

function IdCardChip(): ReactNode {
  const t = useTranslate(scannerLocales);
  const isLargeText = useIsLargeText();
  const isIdCard = useDraft().data?.layout === 'idCard';
  const { mutate: changeDraft } = useChangeDraft();
  const nextLayout = isIdCard ? 'document' : 'idCard';
  return (
    <Chip
      role="checkbox"
      icon="card-id"
      label={t('idCard')}
      // A second row would take its height from the viewfinder.
      isLabelHidden={isLargeText}
      isSelected={isIdCard}
      onPress={() => changeDraft(transaction => setDraftLayout(transaction, nextLayout))}
    />
  );
}

export function CaptureOptions({ isRetaking }: { isRetaking: boolean }): ReactNode {
  const t = useTranslate(scannerLocales);
  const [captureMode, setCaptureMode] = useSetting(captureModeSetting);
  return (
    <View style={styles.root}>
      <View style={styles.modeControl}>
        <SegmentedControl
          label={t('captureMode')}
          values={CAPTURE_MODES}
          selectedValue={captureMode}
          getLabel={mode => t(`captureMode.${mode}`)}
          onChange={setCaptureMode}
        />
      </View>
      {!isRetaking && <IdCardChip />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  // Leaves room for the longest translation of "ID card" in a window of 320 points.
  modeControl: { minWidth: '50%' },
});
