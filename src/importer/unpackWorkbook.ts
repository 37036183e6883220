import { DecodeUTF8, Unzip, UnzipInflate } from 'fflate';

import { DomainError } from '@/models/DomainError';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 5_000_000;

/** Deflate expands at most about 1,000 times, so one chunk overshoots the limit by at most 16 MB. */
const CHUNK_BYTES = 16 * 1024;

/** The reference of a row, or of a cell that is not self-closing. */
const REFERENCE_PATTERN = /\sr=["'](?:(\d+)["']|([A-Z]+)(\d+)["'][^<>/]*>)/g;

function assertWithinLimit(quantityName: string, value: number, limit: number): void {
  if (value <= limit) return;
  throw new DomainError(
    'importer:errors.workbookTooLarge',
    `Expected ${quantityName} of at most ${limit}, received ${value}`,
  );
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce((columnNumber, letter) => columnNumber * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader allocates a full grid, so a single value in cell XFD1048576 would exhaust the memory. */
function countGridCells(xml: string): number {
  const columnLetters = new Set(['A']);
  let rowCount = 0;
  let dataRowCount = 0;
  for (const [, rowNumber, letters, cellRowNumber] of xml.matchAll(REFERENCE_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber ?? cellRowNumber));
    if (!letters) continue;
    columnLetters.add(letters);
    dataRowCount = rowCount;
  }
  // Formatted empty rows below the data are allocated without cells.
  return rowCount + dataRowCount * Math.max(...[...columnLetters].map(getColumnNumber));
}

/** Returns the XML parts by path. It counts inflated bytes, because the sizes that an archive declares can be false. */
export function unpackWorkbook(bytes: Uint8Array): Map<string, string> {
  const xmlByPath = new Map<string, string>();
  let unpackedByteCount = 0;

  const unzip = new Unzip((entry) => {
    if (!/^xl\/(_rels\/|worksheets\/)?[^/]+\.(xml|rels)$/.test(entry.name)) return;
    const decoder = new DecodeUTF8((text) => xmlByPath.set(entry.name, (xmlByPath.get(entry.name) ?? '') + text));
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unpackedByteCount += chunk.length;
      assertWithinLimit('unpackedByteCount', unpackedByteCount, MAX_UNPACKED_BYTES);
      decoder.push(chunk, isFinal);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
  }

  const gridCellCount = [...xmlByPath.values()].reduce((cellCount, xml) => cellCount + countGridCells(xml), 0);
  assertWithinLimit('gridCellCount', gridCellCount, MAX_GRID_CELL_COUNT);
  return xmlByPath;
}
