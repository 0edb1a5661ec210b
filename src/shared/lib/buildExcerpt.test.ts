import { buildExcerpt } from './buildExcerpt';

it('joins lines', () => {
  expect(buildExcerpt(' one\n\ntwo ', '')).toBe('one two');
});

it.each(['Café', 'CAFE'])('starts at a word shortly before a distant %s', word => {
  expect(buildExcerpt(`${'filler\n'.repeat(50)}the ${word} opens`, 'cafe')).toBe(
    `…filler filler the ${word} opens`,
  );
});

it('never ends inside an emoji', () => {
  expect(buildExcerpt(`a${'😀'.repeat(100)}`, '')).toBe(`a${'😀'.repeat(79)}`);
});
