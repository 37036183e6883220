import { createFormatters } from './formatters';
import { formatSignedMoney } from './moneyLabels';

it.each([
  [624_000, 'EUR', 'en-GB', '+€6,240.00'],
  [-9650, 'EUR', 'de-DE', '−96,50\u00a0€'],
  [0, 'GBP', 'en-GB', '£0.00'],
  [1500, 'ISK', 'en-GB', '+ISK\u00a01,500'],
  [1500, 'KWD', 'en-GB', '+KWD\u00a01.500'],
])('formats %d minor units of %s in %s as %s', (amount, currency, locale, expectedText) => {
  const formatters = createFormatters({ locale, today: '2026-01-23', uses24HourClock: true });

  expect(formatSignedMoney(formatters, amount, currency)).toBe(expectedText);
});
