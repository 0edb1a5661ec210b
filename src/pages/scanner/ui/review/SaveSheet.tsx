import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useFormatter, useTranslate } from '../../../../shared/i18n';
import { removeExtension } from '../../../../shared/lib';
import { useServices } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  MAX_NAME_LENGTH,
  Section,
  SegmentedControl,
  Sheet,
  SwitchRow,
  Text,
  TextButton,
  TextField,
} from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { getDefaultPageSize, PAGE_SIZES, PDF_QUALITIES } from '../../model/pdf/pdfOptions';
import type { Scan } from '../../model/scan';
import { SizeEstimate } from './SizeEstimate';
import type { ScanOutput } from './useScanOutput';

interface SaveFormProps {
  draft: Scan;
  output: ScanOutput;
}

function SaveForm({ draft, output }: SaveFormProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDate } = useFormatter();
  const { clock, region } = useServices();
  const defaultName =
    draft.documentName ?? t('defaultName', { date: formatDate(clock.getTime(), 'dayMonthYear') });
  const [typedName, setTypedName] = useState(defaultName);
  const [layout, setLayout] = useState(draft.layout);
  const [quality, setQuality] = useState(draft.quality ?? 'standard');
  const [pageSize, setPageSize] = useState(
    draft.pageSize ?? getDefaultPageSize(region.getSettings().countryCode),
  );
  const options = { layout, pageSize, quality };
  const request = { name: removeExtension(typedName.trim(), '.pdf') || defaultName, options };

  return (
    <>
      <Section title={tCommon('name')}>
        <TextField
          label={tCommon('name')}
          isLabelHidden
          hasPrompt
          suffix=".pdf"
          selectTextOnFocus
          enterKeyHint="done"
          maxLength={MAX_NAME_LENGTH}
          placeholder={defaultName}
          value={typedName}
          onChangeText={setTypedName}
        />
      </Section>
      {draft.layout === 'idCard' && (
        <SwitchRow
          title={t('idCard')}
          subtitle={t('idCardDetail')}
          isOn={layout === 'idCard'}
          onChange={isOn => setLayout(isOn ? 'idCard' : 'document')}
        />
      )}
      <Section title={t('pageSize')}>
        <SegmentedControl
          label={t('pageSize')}
          values={PAGE_SIZES}
          selectedValue={pageSize}
          getLabel={value => t(`pageSize.${value}`)}
          onChange={setPageSize}
        />
      </Section>
      <Section title={t('quality')} gap={spacing.md}>
        <SegmentedControl
          label={t('quality')}
          values={PDF_QUALITIES}
          selectedValue={quality}
          getLabel={value => t(`quality.${value}`)}
          onChange={setQuality}
        />
        <Text variant="metadata" color="secondaryText" aria-live="polite">
          {t('pageCount', { count: draft.pages.length })}
          {!output.isBusy && <SizeEstimate draft={draft} options={options} />}
        </Text>
      </Section>
      <View style={styles.actions}>
        <Button label={t('saveToFiles')} onPress={() => output.saveToFiles(request)} />
        <View style={styles.otherActions}>
          <TextButton label={t('saveToVault')} onPress={() => output.saveToVault(request)} />
          <TextButton label={t('shareAsImages')} onPress={() => output.shareAsImages(request)} />
        </View>
      </View>
    </>
  );
}

export function SaveSheet({
  onClose,
  ...formProps
}: SaveFormProps & { onClose: () => void }): ReactNode {
  const t = useTranslate(scannerLocales);
  return (
    <Sheet title={t('savePdf')} onClose={onClose}>
      <SaveForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginBottom: -spacing.md },
  otherActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.lg,
  },
});
