import { useEffect, useState, type ReactNode } from 'react';
import {
  getDisplayName,
  useCollectionTotals,
  useDocuments,
  type StoredDocument,
} from '../../../entities/document';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { Pager, QueryScreen, Screen, Text, ZoomableImage } from '../../../shared/ui';
import { IMAGE_FILTER } from '../model/imageFilter';
import { joinDetails } from '../model/joinDetails';
import { ActionToolbar } from './ActionToolbar';
import { useDocumentActions } from './useDocumentActions';

const PREFETCH_IMAGE_COUNT = 10;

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
  const total = useCollectionTotals('images').data?.documentCount ?? images.length;
  const position = tCommon('progress', { completed: imageIndex + 1, total });

  return (
    <Screen
      title={name}
      isUserTitle
      layout="fullBleed"
      footer={
        <>
          <Text variant="metadata" color="secondaryText" align="center">
            {joinDetails([
              position,
              formatFileSize(image.sizeBytes),
              formatTimestamp(image.createdAt),
            ])}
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
  const {
    data: images,
    isError,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useDocuments(IMAGE_FILTER);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const imageIndex = images
    ? Math.min(chosenIndex ?? images.findIndex(({ id }) => id === documentId), images.length - 1)
    : 0;
  const isNearEnd =
    images !== undefined && (imageIndex < 0 || imageIndex >= images.length - PREFETCH_IMAGE_COUNT);
  useEffect(() => {
    if (isNearEnd && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [fetchNextPage, hasNextPage, images, isError, isFetching, isNearEnd]);
  // An image that was not found can still be on a later page.
  const missingData = hasNextPage ? undefined : null;
  return (
    <QueryScreen
      title={title}
      query={{ data: imageIndex < 0 ? missingData : images, isError, refetch }}
    >
      {loadedImages => (
        <ImagePager images={loadedImages} imageIndex={imageIndex} onIndexChange={setChosenIndex} />
      )}
    </QueryScreen>
  );
}
