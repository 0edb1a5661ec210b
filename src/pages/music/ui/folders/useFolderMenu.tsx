import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { ActionSheet } from '../../../../shared/ui';
import { musicLocales } from '../../locales';
import { useDeleteFolder, useDeleteFolderWithTracks } from '../../model/folderQueries';
import type { MusicFolder } from '../../model/folderRepository';
import { useDeleteAction } from '../useDeleteAction';
import { FolderNameSheet } from './FolderNameSheet';

interface OpenSheet {
  kind: 'menu' | 'rename';
  folder: MusicFolder;
}

interface FolderMenu {
  openMenu: (folder: MusicFolder) => void;
  /** Render it anywhere in the screen. */
  menuSheets: ReactNode;
}

export function useFolderMenu(onDeleted?: () => void): FolderMenu {
  const t = useTranslate(musicLocales);
  const tCommon = useTranslate(commonLocales);
  const buildDeleteAction = useDeleteAction(
    t('deleteFolderMessage'),
    useDeleteFolder(onDeleted).mutate,
  );
  const buildDeleteAllAction = useDeleteAction(
    t('deleteWithSongsMessage'),
    useDeleteFolderWithTracks(onDeleted).mutate,
  );
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  function renderSheet({ kind, folder }: OpenSheet): ReactNode {
    if (kind === 'rename') return <FolderNameSheet folder={folder} onClose={closeSheet} />;
    const deleteAllAction = {
      ...buildDeleteAllAction(folder.id, folder.name),
      label: t('deleteWithSongs'),
    };
    return (
      <ActionSheet
        title={folder.name}
        isUserTitle
        actions={[
          {
            icon: 'pencil',
            label: tCommon('rename'),
            onPress: () => setSheet({ kind: 'rename', folder }),
          },
          buildDeleteAction(folder.id, folder.name),
          ...(folder.trackCount > 0 ? [deleteAllAction] : []),
        ]}
        onClose={closeSheet}
      />
    );
  }

  return {
    openMenu: folder => setSheet({ kind: 'menu', folder }),
    menuSheets: sheet && renderSheet(sheet),
  };
}
