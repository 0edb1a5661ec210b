import type { ReactNode } from 'react';
import { NOTES_RESOURCE } from '../../../entities/note';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import {
  useAppStorage,
  useDataStore,
  useStoreMutation,
  useStoreQuery,
} from '../../../shared/storage';
import { Notice } from '../../../shared/ui';
import { layersLocales } from '../locales';
import { flushBufferedRows, hasBufferedRows } from '../model/layerRepository';

/** Renders nothing unless the current layer has changes that exist only in memory. */
export function UnsavedChangesNotice(): ReactNode {
  const t = useTranslate(layersLocales);
  const tCommon = useTranslate(commonLocales);
  const { database } = useAppStorage().mainStore;
  const { id } = useDataStore();
  const checkBuffer = (): boolean => hasBufferedRows(database, id);
  const { data: isBuffered } = useStoreQuery(
    [NOTES_RESOURCE, 'isBuffered'],
    async () => checkBuffer(),
    {
      placeholderData: checkBuffer,
    },
  );
  const flush = useStoreMutation([NOTES_RESOURCE], () => flushBufferedRows(database, id));
  if (!isBuffered) return null;
  return (
    <Notice
      isError
      message={t('unsavedChanges')}
      action={{ label: tCommon('tryAgain'), onPress: () => flush.mutate() }}
    />
  );
}
