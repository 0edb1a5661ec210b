import {
  buildSearchCondition,
  buildSearchText,
  type RowRange,
  type SearchCondition,
  type SqlExecutor,
} from '../../../shared/database';
import { ADDRESS_FIELDS, type Contact, type ContactSummary } from './contact';
import { buildContactSortKey } from './contactOrder';

const PHONE_SEARCH_PATTERN = /^[\d\s+()./-]+$/;
const MIN_PHONE_SEARCH_DIGIT_COUNT = 3;

const SELECT_CONTACTS = `
  SELECT id, name, phones_json AS phonesJson, emails_json AS emailsJson,
    street, city, region, postal_code AS postalCode, country, note
  FROM contacts`;

interface ContactRow extends Omit<Contact, 'phones' | 'emails'> {
  phonesJson: string;
  emailsJson: string;
}

function mapContactRow({ phonesJson, emailsJson, ...fields }: ContactRow): Contact {
  return { ...fields, phones: JSON.parse(phonesJson), emails: JSON.parse(emailsJson) };
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** A number also matches inside a phone number, however either one is spaced. */
function buildContactCondition(searchText: string): SearchCondition {
  const condition = buildSearchCondition('contacts', searchText);
  const digits = extractDigits(searchText);
  if (!PHONE_SEARCH_PATTERN.test(searchText) || digits.length < MIN_PHONE_SEARCH_DIGIT_COUNT) {
    return condition;
  }
  return {
    sql: `(${condition.sql} OR instr(search_text, ?) > 0)`,
    parameters: [...condition.parameters, digits],
  };
}

export function listContactSummaries(
  database: SqlExecutor,
  searchText: string,
  { limit, offset }: RowRange,
): Promise<ContactSummary[]> {
  const { sql, parameters } = buildContactCondition(searchText);
  return database.query(
    `SELECT id, name,
       coalesce(phones_json ->> '$[0].value', emails_json ->> '$[0].value', city) AS detail
     FROM contacts WHERE ${sql} ORDER BY sort_key, row_id LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

export async function listContacts(database: SqlExecutor): Promise<Contact[]> {
  const rows = await database.query<ContactRow>(`${SELECT_CONTACTS} ORDER BY sort_key, row_id`);
  return rows.map(mapContactRow);
}

export async function findContact(database: SqlExecutor, id: string): Promise<Contact | null> {
  const row = await database.queryFirst<ContactRow>(`${SELECT_CONTACTS} WHERE id = ?`, [id]);
  return row && mapContactRow(row);
}

export function saveContact(database: SqlExecutor, contact: Contact): Promise<void> {
  const { id, name, phones, emails, note } = contact;
  const addressValues = ADDRESS_FIELDS.map(field => contact[field]);
  const searchText = buildSearchText([
    name,
    ...phones.flatMap(({ value }) => [value, extractDigits(value)]),
    ...emails.map(({ value }) => value),
    ...addressValues,
    note,
  ]);
  return database.execute(
    `INSERT INTO contacts (id, name, sort_key, phones_json, emails_json,
       street, city, region, postal_code, country, note, search_text)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, sort_key = excluded.sort_key,
       phones_json = excluded.phones_json, emails_json = excluded.emails_json,
       street = excluded.street, city = excluded.city, region = excluded.region,
       postal_code = excluded.postal_code, country = excluded.country, note = excluded.note,
       search_text = excluded.search_text`,
    [
      id,
      name,
      buildContactSortKey(name),
      JSON.stringify(phones),
      JSON.stringify(emails),
      ...addressValues,
      note,
      searchText,
    ],
  );
}

export function deleteContact(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM contacts WHERE id = ?', [id]);
}
