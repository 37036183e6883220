import {
  type IParagraphOptions,
  type ITableCellOptions,
  Paragraph,
  Tab,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
} from 'docx';

import type { Field } from '../content/fields';
import { createPrintableText } from '../content/printableText';
import { BORDERS, CONTENT_WIDTH, type ParagraphStyle } from './styles';

const GAP_WIDTH = 400;
const LABEL_WIDTH = 1850;
const VALUE_WIDTH = (CONTENT_WIDTH - GAP_WIDTH) / 2 - LABEL_WIDTH;
const FIELD_MARGINS = { top: 70, bottom: 70, left: 0, right: 60 };
const EMPTY_CELL: Cell = { children: [] };

export type Cell = ITableCellOptions;

/** All text enters the document here. docx escapes markup, but writes characters that XML forbids unchanged. */
export function createRuns(text: string): TextRun[] {
  return createPrintableText(text)
    .split(/([\n\t])/)
    .map((part) => {
      if (part === '\n') return new TextRun({ break: 1 });
      return new TextRun(part === '\t' ? { children: [new Tab()] } : { text: part });
    });
}

export function createParagraph(text: string, style: ParagraphStyle, options?: IParagraphOptions): Paragraph {
  return new Paragraph({ ...options, style, widowControl: true, children: createRuns(text) });
}

/** Fixed `columnWidths` make a long unbroken word wrap instead of widening its column. */
export function createTable(columnWidths: number[], rows: Cell[][]): Table {
  return new Table({
    columnWidths,
    layout: TableLayoutType.FIXED,
    width: { size: CONTENT_WIDTH, type: WidthType.DXA },
    borders: TableBorders.NONE,
    margins: { left: 0, right: 0 },
    rows: rows.map((cells) => new TableRow({ cantSplit: true, children: cells.map((cell) => new TableCell(cell)) })),
  });
}

/** Each half of a row is a label cell and a value cell, or one cell with `columnSpan` 2. */
export function createSplitTable(rows: Cell[][][]): Table {
  return createTable(
    [LABEL_WIDTH, VALUE_WIDTH, GAP_WIDTH, LABEL_WIDTH, VALUE_WIDTH],
    rows.map(([leftCells = [], rightCells = []]) => [...leftCells, EMPTY_CELL, ...rightCells]),
  );
}

function createFieldCells(field: Field | undefined): Cell[] {
  if (!field) return [EMPTY_CELL, EMPTY_CELL];
  const { label, value } = field;
  return [
    { margins: FIELD_MARGINS, borders: { bottom: BORDERS.divider }, children: [createParagraph(label, 'Label')] },
    {
      margins: FIELD_MARGINS,
      borders: { bottom: value === null ? BORDERS.writingLine : BORDERS.divider },
      children: [createParagraph(value ?? '', 'Value')],
    },
  ];
}

/** Returns the rows of a split table that shows the two `columns` side by side. */
export function createFieldRows(columns: Field[][]): Cell[][][] {
  const rowCount = Math.max(...columns.map((fields) => fields.length));
  return Array.from({ length: rowCount }, (_row, index) => columns.map((fields) => createFieldCells(fields[index])));
}
