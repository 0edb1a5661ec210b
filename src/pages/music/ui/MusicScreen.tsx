import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  ActionSheet,
  Button,
  EmptyState,
  IconButton,
  MessageState,
  Screen,
  SearchField,
  SegmentedControl,
  useBackHandler,
} from '../../../shared/ui';
import { MiniPlayer } from '../../../widgets/mini-player';
import { musicLocales } from '../locales';
import { songSortSetting } from '../model/trackQueries';
import { FolderList } from './folders/FolderList';
import { FolderNameSheet } from './folders/FolderNameSheet';
import { SortButton } from './tracks/SortButton';
import { TrackList } from './tracks/TrackList';
import { useMusicImport } from './useMusicImport';

const TABS = ['songs', 'favorites', 'folders'] as const;

type Tab = (typeof TABS)[number];

export default function MusicScreen({ navigation, route }: ScreenProps<'Music'>): ReactNode {
  const t = useTranslate(musicLocales);
  const tCommon = useTranslate(commonLocales);
  const [selectedTab, setSelectedTab] = useState<Tab>('songs');
  // Null while the search field is closed.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'add' | 'newFolder' | null>(null);
  const { importActions, importDialog } = useMusicImport();

  // The songs that a toast or a search result opened are shown whatever was selected or typed.
  const trackIds = route.params?.trackIds;
  const tab = trackIds ? 'songs' : selectedTab;
  const searchText = trackIds ? null : typedText;
  const closeSheet = (): void => setOpenSheet(null);
  useBackHandler(searchText !== null, () => setTypedText(null));

  function showTab(newTab: Tab, newSearchText: string | null = searchText): void {
    navigation.setParams({ trackIds: undefined });
    setSelectedTab(newTab);
    setTypedText(newSearchText);
  }

  function renderEmptyState(): ReactNode {
    if (tab === 'favorites')
      return <MessageState icon="interface-essential-heart-favorite" message={t('noFavorites')} />;
    if (!trackIds)
      return (
        <EmptyState
          icon="music-walkman-cassette"
          message={t('noSongs')}
          onAdd={() => setOpenSheet('add')}
        />
      );
    return (
      <MessageState icon="music-walkman-cassette" message={tCommon('recordMissing')}>
        <Button label={t('showAll')} onPress={() => showTab('songs')} />
      </MessageState>
    );
  }

  return (
    <Screen
      title={t('title')}
      layout="fullBleed"
      actions={
        <>
          {tab !== 'folders' && <SortButton setting={songSortSetting} />}
          <IconButton
            icon="search"
            label={tCommon('search')}
            isSelected={searchText !== null}
            onPress={() => showTab(tab, searchText === null ? '' : null)}
          />
          <IconButton icon="plus" label={t('addMusic')} onPress={() => setOpenSheet('add')} />
        </>
      }
      subheader={
        <>
          <SegmentedControl
            role="tab"
            label={t('title')}
            values={TABS}
            selectedValue={tab}
            getLabel={value => t(value)}
            onChange={showTab}
          />
          {searchText !== null && (
            <SearchField
              label={t('searchMusic')}
              autoFocus
              value={searchText}
              onChangeText={setTypedText}
            />
          )}
        </>
      }
      bottomBar={<MiniPlayer />}
    >
      {tab === 'folders' ? (
        <FolderList searchText={searchText ?? ''} onAdd={() => setOpenSheet('newFolder')} />
      ) : (
        <TrackList
          key={`${tab}:${trackIds?.[0]}`}
          filter={{ searchText: searchText ?? '', isFavorite: tab === 'favorites', trackIds }}
          sortSetting={songSortSetting}
          emptyState={renderEmptyState()}
          onShowAll={trackIds && (() => showTab('songs'))}
        />
      )}
      {openSheet === 'add' && (
        <ActionSheet
          title={t('addMusic')}
          actions={[
            ...importActions,
            {
              icon: 'folder-plus',
              label: t('newFolder'),
              onPress: () => setOpenSheet('newFolder'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'newFolder' && (
        <FolderNameSheet
          onSaved={folderId => navigation.navigate('MusicFolder', { folderId })}
          onClose={closeSheet}
        />
      )}
      {importDialog}
    </Screen>
  );
}
