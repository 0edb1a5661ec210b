import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import type { ScreenProps } from '../../../../shared/navigation';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  LoadingState,
  Pager,
  QueryContent,
  Screen,
} from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import type { Scan } from '../../model/scan';
import { useDraft } from '../../model/scanQueries';
import { LeaveScanGuard } from '../LeaveScanGuard';
import { PagePreview } from '../PagePreview';
import { withDraftGate } from '../withDraftGate';
import { FilterPicker } from './FilterPicker';
import { PageToolbar } from './PageToolbar';
import { SaveSheet } from './SaveSheet';
import { useScanOutput, type ScanOutput } from './useScanOutput';

const NEIGHBOR_PAGE_WIDTH = 38;
// In a narrower window, a translation of "Save PDF" would push its button onto a second row.
const MIN_WIDTH_FOR_FULL_LABEL = 375;

interface PageReviewProps extends ScreenProps<'ScannerReview'> {
  draft: Scan;
  output: ScanOutput;
  onAddPage: () => void;
}

function PageReview({ draft, output, onAddPage, navigation, route }: PageReviewProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const tCommon = useTranslate(commonLocales);
  const { width } = useWindowDimensions();
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const { pages } = draft;
  const pageIndex = Math.max(
    0,
    pages.findIndex(({ id }) => id === route.params?.pageId),
  );
  const position = { number: pageIndex + 1, total: pages.length };
  const saveLabel = width < MIN_WIDTH_FOR_FULL_LABEL ? tCommon('save') : t('savePdf');
  const showPage = (index: number): void => navigation.setParams({ pageId: pages.at(index)?.id });

  return (
    <Screen
      title={t('pageTitle', position)}
      layout="fullBleed"
      actions={
        <IconButton
          icon="grid-2x2-2"
          label={t('reorderPages')}
          onPress={() => navigation.navigate('ScannerPages')}
        />
      }
      footer={
        <>
          <FilterPicker key={pages[pageIndex].id} page={pages[pageIndex]} />
          <PageToolbar pages={pages} pageIndex={pageIndex} onShowPage={showPage} />
          <ButtonRow>
            <Button
              variant="secondary"
              icon="plus"
              label={t('page')}
              accessibilityLabel={t('addPage')}
              onPress={onAddPage}
            />
            <Button label={saveLabel} onPress={() => setIsSaveSheetOpen(true)} />
          </ButtonRow>
        </>
      }
    >
      <Pager
        label={t('pagePosition', position)}
        pageCount={pages.length}
        pageIndex={pageIndex}
        onPageChange={showPage}
        sideInset={NEIGHBOR_PAGE_WIDTH}
        renderPage={index => (
          <View
            key={pages[index].id}
            style={[styles.page, index !== pageIndex && styles.neighborPage]}
          >
            <PagePreview page={pages[index]} size="full" isEmphasized={index === pageIndex} />
          </View>
        )}
      />
      {isSaveSheetOpen && (
        <SaveSheet draft={draft} output={output} onClose={() => setIsSaveSheetOpen(false)} />
      )}
    </Screen>
  );
}

function ReviewScreen(props: ScreenProps<'ScannerReview'>): ReactNode {
  const t = useTranslate(scannerLocales);
  const draft = useDraft();
  const output = useScanOutput();
  const isWorking = useIsMutating() > 0;
  const openCamera = (): void =>
    props.navigation.navigate('ScannerCapture', undefined, { pop: true });
  return (
    <>
      {draft.data?.pages.length ? (
        <PageReview {...props} draft={draft.data} output={output} onAddPage={openCamera} />
      ) : (
        <Screen title={t('title')} layout="fullBleed">
          <QueryContent query={draft}>
            {() =>
              isWorking ? (
                <LoadingState />
              ) : (
                <EmptyState icon="scanner" message={t('noPages')} onAdd={openCamera} />
              )
            }
          </QueryContent>
        </Screen>
      )}
      {output.progressDialog}
      <LeaveScanGuard />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: 10, paddingTop: spacing.xs, paddingBottom: spacing.md },
  neighborPage: { opacity: 0.6 },
});

export default withDraftGate(ReviewScreen);
