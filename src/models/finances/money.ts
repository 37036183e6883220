import { z } from 'zod';

/** In minor units. Sums of thousands of such amounts are still exact in a double. */
const MAX_AMOUNT = 999_999_999_999;

// ISO 4217 exponents. Intl is not asked: its answer varies with the OS version, which would rescale stored amounts.
const ZERO_DIGIT_CURRENCIES = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '));
const THREE_DIGIT_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

/** The currencies of the app's languages come first. */
const COMMON_CURRENCIES = [
  ...'EUR CZK PLN SEK GBP CHF USD'.split(' '),
  ...'AED ARS AUD BHD BRL CAD CLP CNY COP DKK HUF ISK JPY KWD MAD MXN NOK NZD QAR RON SAR TND TRY UAH ZAR'.split(' '),
];

/** An integer count of minor units, such as cents. */
export const amountSchema = z.number().int().min(0).max(MAX_AMOUNT);

/** Lists the currencies that a picker offers, `selectedCurrency` first. */
export function listCurrencies(selectedCurrency: string): string[] {
  return [...new Set([selectedCurrency, ...COMMON_CURRENCIES])];
}

export function getMinorDigitCount(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.has(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.has(currency) ? 3 : 2;
}

export function convertToMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getMinorDigitCount(currency);
}

/**
 * Returns the minor units of `targetCurrency` that show the same figure as `amount` does in `sourceCurrency`. It does
 * not round: 12.50 EUR becomes 12.5 JPY, which `amountSchema` rejects.
 */
export function rescaleAmount(amount: number, sourceCurrency: string, targetCurrency: string): number {
  return convertToMajorUnits(amount * 10 ** getMinorDigitCount(targetCurrency), sourceCurrency);
}
