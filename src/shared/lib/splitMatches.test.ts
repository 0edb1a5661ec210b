import { splitMatches } from './splitMatches';

it.each([
  ['Une Vidéo', 'video', 'Une [Vidéo]'],
  ['…the coast road', 'road coa', '…the [coa]st [road]'],
  ['🙂東京へ行く', '東京', '🙂[東京]へ行く'],
  ['Tart to go', 't', '[T]art [t]o go'],
  ['a*b', '*', 'a[*]b'],
])('marks the matches in "%s"', (text, searchText, expected) => {
  const segments = splitMatches(text, searchText);
  expect(
    segments.map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text)).join(''),
  ).toBe(expected);
});
