import { groupItems } from '@/models/collections';
import { flagDuplicates } from '@/models/importer/duplicates';
import type { ImportChoices, ImportPreview, ImportQuestions, PreviewOptions } from '@/models/importer/importPreview';
import type { ImportRow } from '@/models/importer/importRow';
import { linkParents } from '@/models/importer/parentLinks';
import { type Language, LANGUAGES } from '@/models/settings/settings';

import { decideDateOrder } from './cells/dateOrder';
import { listSexTermQuestions } from './cells/sex';
import { listColumnValues, mapColumns } from './columns';
import { isFooterRow } from './footer';
import { findBestHeaderIndex } from './header';
import { parseRow, type RowContext } from './parseRow';
import type { Table } from './readTables';

interface PreviewSource {
  tables: readonly Table[];
  language: Language;
  encodingQuestion: ImportQuestions['encoding'];
}

function selectTable(tables: readonly Table[], sheetIndex: number, { hasHeaderRow }: ImportChoices): Table {
  const table = tables[sheetIndex];
  if (!table) throw new RangeError(`Expected sheetIndex below ${tables.length}, received ${sheetIndex}`);
  if (table.header || !hasHeaderRow) return table;
  return { ...table, headerCells: table.rows[0]?.cells ?? [], rows: table.rows.slice(1) };
}

function applyRowChoices(row: ImportRow, { isIncludedByRowNumber, sexByRowNumber }: ImportChoices): ImportRow {
  const isIncluded = row.horse.name !== '' && (isIncludedByRowNumber?.[row.rowNumber] ?? row.isIncluded);
  const sex = sexByRowNumber?.[row.rowNumber];
  return { ...row, isIncluded, horse: sex ? { ...row.horse, sex } : row.horse };
}

function isSexMissing(row: ImportRow): boolean {
  return row.isIncluded && row.horse.sex === null;
}

function applyMissingSex(row: ImportRow, question: ImportQuestions['missingSex']): ImportRow {
  if (!question?.answer || !isSexMissing(row)) return row;
  if (question.answer === 'skip') return { ...row, isIncluded: false, skipReason: { kind: 'missingSex' } };
  return { ...row, horse: { ...row.horse, sex: question.answer } };
}

export function buildPreview(source: PreviewSource, { today, storedHorses, choices }: PreviewOptions): ImportPreview {
  const { tables, language, encodingQuestion } = source;
  const sheetIndex = choices.sheetIndex ?? findBestHeaderIndex(tables.map(({ header }) => header));
  const table = selectTable(tables, sheetIndex, choices);
  const headerLanguages = table.header?.languages ?? LANGUAGES;
  const columns = mapColumns(table, choices);
  const columnsByTarget = groupItems(columns, ({ target }) => target);

  const horseRows = table.rows.filter(({ cells }) => !isFooterRow(cells, table.headerCells.length));
  const dateColumns = columns.filter(({ target }) => target === 'birthDate' || target === 'birthYear');
  const dateTexts = listColumnValues(horseRows, dateColumns);
  const dateOrder = decideDateOrder(dateTexts, { today, chosenOrder: choices.dateOrder });
  const sexTexts = listColumnValues(horseRows, columnsByTarget.get('sex'));
  const sexTerms = listSexTermQuestions(sexTexts, headerLanguages, choices);
  const context: RowContext = {
    columnsByTarget,
    notesColumnIndex: table.header?.targets.indexOf('notes'),
    headerCellCount: table.headerCells.length,
    language: headerLanguages.includes(language) ? language : (headerLanguages[0] ?? language),
    dateSettings: { order: dateOrder.order, today, serialEpoch: table.serialEpoch },
    sexTerms,
  };
  const parsedRows = table.rows.map((row) => parseRow(row, context));
  const chosenRows = flagDuplicates(parsedRows, storedHorses).map((row) => applyRowChoices(row, choices));

  // Until every term is answered, rows that wait for one would be counted as missing their sex.
  const rowCount = sexTerms.every(({ answer }) => answer !== null) ? chosenRows.filter(isSexMissing).length : 0;
  const missingSex = rowCount > 0 ? { rowCount, answer: choices.missingSex ?? null } : null;
  const rows = linkParents(
    chosenRows.map((row) => applyMissingSex(row, missingSex)),
    storedHorses,
  );

  return {
    sheetNames: tables.map(({ name }) => name),
    sheetIndex,
    isHeaderRecognised: table.header !== null,
    titleRowCount: table.header?.rowIndex ?? 0,
    columns,
    // The other questions depend on the decoded text.
    questions:
      encodingQuestion?.answer === null
        ? { encoding: encodingQuestion, dateOrder: null, sexTerms: [], missingSex: null }
        : { encoding: encodingQuestion, dateOrder: dateOrder.question, sexTerms, missingSex },
    rows,
    horses: rows.filter((row) => row.isIncluded).map((row) => row.horse),
  };
}
