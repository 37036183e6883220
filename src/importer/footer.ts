import { MAX_LINE_LENGTH } from '@/models/validation';

import { isTotalLabel } from './vocabulary/markers';

/** A footnote mark, a colon, a date or a sentence of six or more words. */
const REMARK_PATTERN = /^[*#]|:|\d+[./-]\d+[./-]\d+|^(\S+ ){5}/;

/** A number with an optional unit, such as "12" or "12 horses". */
const QUANTITY_PATTERN = /^[€$£]?\d[\d ,.]{0,15}\D*$/;

/** True for a total label followed only by quantities, and for a lone remark in a table of several columns. */
export function isFooterRow(cells: readonly string[], headerCellCount: number): boolean {
  const [firstText = '', ...otherTexts] = cells.filter(Boolean);
  if (!otherTexts.every((text) => QUANTITY_PATTERN.test(text))) return false;
  if (isTotalLabel(firstText)) return true;
  return otherTexts.length === 0 && headerCellCount > 1 && REMARK_PATTERN.test(firstText.slice(0, MAX_LINE_LENGTH));
}
