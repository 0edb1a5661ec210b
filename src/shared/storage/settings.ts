import type { ZodType } from 'zod';
import type { SqlExecutor } from '../database';

/** A small JSON value in the main database. Prefix `key` with its tool: 'scanner.captureMode'. */
export interface SettingDefinition<Value> {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

/** Maps each stored key to its JSON text. */
export type StoredSettings = Record<string, string | undefined>;

export function defineSetting<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>,
): SettingDefinition<Value> {
  return { key, schema, defaultValue };
}

export async function readAllSettings(database: SqlExecutor): Promise<StoredSettings> {
  const rows = await database.query<{ key: string; valueJson: string }>(
    'SELECT key, value_json AS valueJson FROM settings',
  );
  return Object.fromEntries(rows.map(row => [row.key, row.valueJson]));
}

/** Returns the default if `valueJson` is missing or does not match the setting's schema. */
export function parseSetting<Value>(
  setting: SettingDefinition<Value>,
  valueJson: string | undefined,
): Value {
  if (valueJson === undefined) return setting.defaultValue;
  const result = setting.schema.safeParse(JSON.parse(valueJson));
  return result.success ? result.data : setting.defaultValue;
}

export async function readSetting<Value>(
  database: SqlExecutor,
  setting: SettingDefinition<Value>,
): Promise<Value> {
  const row = await database.queryFirst<{ valueJson: string }>(
    'SELECT value_json AS valueJson FROM settings WHERE key = ?',
    [setting.key],
  );
  return parseSetting(setting, row?.valueJson);
}

export function writeSetting<Value>(
  database: SqlExecutor,
  setting: SettingDefinition<Value>,
  value: Value,
): Promise<void> {
  return database.execute('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
    setting.key,
    JSON.stringify(value),
  ]);
}
