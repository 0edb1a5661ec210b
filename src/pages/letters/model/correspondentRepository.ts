import sortBy from 'lodash-es/sortBy';
import type { SqlExecutor } from '../../../shared/database';
import { buildSortKey, generateId, splitSearchTerms } from '../../../shared/lib';
import type { Card, Correspondent } from './letter';

const SELECT_CORRESPONDENTS = `
  SELECT id, label, public_key AS publicKey, added_at AS addedAt
  FROM correspondents WHERE NOT is_removed`;

export async function listCorrespondents(database: SqlExecutor): Promise<Correspondent[]> {
  const correspondents = await database.query<Correspondent>(SELECT_CORRESPONDENTS);
  return sortBy(correspondents, ({ label }) => buildSortKey(label));
}

/** Each term of `searchText` must start a word of the label. Removed correspondents count too. */
export async function searchCorrespondentIds(
  database: SqlExecutor,
  searchText: string,
): Promise<string[]> {
  const terms = splitSearchTerms(searchText);
  const rows = await database.query<{ id: string; label: string }>(
    'SELECT id, label FROM correspondents',
  );
  return rows
    .filter(({ label }) =>
      terms.every(term => splitSearchTerms(label).some(word => word.startsWith(term))),
    )
    .map(({ id }) => id);
}

export function findCorrespondentByKey(
  database: SqlExecutor,
  publicKey: string,
): Promise<Correspondent | null> {
  return database.queryFirst(`${SELECT_CORRESPONDENTS} AND public_key = ?`, [publicKey]);
}

/** A key that is already stored keeps its letters and the label that the user gave it. */
export function saveCorrespondent(
  database: SqlExecutor,
  { label, publicKey }: Card,
  addedAt: number,
): Promise<void> {
  return database.execute(
    `INSERT INTO correspondents (id, label, public_key, added_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (public_key) DO UPDATE SET is_removed = 0`,
    [generateId(), label, publicKey, addedAt],
  );
}

export function renameCorrespondent(
  database: SqlExecutor,
  id: string,
  label: string,
): Promise<void> {
  return database.execute('UPDATE correspondents SET label = ? WHERE id = ?', [label, id]);
}

/** A removed correspondent's row is kept only for as long as a letter shows its label. */
export function deleteUnreferencedCorrespondents(database: SqlExecutor): Promise<void> {
  return database.execute(
    `DELETE FROM correspondents WHERE is_removed
     AND NOT EXISTS (SELECT 1 FROM letters WHERE correspondent_id = correspondents.id)`,
  );
}

/** Keeps the correspondent's letters. Drafts lose their recipient. */
export async function removeCorrespondent(transaction: SqlExecutor, id: string): Promise<void> {
  await transaction.execute('UPDATE correspondents SET is_removed = 1 WHERE id = ?', [id]);
  await transaction.execute(
    `UPDATE letters SET correspondent_id = NULL WHERE correspondent_id = ? AND state = 'draft'`,
    [id],
  );
  await deleteUnreferencedCorrespondents(transaction);
}
