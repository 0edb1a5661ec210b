import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOTES_RESOURCE, removeNotePhoto, type NotePhoto } from '../../../entities/note';
import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useStoreMutation } from '../../../shared/storage';
import { radii, spacing } from '../../../shared/theme';
import { MediaImage, Touchable, useConfirm } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';
import { PhotoViewer } from './PhotoViewer';

/** A note's photos side by side. Each opens full screen, where it can be removed. */
export function NotePhotos({ noteId, photos }: { noteId: string; photos: NotePhoto[] }): ReactNode {
  const t = useTranslate(noteBrowserLocales);
  const { clock } = useServices();
  const confirm = useConfirm();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { mutate: removePhoto } = useStoreMutation(
    [NOTES_RESOURCE],
    ({ database }, photoId: number) => removeNotePhoto(database, noteId, photoId, clock.getTime()),
  );

  async function confirmRemoval(photo: NotePhoto): Promise<void> {
    const isConfirmed = await confirm({
      title: t('removePhotoTitle'),
      message: t('removePhotoMessage'),
      confirmLabel: t('remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setOpenIndex(null);
    removePhoto(photo.id);
  }

  return (
    <View style={styles.root}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={t('photoPosition', { number: index + 1, total: photos.length })}
          onPress={() => setOpenIndex(index)}
          style={styles.photo}
        >
          <MediaImage path={photo.thumbnailPath} style={styles.image} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onRemove={confirmRemoval}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', gap: spacing.sm },
  photo: { flex: 1, maxWidth: '50%' },
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.control },
});
