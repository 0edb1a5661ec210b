import { ADDRESS_FIELDS, type ContactFields } from './contact';

// An import writes "Birthday: …" in the app's language, which can change between two imports.
const NOTE_LINE_LABEL = /^[^:]*: /;

function normalizeValue(value: string): string {
  return value.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns one key for each value of `contact`. The last key stands for the name alone. */
function listDetailKeys(contact: ContactFields): string[] {
  const values = [
    ...contact.phones.map(({ value }) => value.replace(/[\s()./-]/g, '')),
    ...contact.emails.map(({ value }) => value),
    ...ADDRESS_FIELDS.map(field => contact[field]),
    ...contact.note.split('\n').map(line => line.replace(NOTE_LINE_LABEL, '')),
  ];
  const name = normalizeValue(contact.name);
  const details = values.map(normalizeValue).filter(Boolean);
  return [...details.map(detail => `${name}\n${detail}`), name];
}

/** Finds the cards that add nothing to a stored contact of the same name. */
export class DuplicateIndex {
  private readonly keySetsByKey = new Map<string, Set<string>[]>();

  addContact(contact: ContactFields): void {
    const keySet = new Set(listDetailKeys(contact));
    for (const key of keySet) {
      const keySets = this.keySetsByKey.get(key) ?? [];
      keySets.push(keySet);
      this.keySetsByKey.set(key, keySets);
    }
  }

  hasDuplicate(contact: ContactFields): boolean {
    const keys = listDetailKeys(contact);
    const candidates = this.keySetsByKey.get(keys[0]) ?? [];
    return candidates.some(keySet => keys.every(key => keySet.has(key)));
  }
}
