import fc from 'fast-check';

import { createFormatters } from './formatters';
import { formatAmountInput, formatMoney } from './moneyLabels';
import { parseAmount } from './parseAmount';

const LOCALES = 'cs-CZ sk-SK en-GB en-US en-IN de-DE de-AT de-CH fr-FR fr-CH es-ES it-IT pl-PL sv-SE'.split(' ');

it.each([
  ['12 500,50', 'cs-CZ', 'CZK', 1_250_050],
  ['12\u00a0500,50', 'pl-PL', 'PLN', 1_250_050],
  ['12\u202f500,50', 'fr-FR', 'EUR', 1_250_050],
  ['1,234.50', 'de-DE', 'EUR', 123_450],
  ['1.234,50', 'en-GB', 'EUR', 123_450],
  ['93,5', 'en-GB', 'EUR', 9350],
  ['93.5', 'de-DE', 'EUR', 9350],
  ['19.99', 'en-GB', 'EUR', 1999],
  ["12'500.50", 'de-CH', 'CHF', 1_250_050],
  ['Fr. 12’500.–', 'de-CH', 'CHF', 1_250_000],
  ['12 500,- Kč', 'cs-CZ', 'CZK', 1_250_000],
  ['500:-', 'sv-SE', 'SEK', 50_000],
  ['€1,500', 'en-GB', 'EUR', 150_000],
  ['1.500 eur', 'de-DE', 'EUR', 150_000],
  ['1.234.567', 'cs-CZ', 'CZK', 123_456_700],
  [',5', 'de-DE', 'EUR', 50],
  ['12.', 'en-GB', 'EUR', 1200],
  ['0', 'en-GB', 'EUR', 0],
  ['1,500', 'en-GB', 'JPY', 1500],
  ['1500.00', 'en-GB', 'ISK', 1500],
  ['1.234', 'en-GB', 'KWD', 1234],
  ['0,125', 'en-GB', 'KWD', 125],
])('reads "%s" in %s and %s as %d minor units', (text, locale, currency, expectedAmount) => {
  expect(parseAmount(text, { locale, currency })).toBe(expectedAmount);
});

it.each([
  ['1.234', 'en-GB', 'EUR'],
  ['1,500', 'de-DE', 'EUR'],
  ['12.500', 'cs-CZ', 'CZK'],
  ['1,234', 'en-GB', 'KWD'],
  ['0,500', 'en-GB', 'EUR'],
  ['1234,000', 'en-GB', 'EUR'],
  ['12.5', 'en-GB', 'JPY'],
  ['12 50', 'cs-CZ', 'CZK'],
  ['1,23,456', 'en-GB', 'EUR'],
  ['1.234,567.89', 'en-GB', 'EUR'],
  ['$100', 'en-GB', 'EUR'],
  ['12k', 'en-GB', 'EUR'],
  ['1e3', 'en-GB', 'EUR'],
  ['-5', 'en-GB', 'EUR'],
  ['€', 'en-GB', 'EUR'],
  ['', 'en-GB', 'EUR'],
  ['99999999999999999', 'en-GB', 'EUR'],
])('returns null for "%s" in %s and %s', (text, locale, currency) => {
  expect(parseAmount(text, { locale, currency })).toBeNull();
});

it.each([
  ['formatMoney', formatMoney],
  ['formatAmountInput', formatAmountInput],
])('reads back the output of %s', (_name, formatAmount) => {
  const property = fc.property(
    fc.nat(),
    fc.constantFrom(...LOCALES),
    fc.constantFrom('EUR', 'CZK', 'SEK', 'USD', 'JPY', 'KWD'),
    (amount, locale, currency) => {
      const formatters = createFormatters({ locale, today: '2026-01-23', uses24HourClock: true });
      expect(parseAmount(formatAmount(formatters, amount, currency), { locale, currency })).toBe(amount);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
