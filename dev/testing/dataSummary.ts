import { createHash } from 'node:crypto';
import { listDocuments } from '../../src/entities/document';
import { findNote, listNotes } from '../../src/entities/note';
import { listBookmarks } from '../../src/entities/reading-item/model/bookmarkRepository';
import { listReadingItems } from '../../src/entities/reading-item/model/readingItemRepository';
import { savedLocationSetting } from '../../src/entities/saved-location';
import { readTimers } from '../../src/entities/timer';
import { listChapters, listTracks } from '../../src/entities/track';
import { listRoutePoints, listWorkouts } from '../../src/entities/workout';
import { listEntries as listBudgetEntries } from '../../src/pages/budget/model/budgetRepository';
import { ALL_MONTHS } from '../../src/pages/budget/model/months';
import { listHistory } from '../../src/pages/calculator/model/historyRepository';
import { listContacts } from '../../src/pages/contacts/model/contactRepository';
import { inputSetting } from '../../src/pages/converter/model/inputText';
import { listEntries as listJournalEntries } from '../../src/pages/journal/model/journalRepository';
import { openLayer } from '../../src/pages/layers/model/layerStore';
import { listLetters } from '../../src/pages/letters/model/letterRepository';
import { loadMyCard } from '../../src/pages/letters/model/myCard';
import { listCycleDays } from '../../src/pages/period/model/cycleDayRepository';
import { listAlarms } from '../../src/pages/time/model/alarmRepository';
import { listSets } from '../../src/pages/workout/model/setRepository';
import { ALL_ROWS, type SqlExecutor } from '../../src/shared/database';
import { getStorage, readSetting, type DataStore } from '../../src/shared/storage';
import { TEST_LAYER_KEY } from '../testSecrets';
import type { TestDevice } from './testDevice';
import { unlockTestVault } from './testVault';

const DIGEST_LENGTH = 12;

/** For each kind of record, one line of field values for each record. */
type DataSummary = Record<string, string[]>;

async function formatRecords<Item>(
  records: Item[] | Promise<Item[]>,
  getFields: (record: Item) => unknown[] | Promise<unknown[]>,
): Promise<string[]> {
  const fieldLists = await Promise.all((await records).map(getFields));
  return fieldLists.map(fields => fields.join(' | ')).sort();
}

async function computeDigest({ media }: DataStore, path: string): Promise<string> {
  const bytes = await media.readFile(path);
  return createHash('sha256').update(bytes).digest('hex').slice(0, DIGEST_LENGTH);
}

function summarizeDocuments(store: DataStore, collection: 'files' | 'images'): Promise<string[]> {
  return formatRecords(
    listDocuments(store.database, { collection, order: 'name', searchText: '' }, ALL_ROWS),
    async ({ name, kind, path }) => [name, kind, await computeDigest(store, path)],
  );
}

function summarizeNotes(store: DataStore, searchText: string = ''): Promise<string[]> {
  return formatRecords(listNotes(store.database, searchText, ALL_ROWS), async ({ id, title }) => {
    const note = await findNote(store.database, id);
    const digests = (note?.photos ?? []).map(photo => computeDigest(store, photo.path));
    return [title, note?.bodyHtml, ...(await Promise.all(digests))];
  });
}

function summarizeReading(store: DataStore, kind: 'book' | 'article'): Promise<string[]> {
  return formatRecords(
    listReadingItems(store.database, { kind, searchText: '' }, ALL_ROWS),
    async ({ id, title, progress, path }) => [
      title,
      progress,
      await computeDigest(store, path),
      ...(await listBookmarks(store.database, id)).map(bookmark => bookmark.excerpt),
    ],
  );
}

function summarizeTracks(store: DataStore): Promise<string[]> {
  return formatRecords(listTracks(store.database, {}, 'title', ALL_ROWS), async track => [
    track.title,
    track.positionSec,
    await computeDigest(store, track.path),
    ...(await listChapters(store.database, track.id)).map(chapter => chapter.title),
  ]);
}

function summarizeWorkouts(
  database: SqlExecutor,
  kind: 'strength' | 'run' | 'cycling',
): Promise<string[]> {
  return formatRecords(listWorkouts(database, kind, ALL_ROWS), async workout => [
    workout.startedAt,
    workout.durationMs,
    (await listRoutePoints(database, workout.id)).length,
    ...(await listSets(database, workout.id)).map(set => `${set.repCount}×${set.weightKg}`),
  ]);
}

function summarizeLetters(database: SqlExecutor, direction: 'in' | 'out'): Promise<string[]> {
  return formatRecords(listLetters(database, direction, ALL_ROWS), letter => [
    letter.correspondentLabel,
    letter.state,
    letter.body,
  ]);
}

async function summarizePlainRecords(database: SqlExecutor): Promise<DataSummary> {
  const alarms = listAlarms(database);
  const budget = listBudgetEntries(database, ALL_MONTHS);
  const calculations = listHistory(database, ALL_ROWS);
  const contacts = listContacts(database);
  const cycleDays = listCycleDays(database, '0000-01-01', '9999-12-31');
  const journal = listJournalEntries(database, '', ALL_ROWS);
  const timers = Object.entries(await readTimers(database));
  const location = await readSetting(database, savedLocationSetting);
  return {
    alarms: await formatRecords(alarms, row => [row.label, row.hour, row.minute, row.weekdays]),
    budget: await formatRecords(budget, row => [row.month, row.category, row.amount]),
    calculations: await formatRecords(calculations, row => row.tokens),
    contacts: await formatRecords(contacts, row => [row.name, row.phones.at(0)?.value]),
    converterInput: [await readSetting(database, inputSetting)],
    cycleDays: await formatRecords(cycleDays, row => [row.date, row.flow, ...row.symptoms]),
    journal: await formatRecords(journal, row => [row.date, row.mood, row.excerpt]),
    location: location ? [`${location.latitude}, ${location.longitude}`] : [],
    timers: await formatRecords(timers, ([kind, timer]) => [kind, timer.elapsedMs]),
  };
}

/** Reads every tool's data through the app's repositories, the Vault and the test layer included. */
export async function readDataSummary(device: TestDevice): Promise<DataSummary> {
  const storage = await getStorage(device);
  const { generation, mainStore } = storage;
  const { database } = mainStore;
  const vault = await unlockTestVault(device);
  const layer = await openLayer(device, storage, TEST_LAYER_KEY);
  const card = await loadMyCard({ services: device, generation, database });
  const summary = {
    ...(await summarizePlainRecords(database)),
    articles: await summarizeReading(mainStore, 'article'),
    books: await summarizeReading(mainStore, 'book'),
    files: await summarizeDocuments(mainStore, 'files'),
    images: await summarizeDocuments(mainStore, 'images'),
    layerFiles: await summarizeDocuments(layer, 'files'),
    layerNotes: await summarizeNotes(layer),
    letterCard: [card.publicKey, card.secretKey],
    lettersReceived: await summarizeLetters(database, 'in'),
    lettersSent: await summarizeLetters(database, 'out'),
    notes: await summarizeNotes(mainStore),
    noteSearchResults: await summarizeNotes(mainStore, 'creme'),
    rides: await summarizeWorkouts(database, 'cycling'),
    runs: await summarizeWorkouts(database, 'run'),
    strengthSessions: await summarizeWorkouts(database, 'strength'),
    tracks: await summarizeTracks(mainStore),
    vaultFiles: await summarizeDocuments(vault, 'files'),
    vaultImages: await summarizeDocuments(vault, 'images'),
  };
  await Promise.all([vault.release(), layer.release()]);
  return summary;
}
