import range from 'lodash-es/range';
import type { SqlExecutor } from '../../../shared/database';
import { getTranslate } from '../../../shared/i18n';
import { addCalendarDays, formatLocalDate } from '../../../shared/lib';
import type { Reminder, ToolContext } from '../../../shared/navigation';
import { readSetting } from '../../../shared/storage';
import { periodLocales } from '../locales';
import { readRecentCycles } from './cycleDayRepository';
import { predictNextStart } from './cycles';
import { ADVANCE_REMINDER_TIME, getReminderInstant, periodSetting } from './periodSettings';

const SCHEDULED_DAY_COUNT = 30;
const ADVANCE_REMINDER_DAYS = 2;

/** Its text and icon must not reveal the tool: they show on the lock screen and in the Agenda. */
function buildReminder(type: 'daily' | 'advance', date: string, reminderTime: string): Reminder {
  const t = getTranslate(periodLocales);
  return {
    id: `${type}.${date}.${reminderTime}`,
    time: getReminderInstant(date, reminderTime),
    kind: 'reminder',
    title: t(type === 'daily' ? 'dailyReminder' : 'reminderTitle'),
    body: t('reminderBody'),
    detail: type === 'daily' ? t('everyDay') : undefined,
    target: { name: 'Period' },
  };
}

async function listAdvanceReminders(database: SqlExecutor, today: string): Promise<Reminder[]> {
  const nextStart = predictNextStart(await readRecentCycles(database, today));
  if (nextStart === null) return [];
  const date = addCalendarDays(nextStart, -ADVANCE_REMINDER_DAYS);
  return [buildReminder('advance', date, ADVANCE_REMINDER_TIME)];
}

export async function listPeriodReminders({ services, store }: ToolContext): Promise<Reminder[]> {
  const { reminderTimes, hasAdvanceReminder } = await readSetting(store.database, periodSetting);
  const now = services.clock.getTime();
  const today = formatLocalDate(now);
  const dailyReminders = reminderTimes.flatMap(reminderTime =>
    range(SCHEDULED_DAY_COUNT).map(dayOffset =>
      buildReminder('daily', addCalendarDays(today, dayOffset), reminderTime),
    ),
  );
  const advanceReminders = hasAdvanceReminder
    ? await listAdvanceReminders(store.database, today)
    : [];
  return [...dailyReminders, ...advanceReminders].filter(({ time }) => time > now);
}
