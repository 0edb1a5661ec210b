import type { ReactNode } from 'react';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { FileTooLargeError } from '../../../shared/storage';
import { ReadingListScreen } from '../../../widgets/reading-list';
import { articlesLocales } from '../locales';
import { ArticleError } from '../model/articleErrors';
import { MAX_PAGE_BYTES } from '../model/articleLimits';
import { ArticleRow } from './ArticleRow';

export default function ArticlesScreen({ route }: ScreenProps<'Articles'>): ReactNode {
  const t = useTranslate(articlesLocales);
  const { formatFileSize } = useFormatter();

  function getFailureReason(error: unknown): string | undefined {
    if (error instanceof ArticleError) return t(`failure.${error.reason}`);
    if (!(error instanceof FileTooLargeError)) return undefined;
    return t('failure.tooLarge', { size: formatFileSize(MAX_PAGE_BYTES) });
  }

  return (
    <ReadingListScreen
      title={t('title')}
      icon="content-files-newspaper"
      labels={{ empty: t('empty'), search: t('search'), import: t('import') }}
      formatCount={count => t('articleCount', { count })}
      itemIds={route.params?.itemIds}
      Cell={ArticleRow}
      importer={{
        kind: 'article',
        maxFileBytes: MAX_PAGE_BYTES,
        storeFile: async (...parameters) =>
          (await import('../model/storeArticle')).storeArticle(...parameters),
      }}
      getFailureReason={getFailureReason}
    />
  );
}
