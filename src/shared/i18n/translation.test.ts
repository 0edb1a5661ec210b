import type * as TranslationModule from './translation';

const en = { pageCount_one: '{{count}} page', pageCount_other: '{{count}} pages' };
const ru = {
  pageCount_one: '{{count}} страница',
  pageCount_few: '{{count}} страницы',
  pageCount_many: '{{count}} страниц',
  pageCount_other: '{{count}} страницы',
};

describe('without a built-in Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  let t: TranslationModule.Translate<typeof en>;

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.isolateModules(() => {
      const { defineLocales, getTranslate, setLanguage } =
        jest.requireActual<typeof TranslationModule>('./translation');
      t = getTranslate(defineLocales('test', { en, de: en, es: en, fr: en, pt: en, ru }));
      setLanguage('ru');
    });
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules });
  });

  it.each([
    [0, '0 страниц'],
    [1, '1 страница'],
    [2, '2 страницы'],
    [5, '5 страниц'],
    [11, '11 страниц'],
    [21, '21 страница'],
    [22, '22 страницы'],
    [112, '112 страниц'],
  ])('selects the Russian plural form for %d', (count, expected) => {
    expect(t('pageCount', { count })).toBe(expected);
  });
});
