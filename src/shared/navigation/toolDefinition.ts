import type { ComponentType } from 'react';
import type { Formatter, Locales } from '../i18n';
import { createRequiredContext } from '../lib';
import type { SqlExecutor } from '../database';
import type { AlarmAction } from '../services';
import type { IconName } from '../ui';
import type { Reminder, RunningActivity, ToolContext } from './agenda';
import type { ScreenProps } from './navigationHooks';
import type { RouteName, RouteTarget } from './routes';

/** Components from `React.lazy`, so that a screen's code is evaluated when it is first opened. */
export type ScreenMap = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

export interface SearchResult {
  id: string;
  title: string;
  /** Plain text around the match, or another detail of the record. */
  detail: string;
  target: RouteTarget;
}

/** All that the rest of the app knows about a tool. */
export interface ToolDefinition {
  id: string;
  icon: IconName;
  /** If true, each of `screens` shows the Lifetime page until Lifetime is owned. */
  isPaid: boolean;
  /** If true, search leaves out the tool's records while the PIN has not been entered. */
  isPinProtected?: boolean;
  /** The `title` message is the tool's name. */
  locales: Locales<{ title: string }>;
  initialRoute: RouteTarget;
  screens: ScreenMap;
  /** Shown at the top of Home, in place of the tool's tile. */
  HomePanel?: ComponentType<{ isLocked: boolean }>;
  /** Returns at most `limit` records that match what the user typed. */
  searchRecords?: (
    database: SqlExecutor,
    searchText: string,
    limit: number,
    formatter: Formatter,
  ) => Promise<SearchResult[]>;
  /** Returns at least the future occurrences. It runs after each edit, so it must be cheap. */
  listReminders?: (context: ToolContext) => Promise<Reminder[]>;
  /** Handles a button of the alarm notification that opens `target`, possibly without a screen. */
  handleAlarmAction?: (
    context: ToolContext,
    target: RouteTarget,
    action: AlarmAction,
  ) => Promise<void>;
  listRunningActivities?: (context: ToolContext) => Promise<RunningActivity[]>;
}

export const [ToolsContext, useTools] = createRequiredContext<ToolDefinition[]>('ToolsContext');
