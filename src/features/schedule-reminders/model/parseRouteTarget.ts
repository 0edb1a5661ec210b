import attempt from 'lodash-es/attempt';
import { z } from 'zod';
import type { RouteTarget, ToolDefinition } from '../../../shared/navigation';

const targetSchema = z.object({
  name: z.string(),
  params: z.record(z.string(), z.unknown()).optional(),
});

function isToolRoute(value: unknown, tools: ToolDefinition[]): value is RouteTarget {
  const result = targetSchema.safeParse(value);
  return result.success && tools.some(tool => Object.keys(tool.screens).includes(result.data.name));
}

/** Returns null unless `targetJson` names a tool's screen: a notification can outlive an update. */
export function parseRouteTarget(targetJson: string, tools: ToolDefinition[]): RouteTarget | null {
  const value: unknown = attempt(JSON.parse, targetJson);
  return isToolRoute(value, tools) ? value : null;
}
