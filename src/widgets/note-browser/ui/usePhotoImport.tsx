import { useState, type ReactNode } from 'react';
import {
  addNotePhoto,
  MAX_PHOTO_COUNT,
  NOTES_RESOURCE,
  PHOTO_MAX_DIMENSION,
  PhotoLimitError,
} from '../../../entities/note';
import { useFileImport } from '../../../features/import-files';
import { useTranslate } from '../../../shared/i18n';
import { useServices, type PickedFile } from '../../../shared/services';
import { ActionSheet, usePlayHaptic, useToast } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';
import { useTakePhoto } from './useTakePhoto';

interface PhotoImport {
  /** Offers the camera and the library, or says that the note is full. */
  requestPhoto: () => void;
  importPastedImages: (images: PickedFile[]) => void;
  /** Render it anywhere in the screen. */
  photoDialogs: ReactNode;
}

export function usePhotoImport(noteId: string, photoCount: number): PhotoImport {
  const t = useTranslate(noteBrowserLocales);
  const services = useServices();
  const { showToast } = useToast();
  const playHaptic = usePlayHaptic();
  const takePhoto = useTakePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photoCount;
  const limitMessage = t('photoLimit', { count: MAX_PHOTO_COUNT });

  const { startImport, importDialog } = useFileImport({
    resourceNames: [NOTES_RESOURCE],
    importFile: (store, file) => addNotePhoto(services, store, noteId, file),
    getFailureReason: error => (error instanceof PhotoLimitError ? limitMessage : undefined),
    onImported: () => playHaptic('success'),
  });

  const showLimitToast = (): void => showToast({ message: limitMessage, tone: 'info' });
  const pickPhotos = (): Promise<PickedFile[]> =>
    services.photoPicker.pickPhotos({
      maxCount: remainingCount,
      maxDimension: PHOTO_MAX_DIMENSION,
    });

  async function dropExcessImages(images: PickedFile[]): Promise<PickedFile[]> {
    if (images.length > remainingCount) showLimitToast();
    await Promise.all(images.slice(remainingCount).map(image => image.release()));
    return images.slice(0, remainingCount);
  }

  const sourceSheet = (
    <ActionSheet
      title={t('addPhoto')}
      actions={[
        { icon: 'camera', label: t('takePhoto'), onPress: () => startImport(takePhoto) },
        { icon: 'images', label: t('choosePhotos'), onPress: () => startImport(pickPhotos) },
      ]}
      onClose={() => setIsSheetOpen(false)}
    />
  );
  return {
    requestPhoto: () => (remainingCount > 0 ? setIsSheetOpen(true) : showLimitToast()),
    importPastedImages: images => startImport(() => dropExcessImages(images)),
    photoDialogs: isSheetOpen ? sourceSheet : importDialog,
  };
}
