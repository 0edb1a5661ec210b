import { useState, type ReactNode } from 'react';
import type { Track } from '../../../../entities/track';
import { usePlayer } from '../../../../features/play-audio';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { ActionSheet, NameSheet, useToast, type SheetAction } from '../../../../shared/ui';
import { musicLocales } from '../../locales';
import { useSetFolderMembership } from '../../model/folderQueries';
import { useDeleteTrack, useUpdateTrack } from '../../model/trackQueries';
import { FolderChoiceSheet } from '../folders/FolderChoiceSheet';
import { useDeleteAction } from '../useDeleteAction';

interface OpenSheet {
  kind: 'menu' | 'rename' | 'folders';
  track: Track;
}

interface TrackMenu {
  openMenu: (track: Track) => void;
  /** Render it anywhere in the screen. */
  menuSheets: ReactNode;
}

/** `folderId` is the folder whose songs are listed, if any. */
export function useTrackMenu(folderId?: string): TrackMenu {
  const t = useTranslate(musicLocales);
  const tCommon = useTranslate(commonLocales);
  const player = usePlayer();
  const { showToast } = useToast();
  const buildDeleteAction = useDeleteAction(t('deleteSongMessage'), useDeleteTrack().mutate);
  const { mutate: updateTrack } = useUpdateTrack();
  const { mutate: setMembership } = useSetFolderMembership();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function enqueueTrack({ id }: Track, position: 'next' | 'last'): Promise<void> {
    await player.enqueueTrack(id, position);
    showToast({ message: t('addedToQueue') });
  }

  function listFolderActions(track: Track): SheetAction[] {
    const chooseAction: SheetAction = {
      icon: 'folder-plus',
      label: t('chooseFolders'),
      onPress: () => setSheet({ kind: 'folders', track }),
    };
    if (folderId === undefined) return [chooseAction];
    const removeTrack = (): void => setMembership({ folderId, trackId: track.id, isMember: false });
    return [chooseAction, { icon: 'minus', label: t('removeFromFolder'), onPress: removeTrack }];
  }

  function listActions(track: Track): SheetAction[] {
    return [
      { icon: 'next', label: t('playNext'), onPress: () => enqueueTrack(track, 'next') },
      { icon: 'bulletlist', label: t('addToQueue'), onPress: () => enqueueTrack(track, 'last') },
      {
        icon: 'heart',
        label: t(track.isFavorite ? 'removeFromFavorites' : 'addToFavorites'),
        onPress: () => updateTrack({ ...track, isFavorite: !track.isFavorite }),
      },
      ...listFolderActions(track),
      {
        icon: 'bookmark',
        label: t(track.isResumable ? 'forgetPosition' : 'rememberPosition'),
        onPress: () => updateTrack({ ...track, isResumable: !track.isResumable }),
      },
      {
        icon: 'pencil',
        label: tCommon('rename'),
        onPress: () => setSheet({ kind: 'rename', track }),
      },
      buildDeleteAction(track.id, track.title),
    ];
  }

  function renderSheet({ kind, track }: OpenSheet): ReactNode {
    switch (kind) {
      case 'menu':
        return (
          <ActionSheet
            title={track.title}
            isUserTitle
            actions={listActions(track)}
            onClose={closeSheet}
          />
        );
      case 'folders':
        return <FolderChoiceSheet trackId={track.id} onClose={closeSheet} />;
      case 'rename':
        return (
          <NameSheet
            title={tCommon('rename')}
            initialName={track.title}
            onSubmit={title => updateTrack({ ...track, title }, { onSuccess: closeSheet })}
            onClose={closeSheet}
          />
        );
    }
  }

  return {
    openMenu: track => setSheet({ kind: 'menu', track }),
    menuSheets: sheet && renderSheet(sheet),
  };
}
