import { useState, type ReactNode } from 'react';
import { getTranslate, useTranslate } from '../../../shared/i18n';
import {
  MessageState,
  NoResultsState,
  QueryContent,
  Screen,
  SearchField,
  TextButton,
  VirtualList,
} from '../../../shared/ui';
import { searchLocales } from '../locales';
import type { SearchRow } from '../model/searchTools';
import { ResultRow } from './ResultRow';
import { useSearch } from './useSearch';

function getToolTitle({ tool }: SearchRow): string {
  return getTranslate(tool.locales)('title');
}

function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const t = useTranslate(searchLocales);
  const { rows, showMore } = useSearch(searchText);
  if (rows.data?.length === 0) return <NoResultsState query={searchText} />;
  return (
    <QueryContent query={rows}>
      {items => (
        <VirtualList
          items={items}
          getKey={({ kind, tool, id }) => [kind, tool.id, id].join()}
          getGroupTitle={row => (row.kind === 'tool' ? t('tools') : getToolTitle(row))}
          renderItem={row => (
            <>
              <ResultRow row={row} searchText={searchText} />
              {row.hasMore && (
                <TextButton
                  label={t('showMore')}
                  accessibilityLabel={t('showMoreOf', { tool: getToolTitle(row) })}
                  onPress={() => showMore(row.tool)}
                />
              )}
            </>
          )}
        />
      )}
    </QueryContent>
  );
}

export default function SearchScreen(): ReactNode {
  const t = useTranslate(searchLocales);
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  return (
    <Screen
      title={t('title')}
      layout="fullBleed"
      subheader={
        <SearchField
          autoFocus
          label={t('searchEverything')}
          value={typedText}
          onChangeText={setTypedText}
        />
      }
    >
      {searchText === '' ? (
        <MessageState icon="interface-essential-search-1" message={t('hint')} />
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </Screen>
  );
}
