import { readdirSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, type Language } from './languages';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');

const localeDirectories = readdirSync(SOURCE_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
}).filter(relativePath => path.basename(relativePath) === 'locales');

function loadMessages(directory: string, language: Language): Record<string, string> {
  return jest.requireActual(path.join(SOURCE_DIRECTORY, directory, language)).default;
}

function listPlaceholders(message: string): string[] {
  return [...(message.match(/\{\{.*?\}\}/g) ?? [])].sort();
}

/** Returns the keys in `directory` whose placeholders in `language` differ from English. */
function listMismatchedKeys(directory: string, language: Language): string[] {
  const english = loadMessages(directory, 'en');
  return Object.entries(loadMessages(directory, language))
    .filter(([key, message]) => {
      const expected = listPlaceholders(english[key.replace(/_(few|many)$/, '_other')]);
      return listPlaceholders(message).join() !== expected.join();
    })
    .map(([key]) => `${directory}: ${key}`);
}

it('finds the dictionaries of other slices', () => {
  expect(localeDirectories).toContain(path.join('pages', 'scanner', 'locales'));
});

it.each(LANGUAGES.filter(language => language !== 'en'))(
  'keeps the English placeholders in every %s message',
  language => {
    const mismatchedKeys = localeDirectories.flatMap(directory =>
      listMismatchedKeys(directory, language),
    );
    expect(mismatchedKeys).toEqual([]);
  },
);
