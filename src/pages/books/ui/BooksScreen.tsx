import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { FileTooLargeError } from '../../../shared/storage';
import { spacing } from '../../../shared/theme';
import { ReadingListScreen } from '../../../widgets/reading-list';
import { booksLocales } from '../locales';
import { BookError } from '../model/bookErrors';
import { MAX_BOOK_BYTES, MAX_ENTRY_BYTES, MAX_UNPACKED_BYTES } from '../model/bookLimits';
import { BookCell } from './BookCell';

const MIN_COLUMN_WIDTH = 120;
const MIN_COLUMN_COUNT = 2;

export default function BooksScreen({ route }: ScreenProps<'Books'>): ReactNode {
  const t = useTranslate(booksLocales);
  const { formatFileSize } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
  );

  function getFailureReason(error: unknown): string | undefined {
    if (error instanceof FileTooLargeError) {
      return t('failure.tooLarge', { size: formatFileSize(MAX_BOOK_BYTES) });
    }
    if (!(error instanceof BookError)) return undefined;
    return t(`failure.${error.reason}`, {
      bookSize: formatFileSize(MAX_UNPACKED_BYTES),
      chapterSize: formatFileSize(MAX_ENTRY_BYTES),
    });
  }

  return (
    <ReadingListScreen
      title={t('title')}
      icon="content-files-open-book"
      labels={{ empty: t('empty'), search: t('search'), import: t('import') }}
      formatCount={count => t('bookCount', { count })}
      itemIds={route.params?.itemIds}
      grid={{ columnCount, gap: spacing.lg }}
      Cell={BookCell}
      importer={{
        kind: 'book',
        maxFileBytes: MAX_BOOK_BYTES,
        storeFile: async (...parameters) =>
          (await import('../model/storeBook')).storeBook(...parameters),
      }}
      getFailureReason={getFailureReason}
    />
  );
}
