import { useState, type ReactNode } from 'react';
import { getDisplayName, useAllDocuments, type StoredDocument } from '../../../entities/document';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { Pager, QueryScreen, Screen, Text, ZoomableImage } from '../../../shared/ui';
import { IMAGE_FILTER } from '../model/imageFilter';
import { ActionToolbar } from './ActionToolbar';
import { useDocumentActions } from './useDocumentActions';

interface ImagePagerProps {
  images: StoredDocument[];
  imageIndex: number;
  onIndexChange: (imageIndex: number) => void;
}

function ImagePager({ images, imageIndex, onIndexChange }: ImagePagerProps): ReactNode {
  const tCommon = useTranslate(commonLocales);
  const { formatFileSize, formatTimestamp } = useFormatter();
  const navigation = useAppNavigation();
  const [zoomedImageId, setZoomedImageId] = useState<string | null>(null);
  const { getActions, actionDialog } = useDocumentActions({
    // The next image takes the index of the removed one.
    onRemoved: () => (images.length > 1 ? onIndexChange(imageIndex) : navigation.goBack()),
  });
  const image = images[imageIndex];
  const name = getDisplayName(image);
  const position = tCommon('progress', { completed: imageIndex + 1, total: images.length });

  return (
    <Screen
      title={name}
      isUserTitle
      layout="fullBleed"
      footer={
        <>
          <Text variant="metadata" color="secondaryText" align="center">
            {[position, formatFileSize(image.sizeBytes), formatTimestamp(image.createdAt)].join(
              ' · ',
            )}
          </Text>
          <ActionToolbar actions={getActions([image])} />
        </>
      }
    >
      <Pager
        label={`${name}, ${position}`}
        pageCount={images.length}
        pageIndex={imageIndex}
        onPageChange={onIndexChange}
        isSwipeEnabled={zoomedImageId !== image.id}
        renderPage={index => (
          <ZoomableImage
            key={images[index].id}
            path={images[index].previewPath ?? images[index].path}
            label={getDisplayName(images[index])}
            onZoomChange={isZoomed => setZoomedImageId(isZoomed ? images[index].id : null)}
          />
        )}
      />
      {actionDialog}
    </Screen>
  );
}

interface ImageViewerScreenProps {
  /** The tool's name, shown until the image has loaded. */
  title: string;
  documentId: string;
}

/** Shows the images of the current store one at a time, starting at `documentId`. */
export function ImageViewerScreen({ title, documentId }: ImageViewerScreenProps): ReactNode {
  const { data: images, isError, refetch } = useAllDocuments(IMAGE_FILTER);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const imageIndex = images
    ? Math.min(chosenIndex ?? images.findIndex(({ id }) => id === documentId), images.length - 1)
    : 0;
  return (
    <QueryScreen title={title} query={{ data: imageIndex < 0 ? null : images, isError, refetch }}>
      {loadedImages => (
        <ImagePager images={loadedImages} imageIndex={imageIndex} onIndexChange={setChosenIndex} />
      )}
    </QueryScreen>
  );
}
