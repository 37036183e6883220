import type { ColumnTarget } from '@/models/importer/importPreview';
import { type Language, LANGUAGES } from '@/models/settings/settings';

import { HEADER_INDEX } from './vocabulary/headers';
import { SEX_WORD_INDEX } from './vocabulary/sexes';
import { createTermKey, findUniqueValue, type Meaning } from './vocabulary/termIndex';

/** The header is searched for among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface Header {
  rowIndex: number;
  /** Per cell; null where it is not recognised. */
  targets: (ColumnTarget | null)[];
  /** The languages that explain the most cells. "Padre, Madre" fits two. */
  languages: Language[];
  /** The number of distinct targets. */
  score: number;
}

/** Falls back to the parts of "Born (dd/mm/yyyy)" and of the bilingual "Jméno / Name". */
function listMeanings(cell: string): Meaning<ColumnTarget>[] {
  const parts = cell.replace(/[([][^]*/, '').split(/[/\n]/);
  return HEADER_INDEX.get(createTermKey(cell)) ?? parts.flatMap((part) => HEADER_INDEX.get(createTermKey(part)) ?? []);
}

function parseHeader(cells: readonly string[], rowIndex: number): Header | null {
  const cellMeanings = cells.map(listMeanings);
  const matchCounts = LANGUAGES.map(
    (language) => cellMeanings.filter((meanings) => meanings.some((meaning) => meaning.language === language)).length,
  );
  const languages = LANGUAGES.filter((_language, index) => matchCounts[index] === Math.max(...matchCounts));
  // Without accents, Slovak "kôň" (horse) equals Swedish "kön" (sex), so the row's own languages come first.
  const targets = cellMeanings.map((meanings) => findUniqueValue(meanings, languages) ?? findUniqueValue(meanings));
  const score = new Set(targets.filter(Boolean)).size;

  // A single match can be data: a horse called Chip, or "Horse" in a column of types beside its sex.
  const hasSexWord = cells.some((cell) => SEX_WORD_INDEX.has(createTermKey(cell)));
  const isHeader = score > 1 || (targets.includes('name') && !hasSexWord);
  return isHeader ? { rowIndex, targets, languages, score } : null;
}

/** Returns the first of the rows that name the most fields. */
export function findHeader(rows: readonly { cells: readonly string[] }[]): Header | null {
  const headers = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }, rowIndex) => parseHeader(cells, rowIndex))
    .filter((header) => header !== null);
  return headers[findBestHeaderIndex(headers)] ?? null;
}

/** Returns the index of the first header with the highest score. */
export function findBestHeaderIndex(headers: readonly (Header | null)[]): number {
  const scores = headers.map((header) => header?.score ?? 0);
  return scores.indexOf(Math.max(...scores));
}
