import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { NameSheet } from '../../../../shared/ui';
import { musicLocales } from '../../locales';
import { useFolders, useSaveFolder } from '../../model/folderQueries';
import type { MusicFolder } from '../../model/folderRepository';

interface FolderNameSheetProps {
  /** The folder to rename. Without one, the sheet creates a folder. */
  folder?: MusicFolder;
  onSaved?: (folderId: string) => void;
  onClose: () => void;
}

export function FolderNameSheet({ folder, onSaved, onClose }: FolderNameSheetProps): ReactNode {
  const t = useTranslate(musicLocales);
  const tCommon = useTranslate(commonLocales);
  const { data: folders } = useFolders();
  const { mutate: saveFolder } = useSaveFolder();

  function validateName(name: string): string | undefined {
    const isTaken = folders?.some(other => other.name === name && other.id !== folder?.id);
    return isTaken ? t('folderNameTaken') : undefined;
  }

  function finishSaving(folderId: string): void {
    onClose();
    onSaved?.(folderId);
  }

  return (
    <NameSheet
      title={folder ? tCommon('rename') : t('newFolder')}
      initialName={folder?.name}
      validateName={validateName}
      onSubmit={name => saveFolder({ id: folder?.id, name }, { onSuccess: finishSaving })}
      onClose={onClose}
    />
  );
}
