import { DomainError } from '@/models/DomainError';
import { assertFileSize, assertRowCount } from '@/models/importer/limits';

import { findHeader, type Header } from './header';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const TEXT_EXTENSIONS = ['csv', 'tsv', 'tab', 'txt'];

export interface SheetFile {
  bytes: Uint8Array;
  fileName: string;
  /** A WHATWG encoding label for a CSV file. The default is UTF-8. */
  encoding?: string;
}

/** A sheet whose `rows` exclude title rows, the header and its repetitions. */
export interface Table extends Sheet {
  header: Header | null;
  headerCells: string[];
}

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isWorkbook(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE);
}

async function readSheets({ bytes, fileName, encoding }: SheetFile): Promise<Sheet[]> {
  if (bytes.length === 0) return [];
  if (isWorkbook(bytes)) return readXlsx(bytes);

  const extension = /\.([a-z]\w*)$/.exec(fileName.toLowerCase())?.[1] ?? 'csv';
  const message = `Expected CSV or XLSX content, received a file with extension "${extension}"`;
  if (extension === 'xls' || hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new DomainError('importer:errors.legacyExcel', message);
  }
  if (extension === 'xlsx') throw new DomainError('importer:errors.corruptWorkbook', message);
  if (!TEXT_EXTENSIONS.includes(extension)) throw new DomainError('importer:errors.unsupportedType', message);
  return [readCsv(bytes, encoding)];
}

function extractTable(sheet: Sheet): Table {
  const header = findHeader(sheet.rows);
  if (!header) return { ...sheet, header, headerCells: [] };

  const headerCells = sheet.rows[header.rowIndex]?.cells ?? [];
  const headerText = headerCells.join().toLowerCase();
  const rows = sheet.rows.slice(header.rowIndex + 1).filter(({ cells }) => cells.join().toLowerCase() !== headerText);
  return { ...sheet, header, headerCells, rows };
}

/** Returns one table per sheet that has data rows, or throws a `DomainError` that says why the file is refused. */
export async function readTables(file: SheetFile): Promise<Table[]> {
  assertFileSize(file.bytes.length);
  const tables = (await readSheets(file)).map(extractTable).filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) throw new DomainError('importer:errors.emptyFile', 'Expected at least 1 data row, found 0');
  for (const { rows } of tables) assertRowCount(rows.length);
  return tables;
}
