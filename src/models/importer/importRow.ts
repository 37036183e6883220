import { isOneOf } from '../collections';
import type { Horse, HorseInput, Sex } from '../horses/horse';

export interface ImportedHorse extends Omit<HorseInput, 'sex'> {
  /** A temporary id, replaced on import. `sireId` and `damId` hold such an id or the id of a stored horse. */
  id: string;
  /** Null until the user answers the question about it. */
  sex: Sex | null;
}

/** The columns by which a row is compared with other rows and with stored horses. */
export type HorseIdentity = Pick<
  ImportedHorse,
  'id' | 'name' | 'sex' | 'birthDate' | 'microchip' | 'registrationNo' | 'sireName' | 'damName'
>;

export type StoredIdentity = HorseIdentity & Pick<Horse, 'isPedigreeOnly'>;

export type ProblemKind =
  | 'unreadableCharacters'
  | 'extraCells'
  | 'truncatedText'
  | 'truncatedNotes'
  | 'unknownSex'
  | 'unknownBreed'
  | 'invalidDate'
  | 'futureDate'
  | 'partialDate'
  | 'roundedMicrochip'
  | 'paddedMicrochip'
  | 'unusualMicrochip'
  | 'sharedName'
  | 'sharedIdentifier'
  | 'parentAmbiguous'
  | 'parentSex'
  | 'parentNotOlder'
  | 'parentCycle';

const DUPLICATE_KINDS = ['fileDuplicate', 'storedDuplicate', 'ancestorDuplicate'] as const;

export type SkipKind = 'missingName' | 'missingSex' | 'footer' | (typeof DUPLICATE_KINDS)[number];

export interface RowFlag<Kind> {
  kind: Kind;
  /** The text that the message quotes. */
  value?: string;
}

export interface ImportRow {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  horse: ImportedHorse;
  problems: RowFlag<ProblemKind>[];
  /** Why the row is left out unless the user includes it. */
  skipReason: RowFlag<SkipKind> | null;
  isIncluded: boolean;
}

export const ROW_STATUSES = ['included', 'flagged', 'skipped'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

/** A flagged row is an included one that the user should check. */
export function filterRows(rows: readonly ImportRow[], status: RowStatus): ImportRow[] {
  if (status === 'flagged') return rows.filter((row) => row.isIncluded && (row.problems.length > 0 || row.skipReason));
  return rows.filter((row) => row.isIncluded === (status === 'included'));
}

export function countSkippedDuplicates(rows: readonly ImportRow[]): number {
  return filterRows(rows, 'skipped').filter(({ skipReason }) => isOneOf(DUPLICATE_KINDS, skipReason?.kind)).length;
}
