import type { IsoDate } from '../dates';
import type { Sex } from '../horses/horse';
import type { ImportedHorse, ImportRow, StoredIdentity } from './importRow';

/** What a column is imported as. Only `notes` and `skip` take more than one column. */
export const COLUMN_TARGETS = [
  'name',
  'sex',
  'birthDate',
  'birthYear',
  'breed',
  'colour',
  'sire',
  'dam',
  'microchip',
  'registrationNo',
  'dnaProfile',
  'notes',
  'skip',
] as const;
export type ColumnTarget = (typeof COLUMN_TARGETS)[number];

export const ENCODINGS = ['windows-1252', 'windows-1250', 'iso-8859-2', 'macintosh', 'utf-16le', 'utf-8'] as const;
export type Encoding = (typeof ENCODINGS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The user's answers and corrections. An absent entry takes the importer's default. */
export interface ImportChoices {
  sheetIndex?: number;
  /** Applies only when no header row is recognised. */
  hasHeaderRow?: boolean;
  targetByColumnIndex?: Record<number, ColumnTarget>;
  dateOrder?: DateOrder;
  sexByTermKey?: Record<string, Sex>;
  missingSex?: Sex | 'skip';
  sexByRowNumber?: Record<number, Sex>;
  isIncludedByRowNumber?: Record<number, boolean>;
}

export interface ImportColumn {
  index: number;
  header: string;
  /** The column's first value. */
  sample: string;
  target: ColumnTarget;
  /** True when the column goes to the notes only because no field matches it. */
  isUnmapped: boolean;
}

export interface DateOrderQuestion {
  example: string;
  /** The possible orders, each with the example read in it; null where that gives no valid date. */
  options: { order: DateOrder; date: IsoDate | null }[];
  answer: DateOrder | null;
}

/** A letter or unknown word in the sex column. */
export interface SexTermQuestion {
  termKey: string;
  text: string;
  answer: Sex | null;
}

/** A question whose `answer` is null blocks the import. */
export interface ImportQuestions {
  encoding: { example: string; answer: string | null } | null;
  dateOrder: DateOrderQuestion | null;
  sexTerms: SexTermQuestion[];
  missingSex: { rowCount: number; answer: Sex | 'skip' | null } | null;
}

export interface ImportPreview {
  sheetNames: string[];
  sheetIndex: number;
  isHeaderRecognised: boolean;
  /** The non-empty rows above the header, which are not read. */
  titleRowCount: number;
  columns: ImportColumn[];
  questions: ImportQuestions;
  rows: ImportRow[];
  /** The horses of the included rows. `sireName` and `damName` are set whether or not the parent is linked. */
  horses: ImportedHorse[];
}

export interface PreviewOptions {
  today: IsoDate;
  storedHorses: readonly StoredIdentity[];
  choices: ImportChoices;
}

export type PreviewBuilder = (options: PreviewOptions) => ImportPreview;

export function countOpenQuestions({ encoding, dateOrder, sexTerms, missingSex }: ImportQuestions): number {
  return [encoding, dateOrder, ...sexTerms, missingSex].filter((question) => question?.answer === null).length;
}

export function hasNameColumn({ columns }: ImportPreview): boolean {
  return columns.some(({ target }) => target === 'name');
}

/** False while the rows would only show the effects of a wrong encoding or of a missing name column. */
export function hasReadableRows(preview: ImportPreview): boolean {
  return hasNameColumn(preview) && preview.questions.encoding?.answer !== null;
}

export function isExclusiveTarget(target: ColumnTarget): boolean {
  return target !== 'notes' && target !== 'skip';
}

/** Returns `choices` with a column assigned to `target`, which an earlier assigned column gives up. */
export function assignColumn(choices: ImportChoices, columnIndex: number, target: ColumnTarget): ImportChoices {
  const otherEntries = Object.entries(choices.targetByColumnIndex ?? {}).filter(
    ([, otherTarget]) => otherTarget !== target || !isExclusiveTarget(target),
  );
  return {
    ...choices,
    targetByColumnIndex: { ...Object.fromEntries(otherEntries), [columnIndex]: target },
    // The date order was answered for the previous column.
    dateOrder: target === 'birthDate' ? undefined : choices.dateOrder,
  };
}
