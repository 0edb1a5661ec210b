import { getPercentRead, type ReadingItem } from '../../../entities/reading-item';
import { useTranslate } from '../../../shared/i18n';
import { readingListLocales } from '../locales';

/** Returns "new", "42%" or "read". */
export function useReadingStatus({ progress }: ReadingItem): string {
  const t = useTranslate(readingListLocales);
  if (progress === null) return t('unread');
  return progress >= 1 ? t('finished') : t('percent', { percent: getPercentRead(progress) });
}
