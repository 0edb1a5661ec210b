import type { SqlExecutor } from '../../../shared/database';
import { getTranslate } from '../../../shared/i18n';
import { buildExcerpt } from '../../../shared/lib';
import type { SearchResult } from '../../../shared/navigation';
import { lettersLocales } from '../locales';
import { getLetterRoute } from './letterRoutes';
import { searchLetters } from './letterRepository';

export async function searchLetterRecords(
  database: SqlExecutor,
  searchText: string,
  limit: number,
): Promise<SearchResult[]> {
  const letters = await searchLetters(database, searchText, limit);
  return letters.map(letter => ({
    id: letter.id,
    title: letter.correspondentLabel ?? getTranslate(lettersLocales)('draft'),
    detail: buildExcerpt(letter.body, searchText),
    target: getLetterRoute(letter),
  }));
}
