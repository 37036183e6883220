import { convertToMajorUnits, getMinorDigitCount } from '@/models/finances/money';

import type { Formatters } from './formatters';

/** Formats minor units: "€1,500.00", or "−€96.50" with a true minus sign. */
export function formatMoney({ formatNumber }: Formatters, amount: number, currency: string): string {
  const digitCount = getMinorDigitCount(currency);
  const text = formatNumber(convertToMajorUnits(Math.abs(amount), currency), {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
  return amount < 0 ? `−${text}` : text;
}

/** Like `formatMoney`, with a plus sign before a positive amount. */
export function formatSignedMoney(formatters: Formatters, amount: number, currency: string): string {
  const text = formatMoney(formatters, amount, currency);
  return amount > 0 ? `+${text}` : text;
}

/** Formats minor units for a text input, without grouping or symbol: "1500" or "96.50". */
export function formatAmountInput({ formatNumber }: Formatters, amount: number, currency: string): string {
  const majorUnits = convertToMajorUnits(amount, currency);
  const minimumFractionDigits = Number.isInteger(majorUnits) ? 0 : getMinorDigitCount(currency);
  return formatNumber(majorUnits, { useGrouping: false, minimumFractionDigits, maximumFractionDigits: 3 });
}

/** "euros". Hermes has no `Intl.DisplayNames`, so the name is cut from a formatted amount. */
export function formatCurrencyName({ formatNumber }: Formatters, currency: string): string {
  const options = { style: 'currency', currency, currencyDisplay: 'name' } as const;
  // After the number 2, Czech, Slovak and Polish also use the nominative plural.
  const text = formatNumber(2, { ...options, minimumFractionDigits: 0, maximumFractionDigits: 0 });
  return text.replace('2', '').trim();
}
