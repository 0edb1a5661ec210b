import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  DOCUMENTS_RESOURCE,
  importPhoto,
  useDocuments,
  type StoredDocument,
} from '../../../entities/document';
import { useFileImport, useSavedToast } from '../../../features/import-files';
import { useTranslate } from '../../../shared/i18n';
import { useOpenRoute } from '../../../shared/navigation';
import { useServices, type OriginalPhoto } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import {
  EmptyState,
  IconButton,
  MessageState,
  Notice,
  PagedList,
  Screen,
  useConfirm,
} from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';
import { IMAGE_FILTER } from '../model/imageFilter';
import { useDocumentSelection } from '../model/useDocumentSelection';
import type { BrowserScreenProps } from './browserScreenProps';
import { ImageTile } from './ImageTile';
import { ImageTotals } from './ImageTotals';
import { useDocumentActions } from './useDocumentActions';
import { useSelectionScreenProps } from './useSelectionScreenProps';

// `maxDimension` bounds the preview, at about twice the pixels that fit across a screen.
const PICKER_OPTIONS = { maxCount: 100, maxDimension: 3072 };
const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_WIDTH = 130;

/** The images of the current store, with import and selection. */
export function ImageGridScreen({
  title,
  emptyMessage,
  actions,
  subheader,
  getViewerRoute,
}: BrowserScreenProps): ReactNode {
  const t = useTranslate(documentBrowserLocales);
  const services = useServices();
  const openRoute = useOpenRoute();
  const showSavedToast = useSavedToast();
  const { width } = useWindowDimensions();
  const confirm = useConfirm();

  const images = useDocuments(IMAGE_FILTER);
  const selection = useDocumentSelection();
  const { getActions, actionDialog } = useDocumentActions({
    onRemoved: selection.clearSelection,
    onRenamed: selection.clearSelection,
  });
  const selectionProps = useSelectionScreenProps(selection, IMAGE_FILTER, getActions);
  const { startImport, isImporting, importDialog } = useFileImport({
    resourceNames: [DOCUMENTS_RESOURCE],
    importFile: (store, photo: OriginalPhoto) => importPhoto(services, store, photo),
    async onImported(documents) {
      const isAcknowledged = await confirm({
        title: t('originalsTitle'),
        message: t('originalsMessage'),
        confirmLabel: t('gotIt'),
        cancelLabel: null,
      });
      // A lock also closes the dialog, and must leave no toast.
      if (!isAcknowledged) return;
      // The last one imported comes first in the viewer.
      showSavedToast(title, getViewerRoute(documents[documents.length - 1]));
    },
  });

  const openDocument = useCallback(
    (document: StoredDocument) => openRoute(getViewerRoute(document)),
    [getViewerRoute, openRoute],
  );
  const importPhotos = (): void =>
    startImport(() => services.photoPicker.pickOriginalPhotos(PICKER_OPTIONS));
  const hasImages = Boolean(images.data?.length);
  // The picker copies and reduces every photo before it returns any, and reports no progress.
  const isPicking = isImporting && !importDialog;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TARGET_TILE_WIDTH));

  return (
    <Screen
      title={title}
      layout="fullBleed"
      actions={
        <>
          {hasImages && (
            <IconButton icon="checkbox-on" label={t('select')} onPress={selection.startSelection} />
          )}
          {actions}
        </>
      }
      subheader={subheader}
      footer={hasImages && isPicking && <Notice icon="image" message={t('readingPhotos')} />}
      floatingAction={
        hasImages &&
        !isPicking && (
          <IconButton
            variant="floating"
            icon="plus"
            label={t('importPhotos')}
            onPress={importPhotos}
          />
        )
      }
      {...selectionProps}
    >
      <PagedList
        query={images}
        getKey={({ id }) => id}
        grid={{ columnCount, gap: spacing.xs }}
        ListHeaderComponent={ImageTotals}
        renderItem={document => (
          <ImageTile document={document} selection={selection} onOpen={openDocument} />
        )}
        emptyState={
          isPicking ? (
            <MessageState icon="photography-photo-image" message={t('readingPhotos')} />
          ) : (
            <EmptyState
              icon="photography-photo-image"
              message={emptyMessage}
              onAdd={importPhotos}
            />
          )
        }
      />
      {actionDialog}
      {importDialog}
    </Screen>
  );
}
