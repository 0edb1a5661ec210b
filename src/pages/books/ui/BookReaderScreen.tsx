import type { ReactNode } from 'react';
import {
  useReadingItem,
  useReadingOutline,
  type ReadingItem,
} from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useServices } from '../../../shared/services';
import { QueryScreen } from '../../../shared/ui';
import { PagedReader, TextReader } from '../../../widgets/reader';
import { booksLocales } from '../locales';

function EpubReader({ item }: { item: ReadingItem }): ReactNode {
  const t = useTranslate(booksLocales);
  const { fileSystem } = useServices();
  return (
    <QueryScreen title={t('title')} query={useReadingOutline(item.id)}>
      {outline => (
        <TextReader
          item={item}
          outline={outline}
          loadSection={async (store, sectionPath) => {
            const { loadChapter } = await import('../model/epub/loadChapter');
            return loadChapter(fileSystem, store, item, sectionPath);
          }}
        />
      )}
    </QueryScreen>
  );
}

export default function BookReaderScreen({ route }: ScreenProps<'BookReader'>): ReactNode {
  const t = useTranslate(booksLocales);
  return (
    <QueryScreen
      key={route.params.itemId}
      title={t('title')}
      query={useReadingItem(route.params.itemId)}
    >
      {item => (item.format === 'pdf' ? <PagedReader item={item} /> : <EpubReader item={item} />)}
    </QueryScreen>
  );
}
