import { strToU8, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { countDaysBetween, type IsoDate } from '@/models/dates';
import { DomainError } from '@/models/DomainError';

import { createSheetRow, SERIAL_EPOCH_1900, SERIAL_EPOCH_1904, type Sheet } from './sheet';
import { unpackWorkbook } from './unpackWorkbook';

const WORKBOOK_PATH = 'xl/workbook.xml';
const DATE_1904_ATTRIBUTE = /date1904=["'](1|true)["']/;

/** A year typed into a date cell is stored as that serial number, which as a date would lie in 1905. */
function formatDateCell(date: Date, serialEpoch: IsoDate): string {
  if (Number.isNaN(date.getTime())) return '###';
  const isoDate = date.toISOString().slice(0, 10);
  const serialText = String(countDaysBetween(serialEpoch, isoDate));
  return /^(19[5-9]|20\d)\d$/.test(serialText) ? serialText : isoDate;
}

function formatCell(value: unknown, serialEpoch: IsoDate): string {
  if (typeof value === 'string') return value;
  if (value instanceof Date) return formatDateCell(value, serialEpoch);
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : '';
}

async function readWorksheets(bytes: Uint8Array): Promise<Sheet[]> {
  const xmlByPath = unpackWorkbook(bytes);
  if (xmlByPath.size === 0)
    throw new DomainError('importer:errors.unsupportedType', 'Expected an archive with an xl/ directory');
  const workbookXml = xmlByPath.get(WORKBOOK_PATH) ?? '';
  const serialEpoch = DATE_1904_ATTRIBUTE.test(workbookXml) ? SERIAL_EPOCH_1904 : SERIAL_EPOCH_1900;
  // The reader recognises only "1", while the format also allows "true".
  xmlByPath.set(WORKBOOK_PATH, workbookXml.replace(DATE_1904_ATTRIBUTE, 'date1904="1"'));

  // The reader inflates large entries in a Worker, which Hermes lacks, so it gets an uncompressed archive.
  const entries = Object.fromEntries([...xmlByPath].map(([path, xml]) => [path, strToU8(xml)]));
  const worksheets = await readExcelFile(zipSync(entries, { level: 0 }).buffer);
  // A chart sheet has no data.
  return worksheets.map(({ sheet, data = [] }) => ({
    name: sheet,
    rows: data.flatMap(
      (values, index) =>
        createSheetRow(
          index + 1,
          values.map((value) => formatCell(value, serialEpoch)),
        ) ?? [],
    ),
    serialEpoch,
  }));
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readWorksheets(bytes);
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError(
      'importer:errors.corruptWorkbook',
      `Reading a workbook of ${bytes.length} bytes failed: ${String(error)}`,
    );
  }
}
