import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { commonLocales, useFormatter, useTranslate } from '../../../../shared/i18n';
import { removeExtension } from '../../../../shared/lib';
import { useServices } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  Section,
  SegmentedControl,
  Sheet,
  SwitchRow,
  Text,
  TextButton,
} from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { IMAGES_PER_SHEET } from '../../model/pdf/layOutSheet';
import {
  getDefaultPageSize,
  PAGE_SIZES,
  PDF_QUALITIES,
  type PageSize,
  type PdfQuality,
} from '../../model/pdf/pdfOptions';
import type { Scan } from '../../model/scan';
import { NameField } from './NameField';
import { SizeEstimate } from './SizeEstimate';
import type { ScanOutput } from './useScanOutput';

/** The fields that the user has changed. */
interface FormEdits {
  typedName?: string;
  pageSize?: PageSize;
  quality?: PdfQuality;
}

interface SaveFormProps {
  draft: Scan;
  output: ScanOutput;
  editsStore: StoreApi<FormEdits>;
}

interface SaveSheetProps extends Omit<SaveFormProps, 'editsStore'> {
  isOpen: boolean;
  onClose: () => void;
}

function SaveForm({ draft, output, editsStore }: SaveFormProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDate } = useFormatter();
  const { clock, region } = useServices();
  // A Russian date ends with a full stop, which the extension would repeat.
  const date = formatDate(clock.getTime(), 'dayMonthYear').replace(/\.$/, '');
  const defaultName = draft.documentName ?? t('defaultName', { date });
  const {
    typedName = defaultName,
    pageSize = draft.pageSize ?? getDefaultPageSize(region.getSettings().countryCode),
    quality = draft.quality ?? 'standard',
  } = useStore(editsStore);
  const [layout, setLayout] = useState(draft.layout);
  const options = { layout, pageSize, quality };
  const request = { name: removeExtension(typedName.trim(), '.pdf') || defaultName, options };
  const sheetCount = Math.ceil(draft.pages.length / IMAGES_PER_SHEET[layout]);

  return (
    <>
      <Section title={tCommon('name')}>
        <NameField
          placeholder={defaultName}
          value={typedName}
          onChange={text => editsStore.setState({ typedName: text })}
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
          onChange={value => editsStore.setState({ pageSize: value })}
        />
      </Section>
      <Section title={t('quality')} gap={spacing.md}>
        <SegmentedControl
          label={t('quality')}
          values={PDF_QUALITIES}
          selectedValue={quality}
          getLabel={value => t(`quality.${value}`)}
          onChange={value => editsStore.setState({ quality: value })}
        />
        <Text variant="metadata" color="secondaryText" aria-live="polite">
          {t('pageCount', { count: sheetCount })}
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

/** Keeps the form's edits while closed, so that checking a page does not lose a typed name. */
export function SaveSheet({ isOpen, onClose, ...formProps }: SaveSheetProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const [editsStore] = useState(() => createStore<FormEdits>(() => ({})));
  if (!isOpen) return null;
  return (
    <Sheet title={t('savePdf')} onClose={onClose}>
      <SaveForm {...formProps} editsStore={editsStore} />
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
