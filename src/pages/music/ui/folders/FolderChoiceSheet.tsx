import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { Button, ListRow, Notice, Sheet } from '../../../../shared/ui';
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
  return (
    <Sheet title={t('folders')} onClose={onClose}>
      {(folders.isError || folderIds.isError) && <Notice isError message={tCommon('loadFailed')} />}
      <View>
        <ListRow
          icon="folder-plus"
          title={t('newFolder')}
          accessory={null}
          onPress={() => setIsCreating(true)}
        />
        {folderIds.data &&
          folders.data?.map(({ id, name }) => (
            <MembershipRow
              key={id}
              icon="folder"
              title={name}
              folderId={id}
              trackId={trackId}
              isMember={folderIds.data.includes(id)}
            />
          ))}
      </View>
      <Button label={tCommon('done')} onPress={onClose} />
    </Sheet>
  );
}
