import type { SqlExecutor } from '../../../shared/database';
import type { SearchResult } from '../../../shared/navigation';
import { listContactSummaries } from './contactRepository';

export async function searchContactRecords(
  database: SqlExecutor,
  searchText: string,
  limit: number,
): Promise<SearchResult[]> {
  const contacts = await listContactSummaries(database, searchText, { offset: 0, limit });
  return contacts.map(({ id, name, detail }) => ({
    id,
    title: name,
    detail,
    target: { name: 'ContactDetail', params: { contactId: id } },
  }));
}
