import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import { Button, Screen, Text, usePlayHaptic } from '../../../shared/ui';
import { scannerLocales } from '../locales';
import { setPageOrder } from '../model/pageRepository';
import type { ScanPage } from '../model/scan';
import { useChangeDraft, useDraft } from '../model/scanQueries';
import { PagePreview } from './PagePreview';
import { useThumbnailWindow } from './useThumbnailWindow';
import { withDraftGate } from './withDraftGate';

// Two rows of two pages fill the screen.
const MAX_TWO_COLUMN_PAGE_COUNT = 4;

interface PageCellProps {
  pages: ScanPage[];
  page: ScanPage;
  hasThumbnail: boolean;
  onOpen: () => void;
  onReorder: (pages: ScanPage[]) => void;
}

function PageCell({ pages, page, hasThumbnail, onOpen, onReorder }: PageCellProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const pageIndex = pages.findIndex(({ id }) => id === page.id);

  function movePage(offset: number): void {
    const reorderedPages = pages.filter(({ id }) => id !== page.id);
    reorderedPages.splice(Math.max(0, pageIndex + offset), 0, page);
    onReorder(reorderedPages);
  }

  return (
    <Sortable.Touchable onTap={onOpen}>
      <View
        accessible
        role="button"
        aria-label={t('pagePosition', { number: pageIndex + 1, total: pages.length })}
        accessibilityActions={[
          { name: 'activate' },
          { name: 'moveEarlier', label: t('moveEarlier') },
          { name: 'moveLater', label: t('moveLater') },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'activate') onOpen();
          else movePage(actionName === 'moveEarlier' ? -1 : 1);
        }}
        style={styles.cell}
      >
        <View style={styles.preview}>
          {hasThumbnail && <PagePreview page={page} size="thumbnail" />}
        </View>
        <Text variant="caption" align="center">
          {pageIndex + 1}
        </Text>
      </View>
    </Sortable.Touchable>
  );
}

function PageOrderScreen({ navigation }: ScreenProps<'ScannerPages'>): ReactNode {
  const t = useTranslate(scannerLocales);
  const tCommon = useTranslate(commonLocales);
  const playHaptic = usePlayHaptic();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const pages = useDraft().data?.pages ?? [];
  const { mutate: changeDraft } = useChangeDraft();
  const { isInWindow, handleScroll } = useThumbnailWindow(pages.length);
  const [draggedPageId, setDraggedPageId] = useState<string | null>(null);

  function saveOrder(orderedPages: ScanPage[]): void {
    changeDraft(transaction => setPageOrder(transaction, orderedPages));
  }

  return (
    <Screen
      title={t('pages')}
      layout="fullBleed"
      footer={<Button label={tCommon('done')} onPress={() => navigation.goBack()} />}
    >
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.grid}
      >
        <Text variant="small" color="secondaryText">
          {t('reorderHint')}
        </Text>
        <Sortable.Grid
          columns={pages.length <= MAX_TWO_COLUMN_PAGE_COUNT ? 2 : 3}
          columnGap={spacing.md}
          rowGap={spacing.md}
          scrollableRef={scrollRef}
          data={pages}
          itemEntering={null}
          itemExiting={null}
          onDragStart={({ key }) => {
            playHaptic('impact');
            setDraggedPageId(key);
          }}
          onDragEnd={({ data }) => saveOrder(data)}
          renderItem={({ item, index }) => (
            <PageCell
              pages={pages}
              page={item}
              hasThumbnail={isInWindow(index) || item.id === draggedPageId}
              onOpen={() => navigation.popTo('ScannerReview', { pageId: item.id })}
              onReorder={saveOrder}
            />
          )}
        />
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  cell: { gap: spacing.xs },
  preview: { aspectRatio: 1 / Math.SQRT2 },
});

export default withDraftGate(PageOrderScreen);
