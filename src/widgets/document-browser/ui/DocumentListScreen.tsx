import { useCallback, useState, type ReactNode } from 'react';
import { z } from 'zod';
import {
  DOCUMENT_ORDERS,
  DOCUMENTS_RESOURCE,
  getDisplayName,
  importDocument,
  useDocuments,
  type StoredDocument,
} from '../../../entities/document';
import { useFileImport, useSavedToast } from '../../../features/import-files';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { useOpenRoute } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { isListEmpty, defineSetting, useSetting } from '../../../shared/storage';
import {
  ActionSheet,
  EmptyState,
  IconButton,
  NoResultsState,
  OptionSheet,
  PagedList,
  Screen,
  SearchField,
} from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';
import { useDocumentSelection } from '../model/useDocumentSelection';
import type { BrowserScreenProps } from './browserScreenProps';
import { DocumentRow } from './DocumentRow';
import { useDocumentActions, type GetExtraActions } from './useDocumentActions';
import { useSelectionScreenProps } from './useSelectionScreenProps';

const orderSetting = defineSetting('files.order', z.enum(DOCUMENT_ORDERS), 'newest');

interface DocumentListScreenProps extends BrowserScreenProps {
  getExtraActions?: GetExtraActions;
  /** Decides when, and whether, the picker opens. */
  guardImport?: (openPicker: () => void) => void;
}

/** The files of the current store, with search, sort, import and selection. */
export function DocumentListScreen({
  title,
  emptyMessage,
  actions,
  subheader,
  getViewerRoute,
  getExtraActions,
  guardImport = openPicker => openPicker(),
}: DocumentListScreenProps): ReactNode {
  const t = useTranslate(documentBrowserLocales);
  const { formatDateGroup } = useFormatter();
  const services = useServices();
  const openRoute = useOpenRoute();
  const showSavedToast = useSavedToast();
  const [searchText, setSearchText] = useState('');
  const [order, setOrder] = useSetting(orderSetting);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [menuDocument, setMenuDocument] = useState<StoredDocument | null>(null);

  const filter = { collection: 'files', order, searchText } as const;
  const documents = useDocuments(filter);
  const selection = useDocumentSelection();
  const { getActions, actionDialog } = useDocumentActions({
    onRemoved: selection.clearSelection,
    onRenamed: selection.clearSelection,
  });
  const selectionProps = useSelectionScreenProps(selection, filter, getActions);
  const { startImport, importDialog } = useFileImport({
    resourceNames: [DOCUMENTS_RESOURCE],
    importFile: (store, file) => importDocument(services, store, file),
    onImported: ([document]) => showSavedToast(title, getViewerRoute(document)),
  });

  const openDocument = useCallback(
    (document: StoredDocument) => openRoute(getViewerRoute(document)),
    [getViewerRoute, openRoute],
  );
  const importFiles = (): void =>
    guardImport(() => startImport(() => services.filePicker.pickFiles({ allowsMultiple: true })));
  const hasNoFiles = isListEmpty(documents, searchText !== '');
  const isOrderedByDate = order === 'newest' || order === 'oldest';
  const listControls = {
    actions: (
      <>
        <IconButton
          icon="sort-vertical"
          label={t('sort')}
          onPress={() => setIsSortSheetOpen(true)}
        />
        {actions}
      </>
    ),
    floatingAction: (
      <IconButton variant="floating" icon="plus" label={t('importFiles')} onPress={importFiles} />
    ),
  };

  return (
    <Screen
      title={title}
      layout="fullBleed"
      subheader={
        <>
          {subheader}
          {!hasNoFiles && (
            <SearchField label={t('searchFiles')} value={searchText} onChangeText={setSearchText} />
          )}
        </>
      }
      {...(hasNoFiles ? { actions } : listControls)}
      {...selectionProps}
    >
      <PagedList
        query={documents}
        getKey={({ id }) => id}
        getGroupTitle={isOrderedByDate ? ({ createdAt }) => formatDateGroup(createdAt) : undefined}
        renderItem={document => (
          <DocumentRow
            document={document}
            selection={selection}
            onOpen={openDocument}
            onOpenMenu={setMenuDocument}
          />
        )}
        emptyState={
          hasNoFiles ? (
            <EmptyState
              icon="content-files-folder-open"
              message={emptyMessage}
              onAdd={importFiles}
            />
          ) : (
            <NoResultsState query={searchText} />
          )
        }
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={t('sort')}
          values={DOCUMENT_ORDERS}
          selectedValue={order}
          getLabel={value => t(`order.${value}`)}
          onChange={setOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
      {menuDocument && (
        <ActionSheet
          title={getDisplayName(menuDocument)}
          isUserTitle
          actions={[
            {
              icon: 'checkbox-on',
              label: t('select'),
              onPress: () => selection.toggleDocument(menuDocument),
            },
            ...getActions([menuDocument], getExtraActions?.(menuDocument)),
          ]}
          onClose={() => setMenuDocument(null)}
        />
      )}
      {actionDialog}
      {importDialog}
    </Screen>
  );
}
