import type { UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { ReadingItem, ReadingOutline, SectionContent } from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useStoreQuery, type DataStore } from '../../../shared/storage';
import { readerLocales } from '../locales';
import { buildReaderDocument } from './document/buildReaderDocument';

const NONCE_BYTES = 18;

export interface TextSource {
  item: ReadingItem;
  outline: ReadingOutline;
  loadSection: (store: DataStore, sectionPath: string) => Promise<SectionContent>;
}

/** Loads the whole HTML document that shows one section. */
export function useSectionDocument(
  { item, outline, loadSection }: TextSource,
  sectionIndex: number,
): UseQueryResult<string> {
  const t = useTranslate(readerLocales);
  const { crypto } = useServices();
  return useStoreQuery(['readerDocument', item.id, sectionIndex], async store =>
    buildReaderDocument(await loadSection(store, outline.sections[sectionIndex].path), {
      outline,
      sectionIndex,
      isBook: item.format === 'epub',
      nonce: fromByteArray(await crypto.generateRandomBytes(NONCE_BYTES)),
      labels: { previous: t('previousSection'), next: t('nextSection') },
    }),
  );
}
