import { getMicrochipWarning } from './microchip';

it.each([
  ['040098100234567', null],
  ['040 0981 0023 4567', null],
  ['', null],
  ['276 0981 0234 567', { kind: 'digitCount', digitCount: 14 }],
  ['AVID*012*345', { kind: 'notNumeric' }],
])('the warning for microchip "%s" is %j', (microchip, expectedWarning) => {
  expect(getMicrochipWarning(microchip)).toEqual(expectedWarning);
});
