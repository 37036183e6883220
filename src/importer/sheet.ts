import type { IsoDate } from '@/models/dates';
import { assertColumnCount } from '@/models/importer/limits';

export const SERIAL_EPOCH_1900 = '1899-12-30';
export const SERIAL_EPOCH_1904 = '1904-01-01';

export interface SheetRow {
  /** One-based, counting empty rows. */
  rowNumber: number;
  cells: string[];
}

/** The non-empty rows of a CSV file or a worksheet, as trimmed text. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** The date of serial number 0, which depends on the workbook's date system. */
  serialEpoch: IsoDate;
}

/** Returns null for an empty row. */
export function createSheetRow(rowNumber: number, texts: readonly string[]): SheetRow | null {
  const cells = texts.map((text) =>
    text
      .replace(/[\u200b\ufeff]/g, '')
      .trim()
      .normalize('NFC'),
  );
  const cellCount = cells.findLastIndex(Boolean) + 1;
  assertColumnCount(cellCount);
  return cellCount === 0 ? null : { rowNumber, cells: cells.slice(0, cellCount) };
}
