import { countDaysBetween, getYear, type IsoDate } from '@/models/dates';
import { isYearOnly } from '@/models/horses/birthDate';
import type { BreedCode } from '@/models/horses/breeds';
import { HORSE_INPUT_DEFAULTS } from '@/models/horses/horse';
import type { ColumnTarget, ImportColumn, SexTermQuestion } from '@/models/importer/importPreview';
import type { ImportedHorse, ImportRow } from '@/models/importer/importRow';
import type { Language } from '@/models/settings/settings';
import { MAX_LINE_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/models/validation';

import { type DateSettings, parseBirthDate } from './cells/birthDate';
import { parseMicrochip } from './cells/microchip';
import type { ParsedCell } from './cells/parsedCell';
import { parseSex } from './cells/sex';
import { hasUnreadableCharacters } from './encodingQuestion';
import { isFooterRow } from './footer';
import type { SheetRow } from './sheet';
import { findBreedCode } from './vocabulary/breeds';
import { parseColour } from './vocabulary/colours';
import { isBlank, isPlaceholder } from './vocabulary/markers';

const FOAL_AGE_DAYS = 365;

export interface RowContext {
  columnsByTarget: ReadonlyMap<ColumnTarget, ImportColumn[]>;
  /** The column headed "Notes", whose text needs no label. */
  notesColumnIndex: number | undefined;
  /** Zero without a header. */
  headerCellCount: number;
  language: Language;
  dateSettings: DateSettings;
  sexTerms: readonly SexTermQuestion[];
}

function truncateText(text: string, maxLength: number): ParsedCell<string> {
  if (text.length <= maxLength) return { value: text };
  // The cut must not leave half of a surrogate pair.
  return {
    value: text
      .slice(0, maxLength)
      .replace(/[\ud800-\udbff]$/, '')
      .trim(),
    problem: 'truncatedText',
  };
}

function parseName(text: string): ParsedCell<string> {
  return truncateText(text.replace(/\s+/g, ' '), MAX_NAME_LENGTH);
}

function parseLine(text: string): ParsedCell<string> {
  return truncateText(text.replace(/\s+/g, ' '), MAX_LINE_LENGTH);
}

function parseBreed(text: string): ParsedCell<BreedCode> {
  const value = findBreedCode(text);
  return value ? { value } : { value, problem: 'unknownBreed' };
}

function isFoalAge(birthDate: string | null, today: IsoDate): boolean {
  if (birthDate === null) return false;
  return isYearOnly(birthDate)
    ? getYear(birthDate) === getYear(today)
    : countDaysBetween(birthDate, today) < FOAL_AGE_DAYS;
}

function formatNote({ header }: ImportColumn, text: string): string {
  return header === '' ? text : `${header}: ${text}`;
}

function listNotes(cells: readonly string[], { columnsByTarget, notesColumnIndex }: RowContext): string[] {
  return (columnsByTarget.get('notes') ?? []).flatMap((column) => {
    const text = cells[column.index] ?? '';
    if (isBlank(text)) return [];
    return column.index === notesColumnIndex ? text : formatNote(column, text);
  });
}

function findSkipReason(cells: readonly string[], name: string, headerCellCount: number): ImportRow['skipReason'] {
  if (isFooterRow(cells, headerCellCount)) return { kind: 'footer' };
  return name === '' ? { kind: 'missingName' } : null;
}

/** Converts one row. The text of a cell that cannot be stored as it is goes to the notes, under its header. */
export function parseRow({ rowNumber, cells }: SheetRow, context: RowContext): ImportRow {
  const { columnsByTarget, headerCellCount, language, dateSettings, sexTerms } = context;
  const problems: ImportRow['problems'] = [];
  const noteLines = listNotes(cells, context);

  function readCell<Value>(target: ColumnTarget, parseText: (text: string) => ParsedCell<Value>): Value | null {
    const column = columnsByTarget.get(target)?.[0];
    const text = column && cells[column.index];
    // A horse may be called "Unknown".
    if (!text || (target === 'name' ? isBlank(text) : isPlaceholder(text))) return null;
    const { value, problem } = parseText(text);
    if (problem) problems.push({ kind: problem, value: text.slice(0, MAX_NAME_LENGTH) });
    if (problem && value !== text) noteLines.push(formatNote(column, text));
    return value;
  }

  const parseDate = (text: string): ParsedCell<string> => parseBirthDate(text, dateSettings);
  const birthDate = readCell('birthDate', parseDate) ?? readCell('birthYear', parseDate);
  const horse: ImportedHorse = {
    ...HORSE_INPUT_DEFAULTS,
    id: `row-${rowNumber}`,
    name: readCell('name', parseName) ?? '',
    sex: readCell('sex', (text) => parseSex(text, sexTerms)),
    birthDate,
    breedCode: readCell('breed', parseBreed),
    colour: readCell('colour', (text) => parseLine(parseColour(text, language))),
    sireName: readCell('sire', parseName),
    damName: readCell('dam', parseName),
    microchip: readCell('microchip', parseMicrochip),
    registrationNo: readCell('registrationNo', parseLine),
    dnaProfile: readCell('dnaProfile', (text) => truncateText(text, MAX_NOTES_LENGTH)),
    isFoal: isFoalAge(birthDate, dateSettings.today),
  };

  const notes = truncateText(noteLines.join('\n'), MAX_NOTES_LENGTH);
  horse.notes = notes.value ?? '';
  if (notes.problem) problems.push({ kind: 'truncatedNotes' });
  if (hasUnreadableCharacters(cells.join())) problems.push({ kind: 'unreadableCharacters' });
  if (headerCellCount > 0 && cells.length > headerCellCount) problems.push({ kind: 'extraCells' });

  const skipReason = findSkipReason(cells, horse.name, headerCellCount);
  return { rowNumber, horse, problems, skipReason, isIncluded: skipReason === null };
}
