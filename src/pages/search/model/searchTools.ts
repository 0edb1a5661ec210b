import type { SqlExecutor } from '../../../shared/database';
import { getTranslate, type Formatter } from '../../../shared/i18n';
import { normalizeSearchText, throwIfCancelled } from '../../../shared/lib';
import type { SearchResult, ToolDefinition } from '../../../shared/navigation';

export interface SearchRow extends SearchResult {
  tool: ToolDefinition;
  /** 'tool' is a match of the tool's own name, and 'record' of something stored in it. */
  kind: 'tool' | 'record';
  /** True on the last row of a tool that has more matches than were requested. */
  hasMore: boolean;
}

interface RecordSearch {
  searchText: string;
  getLimit: (tool: ToolDefinition) => number;
  formatter: Formatter;
  signal: AbortSignal;
}

export function findToolsByName(tools: ToolDefinition[], searchText: string): SearchRow[] {
  return tools.flatMap(tool => {
    const title = getTranslate(tool.locales)('title');
    if (!normalizeSearchText(title).includes(normalizeSearchText(searchText))) return [];
    return {
      id: tool.id,
      title,
      detail: '',
      target: tool.initialRoute,
      tool,
      kind: 'tool',
      hasMore: false,
    };
  });
}

async function findToolRecords(
  database: SqlExecutor,
  tool: ToolDefinition,
  { searchText, getLimit, formatter }: RecordSearch,
): Promise<SearchRow[]> {
  const limit = getLimit(tool);
  const results = (await tool.searchRecords?.(database, searchText, limit + 1, formatter)) ?? [];
  return results.slice(0, limit).map((result, index) => ({
    ...result,
    tool,
    kind: 'record',
    hasMore: index === limit - 1 && results.length > limit,
  }));
}

/**
 * Searches one tool at a time. The first letters of a word match the most rows, so a search that
 * the next keystroke has replaced must not leave its remaining statements in the database's queue.
 */
export async function findRecords(
  database: SqlExecutor,
  tools: ToolDefinition[],
  search: RecordSearch,
): Promise<SearchRow[]> {
  const rows: SearchRow[] = [];
  for (const tool of tools) {
    throwIfCancelled(search.signal);
    rows.push(...(await findToolRecords(database, tool, search)));
  }
  return rows;
}
