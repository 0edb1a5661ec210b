import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import type { ScreenProps } from '../../../../shared/navigation';
import { EmptyState, IconButton, LoadingState, QueryContent, Screen } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import type { Scan } from '../../model/scan';
import { useDraft } from '../../model/scanQueries';
import { LeaveScanGuard } from '../LeaveScanGuard';
import { withDraftGate } from '../withDraftGate';
import { FilterPicker } from './FilterPicker';
import { PageToolbar } from './PageToolbar';
import { ReviewButtons } from './ReviewButtons';
import { ReviewPager } from './ReviewPager';
import { SaveSheet } from './SaveSheet';
import { useScanOutput, type ScanOutput } from './useScanOutput';

interface PageReviewProps extends ScreenProps<'ScannerReview'> {
  draft: Scan;
  output: ScanOutput;
  onAddPage: () => void;
}

function PageReview({ draft, output, onAddPage, navigation, route }: PageReviewProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const { pages } = draft;
  const pageIndex = Math.max(
    0,
    pages.findIndex(({ id }) => id === route.params?.pageId),
  );
  const showPage = (index: number): void => navigation.setParams({ pageId: pages.at(index)?.id });

  return (
    <Screen
      title={t('pageTitle', { number: pageIndex + 1, total: pages.length })}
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
          <ReviewButtons onAddPage={onAddPage} onSave={() => setIsSaveSheetOpen(true)} />
        </>
      }
    >
      <ReviewPager pages={pages} pageIndex={pageIndex} onShowPage={showPage} />
      <SaveSheet
        isOpen={isSaveSheetOpen}
        draft={draft}
        output={output}
        onClose={() => setIsSaveSheetOpen(false)}
      />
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

export default withDraftGate(ReviewScreen);
