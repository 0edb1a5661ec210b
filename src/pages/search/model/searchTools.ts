import type { SqlExecutor } from '../../../shared/database';
import { getTranslate, type Formatter } from '../../../shared/i18n';
import { normalizeSearchText } from '../../../shared/lib';
import type { SearchResult, ToolDefinition } from '../../../shared/navigation';

export interface SearchRow extends SearchResult {
  tool: ToolDefinition;
  /** 'tool' is a match of the tool's own name, and 'record' of something stored in it. */
  kind: 'tool' | 'record';
  /** True on the last row of a tool that has more matches than were requested. */
  hasMore: boolean;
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

export async function findToolRecords(
  database: SqlExecutor,
  tool: ToolDefinition,
  { searchText, limit, formatter }: { searchText: string; limit: number; formatter: Formatter },
): Promise<SearchRow[]> {
  const results = (await tool.searchRecords?.(database, searchText, limit + 1, formatter)) ?? [];
  return results.slice(0, limit).map((result, index) => ({
    ...result,
    tool,
    kind: 'record',
    hasMore: index === limit - 1 && results.length > limit,
  }));
}
