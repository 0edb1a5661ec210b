import { useState, type ReactNode } from 'react';
import type { NotePhoto } from '../../../entities/note';
import { useTranslate } from '../../../shared/i18n';
import { IconButton, Overlay, Pager, Screen, ZoomableImage } from '../../../shared/ui';
import { noteBrowserLocales } from '../locales';

interface PhotoViewerProps {
  photos: NotePhoto[];
  initialIndex: number;
  onRemove: (photo: NotePhoto) => void;
  onClose: () => void;
}

/** An overlay instead of a route, so that it reads from the same store as the editor. */
export function PhotoViewer({
  photos,
  initialIndex,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactNode {
  const t = useTranslate(noteBrowserLocales);
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const getLabel = (index: number): string =>
    t('photoPosition', { number: index + 1, total: photos.length });
  return (
    <Overlay onClose={onClose}>
      <Screen
        title={getLabel(photoIndex)}
        layout="fullBleed"
        backButton="close"
        onBack={onClose}
        actions={
          <IconButton
            icon="trash"
            label={t('removePhoto')}
            onPress={() => onRemove(photos[photoIndex])}
          />
        }
      >
        <Pager
          label={getLabel(photoIndex)}
          pageCount={photos.length}
          pageIndex={photoIndex}
          onPageChange={setPhotoIndex}
          isSwipeEnabled={!isZoomed}
          renderPage={index => (
            <ZoomableImage
              path={photos[index].path}
              label={getLabel(index)}
              onZoomChange={setIsZoomed}
            />
          )}
        />
      </Screen>
    </Overlay>
  );
}
