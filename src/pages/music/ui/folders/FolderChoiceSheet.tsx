import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { Button, ListRow, ListSheet, Notice, Sheet } from '../../../../shared/ui';
import { musicLocales } from '../../locales';
import { useFolderIds, useFolders, useSetFolderMembership } from '../../model/folderQueries';
import { FolderNameSheet } from './FolderNameSheet';
import { MembershipRow } from './MembershipRow';

interface FolderChoiceSheetProps {
  trackId: string;
  onClose: () => void;
}

/** Chooses the folders that hold one song. */
export function FolderChoiceSheet({ trackId, onClose }: FolderChoiceSheetProps): ReactNode {
  const t = useTranslate(musicLocales);
  const tCommon = useTranslate(commonLocales);
  const folders = useFolders();
  const folderIds = useFolderIds(trackId);
  const { mutate: setMembership } = useSetFolderMembership();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    return (
      <FolderNameSheet
        onSaved={folderId => setMembership({ folderId, trackId, isMember: true })}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  if (folders.isError || folderIds.isError) {
    return (
      <Sheet title={t('folders')} onClose={onClose}>
        <Notice isError message={tCommon('loadFailed')} />
      </Sheet>
    );
  }
  // The sheet takes its height from its rows, so it opens once they have loaded.
  if (folders.isPending || folderIds.isPending) return null;
  return (
    <ListSheet
      role="group"
      title={t('folders')}
      items={[null, ...folders.data]}
      renderItem={folder =>
        folder === null ? (
          <ListRow
            icon="folder-plus"
            title={t('newFolder')}
            accessory={null}
            onPress={() => setIsCreating(true)}
          />
        ) : (
          <MembershipRow
            icon="folder"
            title={folder.name}
            folderId={folder.id}
            trackId={trackId}
            isMember={folderIds.data.includes(folder.id)}
          />
        )
      }
      footer={<Button label={tCommon('done')} onPress={onClose} />}
      onClose={onClose}
    />
  );
}
