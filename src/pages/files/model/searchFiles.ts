import { getDisplayName, listDocuments } from '../../../entities/document';
import type { SqlExecutor } from '../../../shared/database';
import type { SearchResult } from '../../../shared/navigation';

export async function searchFiles(
  database: SqlExecutor,
  searchText: string,
  limit: number,
): Promise<SearchResult[]> {
  const filter = { collection: 'files', order: 'newest', searchText } as const;
  const documents = await listDocuments(database, filter, { limit, offset: 0 });
  return documents.map(document => ({
    id: document.id,
    title: getDisplayName(document),
    detail: document.extension.slice(1).toUpperCase(),
    target: { name: 'FileViewer', params: { documentId: document.id } },
  }));
}
