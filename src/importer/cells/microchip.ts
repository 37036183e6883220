import { getMicrochipWarning } from '@/models/horses/microchip';
import { MAX_LINE_LENGTH } from '@/models/validation';

import type { ParsedCell } from './parsedCell';

const SCIENTIFIC_NOTATION = /^(\d)(?:[.,](\d+))?E\+?(\d\d)$/i;

/**
 * 14 digits whose country code lost its zero: Argentina, Australia, Austria, Belgium or Brazil. Bosnia (070) is left
 * out, because a Slovak (703) or Slovenian (705) number that lacks another digit starts the same.
 */
const MISSING_LEADING_ZERO = /^(32|36|40|56|76)\d{12}$/;

/** Undoes what a spreadsheet does to a long number, where no digit was lost. */
export function parseMicrochip(text: string): ParsedCell<string> {
  const scientificMatch = SCIENTIFIC_NOTATION.exec(text);
  if (scientificMatch) {
    const [, integerDigit, fractionDigits = '', exponent] = scientificMatch;
    const isExact = fractionDigits.length === Number(exponent);
    return isExact ? parseMicrochip(`${integerDigit}${fractionDigits}`) : { value: null, problem: 'roundedMicrochip' };
  }

  const digits = text.replace(/[.,]00?$/, '').replace(/[\s'’.,-]/g, '');
  if (MISSING_LEADING_ZERO.test(digits)) return { value: `0${digits}`, problem: 'paddedMicrochip' };
  if (digits !== '' && getMicrochipWarning(digits) === null) return { value: digits };
  return { value: text.slice(0, MAX_LINE_LENGTH), problem: 'unusualMicrochip' };
}
