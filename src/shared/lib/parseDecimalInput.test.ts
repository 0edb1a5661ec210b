import { parseDecimalInput } from './parseDecimalInput';

it.each(['62.5', '62,5', ' 62.50 ', '６２．５'])('reads "%s"', text => {
  expect(parseDecimalInput(text)).toBe(62.5);
});

it.each(['', 'abc', '1e3', '1,234.5'])('refuses "%s"', text => {
  expect(parseDecimalInput(text)).toBeNull();
});
