import sortBy from 'lodash-es/sortBy';
import { buildSortKey, normalizeSearchText } from './searchText';

it.each([
  ['Vidéo', 'video'],
  ['ДОМ', 'дом'],
  ['がぎ', 'がぎ'],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('sorts numbers by value', () => {
  expect(sortBy(['Scan 10', 'scan 2'], buildSortKey)).toEqual(['scan 2', 'Scan 10']);
});
