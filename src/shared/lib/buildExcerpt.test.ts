import { buildExcerpt } from './buildExcerpt';

it('joins lines', () => {
  expect(buildExcerpt(' one\n\ntwo ', '')).toBe('one two');
});

it('starts at a word shortly before a distant match', () => {
  expect(buildExcerpt(`${'filler '.repeat(50)}the Café opens`, 'cafe')).toBe(
    '…filler filler the Café opens',
  );
});

it('never ends inside an emoji', () => {
  expect(buildExcerpt(`a${'😀'.repeat(100)}`, '')).toBe(`a${'😀'.repeat(79)}`);
});
