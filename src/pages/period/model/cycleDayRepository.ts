import intersection from 'lodash-es/intersection';
import { ALL_ROWS, type Database, type SqlExecutor } from '../../../shared/database';
import { createEmptyDay, isDayEmpty, SYMPTOMS, type CycleDay, type DayUpdate } from './cycleDay';
import { AVERAGED_CYCLE_COUNT, deriveCycles, isCycleComplete, type Cycle } from './cycles';
import { buildPattern, selectPatternCycles, type Pattern } from './pattern';
import { buildHistory, type CycleHistory } from './phases';

// Seven periods of up to 9 days each, and the end of an eighth.
const RECENT_FLOW_DAY_COUNT = 64;

interface CycleDayRow extends Omit<CycleDay, 'symptoms' | 'pill'> {
  symptomsJson: string;
  pill: number;
}

function mapRow({ symptomsJson, pill, ...fields }: CycleDayRow): CycleDay {
  return {
    ...fields,
    symptoms: intersection(SYMPTOMS, JSON.parse(symptomsJson)),
    pill: pill === 1,
  };
}

/** Lists the logged days from `firstDate` to `lastDate` inclusive. */
export async function listCycleDays(
  database: SqlExecutor,
  firstDate: string,
  lastDate: string,
): Promise<CycleDay[]> {
  const rows = await database.query<CycleDayRow>(
    `SELECT date, flow, symptoms_json AS symptomsJson, mood, pill, preg_test AS pregTest,
       temp_c AS tempC, weight_kg AS weightKg, note
     FROM cycle_days WHERE date BETWEEN ? AND ? ORDER BY date`,
    [firstDate, lastDate],
  );
  return rows.map(mapRow);
}

/** An unlogged day is returned as an empty one. */
export async function readCycleDay(database: SqlExecutor, date: string): Promise<CycleDay> {
  return (await listCycleDays(database, date, date)).at(0) ?? createEmptyDay(date);
}

/** An empty day has no row. */
export function saveCycleDay(database: SqlExecutor, day: CycleDay): Promise<void> {
  if (isDayEmpty(day)) return database.execute('DELETE FROM cycle_days WHERE date = ?', [day.date]);
  return database.execute('INSERT OR REPLACE INTO cycle_days VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)', [
    day.date,
    day.flow,
    JSON.stringify(day.symptoms),
    day.mood,
    Number(day.pill),
    day.pregTest,
    day.tempC,
    day.weightKg,
    day.note,
  ]);
}

export function updateCycleDay(database: Database, date: string, update: DayUpdate): Promise<void> {
  return database.runTransaction(async transaction => {
    const day = await readCycleDay(transaction, date);
    const changes = typeof update === 'function' ? update(day) : update;
    await saveCycleDay(transaction, { ...day, ...changes });
  });
}

export function deleteAllCycleDays(database: SqlExecutor): Promise<void> {
  return database.execute('DELETE FROM cycle_days');
}

/** Days after `today`, which a change of clock or zone can leave, do not count yet. */
async function listLatestFlowDates(
  database: SqlExecutor,
  today: string,
  limit: number,
): Promise<string[]> {
  // One aggregated row, because converting each row costs more than the index scan.
  const [{ datesJson }] = await database.query<{ datesJson: string }>(
    `SELECT json_group_array(date ORDER BY date) AS datesJson FROM (
       SELECT date FROM cycle_days WHERE flow <> 'none' AND date <= ? ORDER BY date DESC LIMIT ?
     )`,
    [today, limit],
  );
  return JSON.parse(datesJson);
}

export async function readHistory(database: SqlExecutor, today: string): Promise<CycleHistory> {
  return buildHistory(await listLatestFlowDates(database, today, ALL_ROWS.limit), today);
}

/** Gives the same prediction as `readHistory`, usually from only the latest rows. */
export async function readRecentCycles(database: SqlExecutor, today: string): Promise<Cycle[]> {
  const flowDates = await listLatestFlowDates(database, today, RECENT_FLOW_DAY_COUNT);
  // The limit can cut off the start of the first cycle.
  const cycles = deriveCycles(flowDates, today).slice(1);
  const hasEnoughCycles = cycles.filter(isCycleComplete).length >= AVERAGED_CYCLE_COUNT;
  return hasEnoughCycles ? cycles : (await readHistory(database, today)).cycles;
}

export async function readPattern(database: SqlExecutor, today: string): Promise<Pattern> {
  const cycles = selectPatternCycles((await readHistory(database, today)).cycles);
  return buildPattern(
    cycles,
    await listCycleDays(database, cycles.at(0)?.startDate ?? today, today),
  );
}
