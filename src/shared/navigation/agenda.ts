import type { ComponentType } from 'react';
import type { Services } from '../services';
import type { DataStore } from '../storage';
import type { IconName } from '../ui';
import type { RouteTarget } from './routes';

/** What a tool needs to derive its reminders and activities from stored data. */
export interface ToolContext {
  services: Services;
  store: DataStore;
}

/** One future occurrence. It becomes a local notification and a line in the Agenda. */
export interface Reminder {
  /** The same for the same occurrence on every call, and unique within its tool. */
  id: string;
  /** Milliseconds since the Unix epoch. */
  time: number;
  /** 'alarm' rings until it is dismissed, and 'timer' ends a phase of a running activity. */
  kind: 'alarm' | 'timer' | 'reminder';
  title: string;
  body: string;
  target: RouteTarget;
  /** The Agenda's icon. It defaults to a bell, which does not reveal the tool. */
  icon?: IconName;
  /** The Agenda's second line. It defaults to the time left today, and to `body` on later days. */
  detail?: string;
  /** Gives an alarm a Snooze button. Its `target` is a ringing screen, which opens on delivery. */
  canSnooze?: boolean;
}

/** Something in progress, shown at the top of the Agenda. */
export interface RunningActivity {
  id: string;
  /** From `React.lazy`. It shows the live readout, and opens its tool when pressed. */
  Panel: ComponentType<{ activityId: string }>;
}
