import { getMinorDigitCount } from '@/models/finances/money';

interface AmountFormat {
  locale: string;
  currency: string;
}

interface NumberParts {
  integerText: string;
  fractionDigits: string;
}

/** Lower-case symbols that people type but that Intl prints only in the currency's home locale, or never. */
const INFORMAL_SYMBOLS: Record<string, readonly string[]> = {
  '€': ['EUR'],
  '£': ['GBP'],
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'ARS', 'CLP', 'COP', 'UYU'],
  '¥': ['JPY', 'CNY'],
  kč: ['CZK'],
  kc: ['CZK'],
  zł: ['PLN'],
  zl: ['PLN'],
  kr: ['SEK', 'NOK', 'DKK', 'ISK'],
  fr: ['CHF'],
  ft: ['HUF'],
};

/** Captures a leading symbol, the number and a trailing symbol. The dash of "500,-" or "500:-" means no minor units. */
const AMOUNT_PATTERN =
  /^(\p{L}{2}\.|[\p{L}\p{Sc}]+)?\s*([.,]?\d[\d.,' ]*?)(?:[.,:][-–—]{1,2})?\s*([\p{L}\p{Sc}]+\.?)?$/u;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
/** In "1,234" the separator can mark thousands or decimals. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function isSymbolOfCurrency(typedSymbol: string, { locale, currency }: AmountFormat): boolean {
  const normalizeSymbol = (text: string): string => text.replace(/[\d\s.,]/g, '').toLowerCase();
  const symbol = normalizeSymbol(typedSymbol);
  if (symbol === currency.toLowerCase()) return true;
  if (Object.hasOwn(INFORMAL_SYMBOLS, symbol) && INFORMAL_SYMBOLS[symbol]?.includes(currency)) return true;
  return symbol === normalizeSymbol(new Intl.NumberFormat(locale, { style: 'currency', currency }).format(0));
}

/** Hermes has no `formatToParts`, so the separators are read from a formatted sample. */
function getSeparators(locale: string): { group?: string; decimal?: string } {
  const separators = new Intl.NumberFormat(locale).format(1_234_567.5).replace(/\d/g, '');
  return { group: separators.at(0), decimal: separators.at(-1) };
}

function splitNumber(numberText: string, { locale, currency }: AmountFormat): NumberParts | null {
  const partsOfInteger = { integerText: numberText, fractionDigits: '' };
  const [, integerText = '', separator, fractionDigits = ''] = /^(.*)([.,])(\d*)$/.exec(numberText) ?? [];
  if (separator === undefined || integerText.includes(separator)) return partsOfInteger;
  if (!AMBIGUOUS_NUMBER_PATTERN.test(numberText)) return { integerText, fractionDigits };

  // The text is accepted only when the locale and the currency point to the same reading.
  const { group, decimal } = getSeparators(locale);
  if (getMinorDigitCount(currency) === 3) return separator === decimal ? { integerText, fractionDigits } : null;
  return separator === group ? partsOfInteger : null;
}

function convertToMinorUnits({ integerText, fractionDigits }: NumberParts, format: AmountFormat): number | null {
  const integerDigits = integerText.replace(/\D/g, '');
  const hasValidGrouping =
    integerText === integerDigits ||
    GROUPED_INTEGER_PATTERN.test(integerText) ||
    integerText === new Intl.NumberFormat(format.locale).format(Number(integerDigits));
  const digitCount = getMinorDigitCount(format.currency);
  const hasValidFraction = fractionDigits.length <= digitCount || /^00?$/.test(fractionDigits);
  if (!hasValidGrouping || !hasValidFraction) return null;

  // Joining digits avoids floating-point error: 19.99 * 100 is 1998.9999999999998.
  const amount = Number(integerDigits + fractionDigits.padEnd(digitCount, '0').slice(0, digitCount));
  return Number.isSafeInteger(amount) ? amount : null;
}

/**
 * Parses a typed amount into minor units of `format.currency`. Returns null for text that is ambiguous, negative, more
 * precise than the currency, or marked with the symbol of another currency.
 */
export function parseAmount(text: string, format: AmountFormat): number | null {
  const normalizedText = text
    .trim()
    .replace(/\s/g, ' ')
    .replace(/[’‘ʼ´`]/g, "'");
  const [, prefix, numberText, suffix] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  if (numberText === undefined) return null;
  if ([prefix, suffix].some((symbol) => symbol !== undefined && !isSymbolOfCurrency(symbol, format))) return null;
  const parts = splitNumber(numberText, format);
  return parts && convertToMinorUnits(parts, format);
}
