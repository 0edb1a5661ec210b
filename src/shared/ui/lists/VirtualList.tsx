import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQueryResult } from '../../storage';
import { sizes, spacing } from '../../theme';
import { QueryContent } from '../states/QueryContent';
import { GroupHeader } from './GroupHeader';

// A row added at the top must come into view, instead of the old first row staying in place.
const UNANCHORED_POSITION = { disabled: true };

interface VirtualListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
  | 'initialScrollIndex'
  | 'getItemType'
  | 'renderScrollComponent'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** A header is shown wherever the result differs from that of the previous item. */
  getGroupTitle?: (item: Item) => string;
  /** Lays the items out in columns, with `gap` between cells. */
  grid?: { columnCount: number; gap: number };
}

/** A recycling list that adds the gutter itself, for a `Screen` whose layout is 'fullBleed'. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  getGroupTitle,
  grid,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const cellInset = grid ? grid.gap / 2 : spacing.gutter;
  const insetStyle = { paddingHorizontal: cellInset };

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const groupTitle = getGroupTitle?.(item);
    const previousItem = index > 0 ? items.at(index - 1) : undefined;
    const isFirstInGroup =
      previousItem === undefined || groupTitle !== getGroupTitle?.(previousItem);
    return (
      <View style={[insetStyle, grid && { paddingBottom: grid.gap }]}>
        {groupTitle !== undefined && isFirstInGroup && <GroupHeader title={groupTitle} />}
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <View style={[styles.root, { paddingHorizontal: spacing.gutter - cellInset }]}>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={getKey}
        renderItem={renderCell}
        numColumns={grid?.columnCount}
        ListHeaderComponentStyle={insetStyle}
        ListFooterComponentStyle={insetStyle}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={UNANCHORED_POSITION}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

interface PagedListProps<Item> extends Omit<VirtualListProps<Item>, 'items' | 'onEndReached'> {
  query: PagedQueryResult<Item>;
  emptyState: ReactNode;
}

/** Shows a `usePagedStoreQuery` in each of its states, and loads more rows near the end. */
export function PagedList<Item>({
  query,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <QueryContent query={query}>
      {items =>
        items.length === 0 ? (
          emptyState
        ) : (
          <VirtualList {...listProps} items={items} onEndReached={loadNextPage} />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  // The last row can scroll clear of the floating button.
  content: { paddingBottom: sizes.floatingButton + spacing.xxl },
});
