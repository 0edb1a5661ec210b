import {
  buildSearchCondition,
  buildSearchText,
  type RowRange,
  type SqlExecutor,
} from '../../../shared/database';
import { generateId } from '../../../shared/lib';
import {
  deleteUnreferencedCorrespondents,
  searchCorrespondentIds,
} from './correspondentRepository';
import type { Letter, LetterDirection, LetterDraft, LetterMessage } from './letter';

const BODY_PREVIEW_LENGTH = 200;

function buildSelect(bodyExpression: string): string {
  return `SELECT letters.id, correspondent_id AS correspondentId, label AS correspondentLabel,
      message_id AS messageId, direction, state, sent_at AS sentAt, ${bodyExpression} AS body
    FROM letters LEFT JOIN correspondents ON correspondents.id = correspondent_id`;
}

/** Returns drafts first, then the newest letters. Each `body` is only the start of the text. */
export function listLetters(
  database: SqlExecutor,
  direction: LetterDirection,
  { limit, offset }: RowRange,
): Promise<Letter[]> {
  return database.query(
    `${buildSelect(`substr(body, 1, ${BODY_PREVIEW_LENGTH})`)} WHERE direction = ?
     ORDER BY state = 'draft' DESC, sent_at DESC, row_id DESC LIMIT ? OFFSET ?`,
    [direction, limit, offset],
  );
}

/** Matches a letter's text, or its correspondent's label. */
export async function searchLetters(
  database: SqlExecutor,
  searchText: string,
  limit: number,
): Promise<Letter[]> {
  const { sql, parameters } = buildSearchCondition('letters', searchText);
  const correspondentIds = await searchCorrespondentIds(database, searchText);
  return database.query(
    `${buildSelect('body')} WHERE (${sql} OR correspondent_id IN (SELECT value FROM json_each(?)))
     AND state <> 'failed' ORDER BY sent_at DESC LIMIT ?`,
    [...parameters, JSON.stringify(correspondentIds), limit],
  );
}

export function findLetter(database: SqlExecutor, id: string): Promise<Letter | null> {
  return database.queryFirst(`${buildSelect('body')} WHERE letters.id = ?`, [id]);
}

/** Overwrites only a draft, so that a late autosave cannot change a sealed letter. */
export function saveLetter(
  database: SqlExecutor,
  letter: Omit<Letter, 'correspondentLabel'>,
): Promise<void> {
  const { id, correspondentId, messageId, direction, state, sentAt, body } = letter;
  return database.execute(
    `INSERT INTO letters
       (id, correspondent_id, message_id, direction, state, sent_at, body, search_text)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET correspondent_id = excluded.correspondent_id,
       message_id = excluded.message_id, state = excluded.state, sent_at = excluded.sent_at,
       body = excluded.body, search_text = excluded.search_text
     WHERE state = 'draft'`,
    [id, correspondentId, messageId, direction, state, sentAt, body, buildSearchText([body])],
  );
}

/** A draft without text is not kept. */
export function saveDraft(database: SqlExecutor, draft: LetterDraft, time: number): Promise<void> {
  if (draft.body.trim() === '') {
    return database.execute(`DELETE FROM letters WHERE id = ? AND state = 'draft'`, [draft.id]);
  }
  return saveLetter(database, {
    ...draft,
    messageId: null,
    direction: 'out',
    state: 'draft',
    sentAt: time,
  });
}

/**
 * Stores the message of the file `fileJson` unless it is already stored, and returns the id of its
 * letter. If that file had failed, the opened letter replaces it under the same id.
 */
export async function saveOpenedLetter(
  transaction: SqlExecutor,
  correspondentId: string,
  { id: messageId, sentAt, body }: LetterMessage,
  fileJson: string,
): Promise<string> {
  const failedLetter = await transaction.queryFirst<{ id: string }>(
    `DELETE FROM letters WHERE state = 'failed' AND file_json = ? RETURNING id`,
    [fileJson],
  );
  const storedLetter = await transaction.queryFirst<{ id: string }>(
    `SELECT id FROM letters WHERE correspondent_id = ? AND direction = 'in' AND message_id = ?`,
    [correspondentId, messageId],
  );
  if (storedLetter) return storedLetter.id;
  const letter = { id: failedLetter?.id ?? generateId(), correspondentId, messageId, sentAt, body };
  await saveLetter(transaction, { ...letter, direction: 'in', state: 'opened' });
  return letter.id;
}

/** Keeps the sealed file once, so that it can be opened when its sender's card is scanned. */
export function saveFailedLetter(
  database: SqlExecutor,
  fileJson: string,
  time: number,
): Promise<void> {
  return database.execute(
    `INSERT INTO letters (id, direction, state, sent_at, body, search_text, file_json)
     SELECT ?, 'in', 'failed', ?, '', '', ?
     WHERE NOT EXISTS (SELECT 1 FROM letters WHERE state = 'failed' AND file_json = ?)`,
    [generateId(), time, fileJson, fileJson],
  );
}

export function listFailedLetters(database: SqlExecutor): Promise<{ fileJson: string }[]> {
  return database.query(`SELECT file_json AS fileJson FROM letters WHERE state = 'failed'`);
}

export async function deleteLetter(transaction: SqlExecutor, id: string): Promise<void> {
  await transaction.execute('DELETE FROM letters WHERE id = ?', [id]);
  await deleteUnreferencedCorrespondents(transaction);
}
