import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import type { SqlExecutor } from '../../../shared/database';
import type { AlarmAction } from '../../../shared/services';
import { WEEKDAYS, type Alarm } from './alarm';

interface AlarmRow extends Omit<Alarm, 'weekdays' | 'isEnabled'> {
  weekdaysJson: string;
  isEnabled: number;
}

const weekdaysSchema = z.array(z.literal(WEEKDAYS));

function mapAlarmRow({ weekdaysJson, isEnabled, ...fields }: AlarmRow): Alarm {
  const weekdays = weekdaysSchema.parse(JSON.parse(weekdaysJson));
  return { ...fields, weekdays, isEnabled: isEnabled === 1 };
}

export async function listAlarms(database: SqlExecutor): Promise<Alarm[]> {
  const rows = await database.query<AlarmRow>(
    `SELECT id, hour, minute, label, weekdays_json AS weekdaysJson, snooze_minutes AS snoozeMinutes,
      is_enabled AS isEnabled, enabled_at AS enabledAt, first_date AS firstDate,
      snoozed_until AS snoozedUntil, silenced_at AS silencedAt
    FROM alarms ORDER BY hour, minute, id`,
  );
  return rows.map(mapAlarmRow);
}

export function saveAlarm(database: SqlExecutor, alarm: Alarm): Promise<void> {
  return database.execute(
    'INSERT OR REPLACE INTO alarms VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
    [
      alarm.id,
      alarm.hour,
      alarm.minute,
      alarm.label,
      JSON.stringify(alarm.weekdays),
      alarm.snoozeMinutes,
      Number(alarm.isEnabled),
      alarm.enabledAt,
      alarm.firstDate,
      alarm.snoozedUntil,
      alarm.silencedAt,
    ],
  );
}

export function deleteAlarm(database: SqlExecutor, alarmId: string): Promise<void> {
  return database.execute('DELETE FROM alarms WHERE id = ?', [alarmId]);
}

/** Ends the current ringing. 'dismiss' also cancels a snooze. */
export function silenceAlarm(
  database: SqlExecutor,
  alarmId: string,
  action: AlarmAction,
  now: number,
): Promise<void> {
  return database.execute(
    `UPDATE alarms SET silenced_at = ?,
      snoozed_until = CASE ? WHEN 'snooze' THEN ? + snooze_minutes * ? END
    WHERE id = ?`,
    [now, action, now, millisecondsInMinute, alarmId],
  );
}
