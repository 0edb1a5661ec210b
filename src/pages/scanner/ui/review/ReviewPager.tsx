import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { Pager, ZoomableView } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import type { ScanPage } from '../../model/scan';
import { PagePreview } from '../PagePreview';

const NEIGHBOR_PAGE_WIDTH = 38;

interface ReviewPagerProps {
  pages: ScanPage[];
  pageIndex: number;
  onShowPage: (pageIndex: number) => void;
}

export function ReviewPager({ pages, pageIndex, onShowPage }: ReviewPagerProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const [isZoomed, setIsZoomed] = useState(false);
  const pageId = pages[pageIndex].id;
  useEffect(() => setIsZoomed(false), [pageId]);
  const neighborStyle = [styles.neighborCell, isZoomed && styles.hiddenCell];

  function renderPage(index: number): ReactNode {
    const isCurrent = index === pageIndex;
    return (
      <View key={pages[index].id} style={[styles.cell, !isCurrent && neighborStyle]}>
        <ZoomableView isZoomed={isCurrent && isZoomed} onZoomChange={setIsZoomed}>
          <View style={styles.page}>
            <PagePreview
              key={pages[index].previewPath}
              page={pages[index]}
              size="full"
              isEmphasized={isCurrent}
            />
          </View>
        </ZoomableView>
      </View>
    );
  }

  return (
    <Pager
      label={t('pagePosition', { number: pageIndex + 1, total: pages.length })}
      pageCount={pages.length}
      pageIndex={pageIndex}
      onPageChange={onShowPage}
      isSwipeEnabled={!isZoomed}
      sideInset={NEIGHBOR_PAGE_WIDTH}
      renderPage={renderPage}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  neighborCell: { opacity: 0.6, pointerEvents: 'none' },
  hiddenCell: { opacity: 0 },
  page: { flex: 1, paddingHorizontal: 10, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
