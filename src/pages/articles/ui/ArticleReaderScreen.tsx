import type { ReactNode } from 'react';
import { useReadingItem, useReadingOutline } from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import { decodeUtf8 } from '../../../shared/lib';
import type { ScreenProps } from '../../../shared/navigation';
import { QueryScreen } from '../../../shared/ui';
import { TextReader } from '../../../widgets/reader';
import { articlesLocales } from '../locales';

export default function ArticleReaderScreen({ route }: ScreenProps<'ArticleReader'>): ReactNode {
  const t = useTranslate(articlesLocales);
  const { itemId } = route.params;
  const outlineQuery = useReadingOutline(itemId);
  return (
    <QueryScreen key={itemId} title={t('title')} query={useReadingItem(itemId)}>
      {item => (
        <QueryScreen title={t('title')} query={outlineQuery}>
          {outline => (
            <TextReader
              item={item}
              outline={outline}
              loadSection={async ({ media }) => ({
                html: decodeUtf8(await media.readFile(item.path)),
                css: '',
              })}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
