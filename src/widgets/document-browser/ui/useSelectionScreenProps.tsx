import type { ComponentProps } from 'react';
import {
  listDocuments,
  type DocumentFilter,
  type StoredDocument,
} from '../../../entities/document';
import { ALL_ROWS } from '../../../shared/database';
import { useTranslate } from '../../../shared/i18n';
import { useStoreMutation } from '../../../shared/storage';
import { IconButton, type Screen } from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';
import type { DocumentSelection } from '../model/useDocumentSelection';
import { ActionToolbar, type DocumentAction } from './ActionToolbar';

/** Returns the header and footer that replace a list's own while documents are selected. */
export function useSelectionScreenProps(
  { isSelecting, selectedDocuments, selectDocuments, clearSelection }: DocumentSelection,
  filter: DocumentFilter,
  getActions: (documents: StoredDocument[]) => DocumentAction[],
): Partial<ComponentProps<typeof Screen>> {
  const t = useTranslate(documentBrowserLocales);
  const selectAll = useStoreMutation([], async ({ database }) =>
    selectDocuments(await listDocuments(database, filter, ALL_ROWS)),
  );
  if (!isSelecting) return {};
  return {
    title: t('selectedCount', { count: selectedDocuments.length }),
    backButton: 'close',
    onBack: clearSelection,
    actions: (
      <IconButton icon="check-double" label={t('selectAll')} onPress={() => selectAll.mutate()} />
    ),
    floatingAction: null,
    footer: selectedDocuments.length > 0 && (
      <ActionToolbar actions={getActions(selectedDocuments)} />
    ),
  };
}
