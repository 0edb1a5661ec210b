import {
  buildSearchText,
  querySearchPage,
  type Database,
  type RowRange,
  type SqlExecutor,
} from '../../../shared/database';
import { buildExcerpt, getExcerptSourceLength } from '../../../shared/lib';
import type { Mood } from '../../../shared/ui';

export interface EntryContent {
  body: string;
  mood: Mood | null;
}

export interface JournalEntry extends EntryContent {
  /** The local day, as `YYYY-MM-DD`. */
  date: string;
  updatedAt: number;
}

export interface EntrySummary extends Pick<JournalEntry, 'date' | 'mood'> {
  excerpt: string;
}

function buildSummaryColumns(searchText: string): string {
  return `date, mood, substr(body, 1, ${getExcerptSourceLength(searchText)}) AS excerpt`;
}

function shortenExcerpts(rows: EntrySummary[], searchText: string): EntrySummary[] {
  return rows.map(row => ({ ...row, excerpt: buildExcerpt(row.excerpt, searchText) }));
}

/** Lists the latest day first. */
export async function listEntries(
  database: SqlExecutor,
  searchText: string,
  range: RowRange,
): Promise<EntrySummary[]> {
  const query = {
    table: 'journal_entries',
    columns: buildSummaryColumns(searchText),
    orderBy: 'date DESC',
  };
  const rows = await querySearchPage<EntrySummary>(database, query, searchText, range);
  return shortenExcerpts(rows, searchText);
}

/** `month` is `YYYY-MM`. */
export async function listMonthEntries(
  database: SqlExecutor,
  month: string,
): Promise<EntrySummary[]> {
  const rows = await database.query<EntrySummary>(
    `SELECT ${buildSummaryColumns('')} FROM journal_entries
    WHERE date BETWEEN ? AND ? ORDER BY date DESC`,
    [`${month}-01`, `${month}-31`],
  );
  return shortenExcerpts(rows, '');
}

export function findEntry(database: SqlExecutor, date: string): Promise<JournalEntry | null> {
  return database.queryFirst<JournalEntry>(
    'SELECT date, mood, body, updated_at AS updatedAt FROM journal_entries WHERE date = ?',
    [date],
  );
}

/** Creates or replaces the day's entry, or deletes it if it has neither text nor a mood. */
export function saveEntry(
  database: SqlExecutor,
  { date, mood, body, updatedAt }: JournalEntry,
): Promise<void> {
  if (body.trim() === '' && mood === null) {
    return database.execute('DELETE FROM journal_entries WHERE date = ?', [date]);
  }
  return database.execute(
    `INSERT INTO journal_entries (date, mood, updated_at, body, search_text) VALUES (?, ?, ?, ?, ?)
    ON CONFLICT (date) DO UPDATE SET mood = excluded.mood, updated_at = excluded.updated_at,
      body = excluded.body, search_text = excluded.search_text
    WHERE body <> excluded.body OR mood IS NOT excluded.mood`,
    [date, mood, updatedAt, body, buildSearchText([body])],
  );
}

/** Keeps the day's text. */
export function saveMood(database: Database, change: Omit<JournalEntry, 'body'>): Promise<void> {
  return database.runTransaction(async transaction => {
    const entry = await findEntry(transaction, change.date);
    await saveEntry(transaction, { ...change, body: entry?.body ?? '' });
  });
}

/** Changes nothing unless the result is 'moved'. */
export function moveEntry(
  database: Database,
  sourceDate: string,
  targetDate: string,
): Promise<'moved' | 'sourceMissing' | 'targetOccupied'> {
  return database.runTransaction(async transaction => {
    if (!(await findEntry(transaction, sourceDate))) return 'sourceMissing';
    if (await findEntry(transaction, targetDate)) return 'targetOccupied';
    await transaction.execute('UPDATE journal_entries SET date = ? WHERE date = ?', [
      targetDate,
      sourceDate,
    ]);
    return 'moved';
  });
}

/** Returns the argument for `restoreEntry`, or null if the day has no entry. */
export function deleteEntry(database: Database, date: string): Promise<JournalEntry | null> {
  return database.runTransaction(async transaction => {
    const entry = await findEntry(transaction, date);
    await transaction.execute('DELETE FROM journal_entries WHERE date = ?', [date]);
    return entry;
  });
}

/** Undoes a deletion. Text written for that day in the meantime is kept after the restored text. */
export function restoreEntry(database: Database, entry: JournalEntry): Promise<void> {
  return database.runTransaction(async transaction => {
    const newerEntry = await findEntry(transaction, entry.date);
    const body = [entry.body, newerEntry?.body].filter(Boolean).join('\n\n');
    await saveEntry(transaction, { ...entry, body, mood: newerEntry?.mood ?? entry.mood });
  });
}
