import type { ColumnTarget } from '@/models/importer/importPreview';
import { type Language, LANGUAGES } from '@/models/settings/settings';

import { HEADER_INDEX } from './vocabulary/headers';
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

function parseHeader(cells: readonly string[], rowIndex: number): Header {
  const cellMeanings = cells.map(listMeanings);
  const matchCounts = LANGUAGES.map(
    (language) => cellMeanings.filter((meanings) => meanings.some((meaning) => meaning.language === language)).length,
  );
  const languages = LANGUAGES.filter((_language, index) => matchCounts[index] === Math.max(...matchCounts));
  // Without accents, Slovak "kôň" (horse) equals Swedish "kön" (sex), so the row's own languages come first.
  const targets = cellMeanings.map((meanings) => findUniqueValue(meanings, languages) ?? findUniqueValue(meanings));
  return { rowIndex, targets, languages, score: new Set(targets.filter(Boolean)).size };
}

/** Returns the first of the rows that name the most fields. One match other than the name could be a horse, "Chip". */
export function findHeader(rows: readonly { cells: readonly string[] }[]): Header | null {
  const headers = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }, rowIndex) => parseHeader(cells, rowIndex))
    .filter(({ score, targets }) => score > 1 || targets.includes('name'));
  return headers[findBestHeaderIndex(headers)] ?? null;
}

/** Returns the index of the first header with the highest score. */
export function findBestHeaderIndex(headers: readonly (Header | null)[]): number {
  const scores = headers.map((header) => header?.score ?? 0);
  return scores.indexOf(Math.max(...scores));
}
