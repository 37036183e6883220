import { parseMicrochip } from './microchip';

it.each(['70309810023456', '70509810023456'])('does not pad %s, which starts with a complete country code', (text) => {
  expect(parseMicrochip(text)).toEqual({ value: text, problem: 'unusualMicrochip' });
});
