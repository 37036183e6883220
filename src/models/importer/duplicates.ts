import { createSearchKey } from '../searchText';
import type { HorseIdentity, ImportRow, RowFlag, SkipKind, StoredIdentity } from './importRow';

/** A horse with its texts normalised for comparison. */
interface Candidate {
  horse: HorseIdentity;
  nameKey: string;
  microchipKey: string | null;
  registrationKey: string | null;
  /** The reason given to a later row that duplicates this horse. */
  skipReason: RowFlag<SkipKind>;
}

/** Bounds the comparisons per row when a column of few distinct values is assigned to the name. */
const MAX_CANDIDATES_PER_KEY = 100;

/** Text without a number, such as "pending", identifies no horse. */
function createIdentifierKey(text: string | null): string | null {
  return text !== null && /\d{3}/.test(text) ? text.toLowerCase().replace(/[\s./-]/g, '') : null;
}

function createCandidate(horse: HorseIdentity, skipReason: RowFlag<SkipKind>): Candidate {
  return {
    horse,
    nameKey: createSearchKey(horse.name),
    microchipKey: createIdentifierKey(horse.microchip),
    registrationKey: createIdentifierKey(horse.registrationNo),
    skipReason,
  };
}

function listKeys({ nameKey, microchipKey, registrationKey }: Candidate): string[] {
  return [microchipKey, registrationKey, nameKey].filter((key) => key !== null);
}

function areTextsCompatible(first: string | null, second: string | null): boolean {
  return first === null || second === null || createSearchKey(first) === createSearchKey(second);
}

/** A year is compatible with every date in it, and a stallion with a gelding. */
function areBirthAndSexCompatible(first: HorseIdentity, second: HorseIdentity): boolean {
  const firstDate = first.birthDate ?? '';
  const secondDate = second.birthDate ?? '';
  if (!firstDate.startsWith(secondDate) && !secondDate.startsWith(firstDate)) return false;
  return first.sex === null || second.sex === null || (first.sex === 'mare') === (second.sex === 'mare');
}

function isSameHorse(earlier: Candidate, current: Candidate): boolean {
  const hasSameIdentifier =
    (current.microchipKey !== null && current.microchipKey === earlier.microchipKey) ||
    (current.registrationKey !== null && current.registrationKey === earlier.registrationKey);
  const isCompatible = areBirthAndSexCompatible(earlier.horse, current.horse);

  // A horse may be stored under its stable name, but one file does not list a horse under two names.
  if (earlier.nameKey !== current.nameKey) {
    return hasSameIdentifier && isCompatible && earlier.skipReason.kind !== 'fileDuplicate';
  }
  if (hasSameIdentifier) return true;
  return (
    isCompatible &&
    areTextsCompatible(earlier.microchipKey, current.microchipKey) &&
    areTextsCompatible(earlier.registrationKey, current.registrationKey) &&
    areTextsCompatible(earlier.horse.sireName, current.horse.sireName) &&
    areTextsCompatible(earlier.horse.damName, current.horse.damName)
  );
}

function flagRow(row: ImportRow, current: Candidate, matches: readonly Candidate[]): ImportRow {
  const [firstMatch] = matches;
  if (!firstMatch) return row;
  const duplicate = matches.find((match) => isSameHorse(match, current));
  if (duplicate) return { ...row, skipReason: duplicate.skipReason, isIncluded: false };
  const kind = firstMatch.nameKey === current.nameKey ? 'sharedName' : 'sharedIdentifier';
  return { ...row, problems: [...row.problems, { kind, value: firstMatch.horse.name }] };
}

/** Skips each row that repeats a stored horse or an earlier row, and flags one that only shares a name or number. */
export function flagDuplicates(rows: readonly ImportRow[], storedHorses: readonly StoredIdentity[]): ImportRow[] {
  const candidatesByKey = new Map<string, Candidate[]>();

  function addCandidate(candidate: Candidate): void {
    for (const key of listKeys(candidate)) {
      const candidates = candidatesByKey.get(key) ?? [];
      if (candidates.length < MAX_CANDIDATES_PER_KEY) candidatesByKey.set(key, [...candidates, candidate]);
    }
  }

  for (const horse of storedHorses) {
    const kind = horse.isPedigreeOnly ? 'ancestorDuplicate' : 'storedDuplicate';
    addCandidate(createCandidate(horse, { kind, value: horse.name }));
  }
  return rows.map((row) => {
    if (!row.isIncluded) return row;
    const candidate = createCandidate(row.horse, { kind: 'fileDuplicate', value: String(row.rowNumber) });
    const matches = listKeys(candidate).flatMap((key) => candidatesByKey.get(key) ?? []);
    const flaggedRow = flagRow(row, candidate, matches);
    if (flaggedRow.isIncluded) addCandidate(candidate);
    return flaggedRow;
  });
}
