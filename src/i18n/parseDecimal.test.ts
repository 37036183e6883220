import { parseDecimal } from './parseDecimal';

it.each([
  ['93,5', 93.5],
  ['93.5', 93.5],
  [' 50 ', 50],
  [',5', 0.5],
  ['37,', 37],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(['', 'abc', '1,2,3', '1e3', '0x10', '9 3', 'Infinity'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
