import { addBreakOpportunities } from './addBreakOpportunities';

it.each([
  ['@gorhom/bottom-sheet', ['@gorhom', '/bottom-', 'sheet']],
  ['https://scripts.sil.org/OFL', ['https://', 'scripts', '.sil', '.org', '/OFL']],
  ['Version 1.1 - February 2007.', ['Version 1.1 - February 2007.']],
])('divides %s into %j', (text, expectedParts) => {
  expect(addBreakOpportunities(text).split('\u200B')).toEqual(expectedParts);
});
