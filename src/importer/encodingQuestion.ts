import type { ImportQuestions } from '@/models/importer/importPreview';
import { MAX_NAME_LENGTH } from '@/models/validation';

import { isWorkbook, type SheetFile, type Table } from './readTables';

/** The decoder writes U+FFFD for an invalid byte. NUL shows UTF-16 without a byte order mark. */
export function hasUnreadableCharacters(text: string): boolean {
  return text.includes('\ufffd') || text.includes('\0');
}

/** After an answer the question stays, with an example by which the user can check the choice. */
export function createEncodingQuestion(
  { bytes, encoding }: SheetFile,
  tables: readonly Table[],
): ImportQuestions['encoding'] {
  if (isWorkbook(bytes)) return null;
  const cells = tables.flatMap(({ rows, headerCells }) => [...rows.flatMap((row) => row.cells), ...headerCells]);
  const unreadableCells = cells.filter(hasUnreadableCharacters);
  if (unreadableCells.length === 0 && encoding === undefined) return null;

  const examples = unreadableCells.length > 0 ? unreadableCells : cells.filter((cell) => /[^\s -~]/.test(cell));
  const example = [...new Set(examples)].join(', ').slice(0, MAX_NAME_LENGTH).replaceAll('\0', '\ufffd');
  return { example, answer: encoding ?? null };
}
