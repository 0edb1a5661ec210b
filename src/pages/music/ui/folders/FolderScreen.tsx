import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { useAppNavigation, type ScreenProps } from '../../../../shared/navigation';
import { ActionSheet, EmptyState, IconButton, QueryScreen, Screen } from '../../../../shared/ui';
import { MiniPlayer } from '../../../../widgets/mini-player';
import { musicLocales } from '../../locales';
import { useFolder } from '../../model/folderQueries';
import type { MusicFolder } from '../../model/folderRepository';
import { folderSortSetting } from '../../model/trackQueries';
import { SortButton } from '../tracks/SortButton';
import { TrackList } from '../tracks/TrackList';
import { useMusicImport } from '../useMusicImport';
import { useFolderMenu } from './useFolderMenu';

function FolderContent({ folder }: { folder: MusicFolder }): ReactNode {
  const t = useTranslate(musicLocales);
  const navigation = useAppNavigation();
  const [isAdding, setIsAdding] = useState(false);
  const { openMenu, menuSheets } = useFolderMenu(navigation.goBack);
  const { importActions, importDialog } = useMusicImport(folder.name);
  const openEditor = (): void => navigation.navigate('MusicFolderEditor', { folderId: folder.id });

  return (
    <Screen
      title={folder.name}
      isUserTitle
      layout="fullBleed"
      actions={
        <>
          <SortButton setting={folderSortSetting} />
          <IconButton icon="plus" label={t('addMusic')} onPress={() => setIsAdding(true)} />
          <IconButton
            icon="more-vertical"
            label={t('actionsFor', { name: folder.name })}
            onPress={() => openMenu(folder)}
          />
        </>
      }
      bottomBar={<MiniPlayer />}
    >
      <TrackList
        filter={{ folderId: folder.id }}
        sortSetting={folderSortSetting}
        emptyState={
          <EmptyState
            icon="content-files-folder-open"
            message={t('emptyFolder')}
            onAdd={() => setIsAdding(true)}
          />
        }
      />
      {isAdding && (
        <ActionSheet
          title={t('addMusic')}
          actions={[
            { icon: 'checkbox-on', label: t('chooseSongs'), onPress: openEditor },
            ...importActions,
          ]}
          onClose={() => setIsAdding(false)}
        />
      )}
      {menuSheets}
      {importDialog}
    </Screen>
  );
}

export default function FolderScreen({ route }: ScreenProps<'MusicFolder'>): ReactNode {
  const t = useTranslate(musicLocales);
  return (
    <QueryScreen title={t('title')} query={useFolder(route.params.folderId)}>
      {folder => <FolderContent folder={folder} />}
    </QueryScreen>
  );
}
