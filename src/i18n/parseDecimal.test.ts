import { parseDecimal } from './parseDecimal';

it.each([
  ['93,5', 93.5],
  ['93.5', 93.5],
  [' 50 ', 50],
  [',5', 0.5],
  ['37,', 37],
  ['0,125', 0.125],
  ['52,250', 52.25],
  ['1050', 1050],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(['', 'abc', '1,2,3', '1e3', '0x10', '9 3', 'Infinity'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

it.each(['1,234', '1.050'])('rejects "%s", whose separator may group thousands', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
