import { DomainError } from '../DomainError';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 500;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new DomainError(
    'importer:errors.fileTooLarge',
    `Expected at most ${MAX_FILE_BYTES} bytes, received ${sizeBytes}`,
  );
}

export function assertRowCount(rowCount: number, maxRowCount = MAX_ROW_COUNT): void {
  if (rowCount <= maxRowCount) return;
  throw new DomainError('importer:errors.tooManyRows', `Expected at most ${maxRowCount} rows, received ${rowCount}`);
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  throw new DomainError(
    'importer:errors.tooManyColumns',
    `Expected at most ${MAX_COLUMN_COUNT} columns, received ${columnCount}`,
  );
}
