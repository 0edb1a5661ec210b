import { useRef, type ReactNode } from 'react';
import { TRACKS_RESOURCE } from '../../../entities/track';
import { useFileImport, useSavedToast } from '../../../features/import-files';
import { useTranslate } from '../../../shared/i18n';
import {
  DirectoryTooLargeError,
  useServices,
  type PickedDirectory,
  type PickedFile,
} from '../../../shared/services';
import { useToast, type SheetAction } from '../../../shared/ui';
import { musicLocales } from '../locales';
import { importTrack, UnsupportedAudioError } from '../model/importTrack';
import { listAudioFiles } from '../model/listAudioFiles';
import { InvalidAudioError } from '../model/readAudioFile';

interface MusicImport {
  importActions: SheetAction[];
  /** Render it anywhere in the screen. */
  importDialog: ReactNode;
}

/** Imports into the folder `folderName`. Without one, a directory becomes a folder of its own. */
export function useMusicImport(folderName?: string): MusicImport {
  const t = useTranslate(musicLocales);
  const services = useServices();
  const { showToast } = useToast();
  const showSavedToast = useSavedToast();
  const destinationName = useRef(folderName);
  const { startImport, importDialog } = useFileImport({
    resourceNames: [TRACKS_RESOURCE],
    importFile: (store, file, signal) =>
      importTrack(services, store, file, { signal, folderName: destinationName.current }),
    getFailureReason,
    onImported: trackIds => showSavedToast(t('title'), { name: 'Music', params: { trackIds } }),
  });

  function getFailureReason(error: unknown): string | undefined {
    if (error instanceof UnsupportedAudioError) return t('unsupportedFormat');
    return error instanceof InvalidAudioError ? t('notAudio') : undefined;
  }

  function pickFiles(): Promise<PickedFile[]> {
    destinationName.current = folderName;
    return services.filePicker.pickFiles({ allowsMultiple: true });
  }

  async function pickDirectory(): Promise<PickedDirectory | null> {
    try {
      return await services.directoryPicker.pickDirectory();
    } catch (error) {
      if (!(error instanceof DirectoryTooLargeError)) throw error;
      showToast({ message: t('folderTooLarge'), tone: 'error' });
      return null;
    }
  }

  async function pickDirectoryFiles(): Promise<PickedFile[]> {
    const directory = await pickDirectory();
    if (!directory) return [];
    destinationName.current = folderName ?? directory.name.normalize();
    const files = listAudioFiles(directory);
    if (files.length === 0) {
      await directory.release();
      showToast({ message: t('noAudioInFolder'), tone: 'info' });
    }
    return files;
  }

  return {
    importActions: [
      { icon: 'music', label: t('importFiles'), onPress: () => startImport(pickFiles) },
      { icon: 'folder', label: t('importFolder'), onPress: () => startImport(pickDirectoryFiles) },
    ],
    importDialog,
  };
}
