import { useState, type ComponentType, type ReactNode } from 'react';
import {
  getReaderRoute,
  useReadingItemCount,
  useReadingItems,
  type ReadingItem,
} from '../../../entities/reading-item';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useAppNavigation, useOpenRoute } from '../../../shared/navigation';
import { isListEmpty } from '../../../shared/storage';
import {
  Button,
  EmptyState,
  IconButton,
  MessageState,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  useBackHandler,
  type IconName,
} from '../../../shared/ui';
import { readingListLocales } from '../locales';
import { KeepReadingPanel } from './KeepReadingPanel';
import { ListCaption } from './ListCaption';
import { useItemMenu } from './useItemMenu';
import { useReadingImport, type ReadingImportOptions } from './useReadingImport';

export interface ReadingCellProps {
  item: ReadingItem;
  menuButton: ReactNode;
  onOpen: () => void;
  onOpenMenu: () => void;
}

interface ReadingListScreenProps extends ReadingImportOptions {
  icon: IconName;
  labels: { empty: string; search: string; import: string };
  formatCount: (count: number) => string;
  /** Limits the list to the items that were just imported. */
  itemIds?: string[];
  grid?: { columnCount: number; gap: number };
  Cell: ComponentType<ReadingCellProps>;
}

function isInProgress({ progress }: ReadingItem): boolean {
  return progress !== null && progress < 1;
}

/** The books or the articles, with search, import, rename and delete. */
export function ReadingListScreen({
  icon,
  labels,
  formatCount,
  itemIds,
  grid,
  Cell,
  ...importOptions
}: ReadingListScreenProps): ReactNode {
  const t = useTranslate(readingListLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const openRoute = useOpenRoute();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const filter = { kind: importOptions.importer.kind, searchText: searchText ?? '', itemIds };
  const items = useReadingItems(filter);
  const { data: count } = useReadingItemCount(filter);
  const { openMenu, menuSheets } = useItemMenu();
  const { importFiles, importDialog } = useReadingImport(importOptions);
  useBackHandler(searchText !== null, () => setSearchText(null));

  const isFiltered = filter.searchText !== '' || itemIds !== undefined;
  const hasNoItems = isListEmpty(items, isFiltered);
  const currentItem = isFiltered ? undefined : items.data?.find(isInProgress);
  const openItem = ({ id }: ReadingItem): void => openRoute(getReaderRoute(filter.kind, id));
  const showAll = (): void => navigation.setParams({ itemIds: undefined });

  function renderEmptyState(): ReactNode {
    if (hasNoItems) return <EmptyState icon={icon} message={labels.empty} onAdd={importFiles} />;
    if (filter.searchText !== '') return <NoResultsState query={filter.searchText} />;
    return (
      itemIds && (
        <MessageState icon={icon} message={tCommon('recordMissing')}>
          <Button label={t('showAll')} onPress={showAll} />
        </MessageState>
      )
    );
  }

  const listControls = {
    actions: (
      <IconButton
        icon="search"
        label={tCommon('search')}
        isSelected={searchText !== null}
        onPress={() => setSearchText(searchText === null ? '' : null)}
      />
    ),
    subheader: searchText !== null && (
      <SearchField
        label={labels.search}
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
      />
    ),
    floatingAction: (
      <IconButton variant="floating" icon="plus" label={labels.import} onPress={importFiles} />
    ),
  };

  return (
    <Screen title={importOptions.title} layout="fullBleed" {...(!hasNoItems && listControls)}>
      <PagedList
        query={items}
        grid={grid}
        getKey={({ id }) => id}
        ListHeaderComponent={
          <>
            {currentItem && (
              <KeepReadingPanel
                item={currentItem}
                icon={icon}
                onPress={() => openItem(currentItem)}
              />
            )}
            <ListCaption
              countText={count === undefined ? '' : formatCount(count)}
              onShowAll={itemIds && showAll}
            />
          </>
        }
        renderItem={item => (
          <Cell
            item={item}
            onOpen={() => openItem(item)}
            onOpenMenu={() => openMenu(item)}
            menuButton={
              <IconButton
                icon="more-vertical"
                color="secondaryText"
                label={t('actionsFor', { name: item.title })}
                onPress={() => openMenu(item)}
              />
            }
          />
        )}
        emptyState={renderEmptyState()}
      />
      {menuSheets}
      {importDialog}
    </Screen>
  );
}
