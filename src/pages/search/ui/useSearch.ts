import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useEntitlement } from '../../../entities/entitlement';
import { useIsPinLocked } from '../../../entities/vault';
import { useFormatter, useLanguage } from '../../../shared/i18n';
import { useTools, type ToolDefinition } from '../../../shared/navigation';
import { useStoreQuery } from '../../../shared/storage';
import { findRecords, findToolsByName, type SearchRow } from '../model/searchTools';

const INITIAL_LIMIT = 4;
const LIMIT_INCREMENT = 25;

interface Search {
  rows: UseQueryResult<SearchRow[]>;
  showMore: (tool: ToolDefinition) => void;
}

/** Searches the main store only, so nothing from the Vault or a layer can appear. */
export function useSearch(searchText: string): Search {
  const tools = useTools();
  const formatter = useFormatter();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const isPinLocked = useIsPinLocked();
  const ownsLifetime = Boolean(useEntitlement().data);
  const [limitsByTool, setLimitsByTool] = useState<Partial<Record<string, number>>>({});

  const getLimit = (tool: ToolDefinition): number => limitsByTool[tool.id] ?? INITIAL_LIMIT;
  const isUnlocked = (tool: ToolDefinition): boolean =>
    (ownsLifetime || !tool.isPaid) && !(isPinLocked && tool.isPinProtected);

  const rows = useStoreQuery(
    ['search', language, searchText, limitsByTool],
    async ({ database }, { signal }) => [
      ...findToolsByName(tools, searchText),
      ...(await findRecords(database, tools, { searchText, getLimit, formatter, signal })),
    ],
    {
      // A result can be edited on the screen that it opens, so returning here searches again.
      enabled: isFocused,
      staleTime: 0,
      placeholderData: keepPreviousData,
      // Filtering on each render hides a tool's rows in the same frame in which it locks.
      select: allRows => allRows.filter(row => row.kind === 'tool' || isUnlocked(row.tool)),
    },
  );

  return {
    rows,
    showMore: tool =>
      setLimitsByTool({ ...limitsByTool, [tool.id]: getLimit(tool) + LIMIT_INCREMENT }),
  };
}
