import { z } from 'zod';
import { getLocalInstant } from '../../../shared/lib';
import type { TimeOfDay } from '../../../shared/services';
import { defineSetting } from '../../../shared/storage';
import { TRACKERS } from './cycleDay';

export const MAX_REMINDER_COUNT = 4;
export const ADVANCE_REMINDER_TIME = '09:00';

const periodSettingsSchema = z.object({
  enabledTrackers: z.array(z.enum(TRACKERS)),
  /** Local `HH:mm` times of the daily reminders. */
  reminderTimes: z.array(z.iso.time({ precision: -1 })).max(MAX_REMINDER_COUNT),
  hasAdvanceReminder: z.boolean(),
});

export const periodSetting = defineSetting('period.settings', periodSettingsSchema, {
  enabledTrackers: ['symptoms', 'mood', 'note'],
  reminderTimes: [],
  hasAdvanceReminder: false,
});

export function parseReminderTime(reminderTime: string): TimeOfDay {
  const [hour, minute] = reminderTime.split(':').map(Number);
  return { hour, minute };
}

export function serializeReminderTime({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map(value => String(value).padStart(2, '0')).join(':');
}

/** Returns the instant of the local `reminderTime` on `date`. */
export function getReminderInstant(date: string, reminderTime: string): number {
  return getLocalInstant(date, parseReminderTime(reminderTime));
}
