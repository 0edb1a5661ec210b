import type { ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { normalizeSearchText, splitSearchTerms } from '../../../../shared/lib';
import { useAppNavigation } from '../../../../shared/navigation';
import { Chip, EmptyState, NoResultsState, QueryContent, VirtualList } from '../../../../shared/ui';
import { musicLocales } from '../../locales';
import { useFolders } from '../../model/folderQueries';
import type { MusicFolder } from '../../model/folderRepository';
import { LibraryRow } from '../LibraryRow';
import { ListHeader } from '../ListHeader';
import { useFolderMenu } from './useFolderMenu';

interface FolderListProps {
  searchText: string;
  onAdd: () => void;
}

function filterFolders(folders: MusicFolder[], searchText: string): MusicFolder[] {
  const terms = splitSearchTerms(searchText);
  return folders.filter(({ name }) =>
    terms.every(term => normalizeSearchText(name).includes(term)),
  );
}

export function FolderList({ searchText, onAdd }: FolderListProps): ReactNode {
  const t = useTranslate(musicLocales);
  const navigation = useAppNavigation();
  const query = useFolders();
  const { openMenu, menuSheets } = useFolderMenu();

  function renderFolders(allFolders: MusicFolder[]): ReactNode {
    if (allFolders.length === 0)
      return <EmptyState icon="content-files-folder-open" message={t('noFolders')} onAdd={onAdd} />;
    const folders = filterFolders(allFolders, searchText);
    if (folders.length === 0) return <NoResultsState query={searchText} />;
    return (
      <VirtualList
        items={folders}
        getKey={({ id }) => id}
        ListHeaderComponent={
          <ListHeader countText={t('folderCount', { count: folders.length })}>
            <Chip icon="folder-plus" label={t('newFolder')} onPress={onAdd} />
          </ListHeader>
        }
        renderItem={folder => (
          <LibraryRow
            icon="folder"
            title={folder.name}
            subtitle={t('songCount', { count: folder.trackCount })}
            onPress={() => navigation.navigate('MusicFolder', { folderId: folder.id })}
            onOpenMenu={() => openMenu(folder)}
          />
        )}
      />
    );
  }

  return (
    <>
      <QueryContent query={query}>{renderFolders}</QueryContent>
      {menuSheets}
    </>
  );
}
