import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { DomainError } from '@/models/DomainError';
import { assertRowCount, MAX_ROW_COUNT } from '@/models/importer/limits';

import { findBestHeaderIndex, findHeader, HEADER_SEARCH_ROW_COUNT } from './header';
import { createSheetRow, SERIAL_EPOCH_1900, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_DECLARATION = /^"?sep=([,;\t|])"?[,;\t]*\n/i;
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_OPTIONS = { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: 'greedy' } as const;

/** Stops reading early. The exact limit applies later, to the rows that are not titles or headers. */
const MAX_RAW_ROW_COUNT = 2 * MAX_ROW_COUNT;

/** Title rows mislead Papa Parse's detection, so its result only breaks a tie between equally good headers. */
function findDelimiter(text: string): string {
  const { delimiter: detectedDelimiter } = Papa.parse(text, { ...SAMPLE_OPTIONS, delimitersToGuess: DELIMITERS }).meta;
  const delimiters = [...new Set([detectedDelimiter, ...DELIMITERS])];
  const headers = delimiters.map((delimiter) =>
    findHeader(Papa.parse<string[]>(text, { ...SAMPLE_OPTIONS, delimiter }).data.map((cells) => ({ cells }))),
  );
  return delimiters[findBestHeaderIndex(headers)] ?? detectedDelimiter;
}

/** Papa Parse treats a cell as quoted only when the quote is its first character. */
function trimBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}]|$))`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** Exports write `="0123"` to stop Excel from reading a cell as a number. */
function unwrapTextFormula(cell: string): string {
  return cell.replace(/^="(.*)"$/, '$1');
}

/** A byte order mark overrides `encoding`. */
export function readCsv(bytes: Uint8Array, encoding = 'utf-8'): Sheet {
  const fileText = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  const text = fileText.replace(DELIMITER_DECLARATION, '');
  const delimiter = DELIMITER_DECLARATION.exec(fileText)?.[1] ?? findDelimiter(text.slice(0, SAMPLE_LENGTH));
  // NUL characters mean a wrong encoding, which also breaks quoting. The preview asks about the encoding instead.
  const isQuotingChecked = !text.includes('\0');
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(trimBeforeQuotes(text, delimiter), {
    delimiter,
    step({ data, errors: [error] }) {
      rowNumber++;
      if (error?.type === 'Quotes' && isQuotingChecked) {
        throw new DomainError('importer:errors.unbalancedQuote', `${error.message} in row ${rowNumber}`, {
          values: { rowNumber },
        });
      }
      const row = createSheetRow(rowNumber, data.map(unwrapTextFormula));
      if (row) rows.push(row);
      assertRowCount(rows.length, MAX_RAW_ROW_COUNT);
    },
  });
  return { name: '', rows, serialEpoch: SERIAL_EPOCH_1900 };
}
