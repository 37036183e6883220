import { type Field, splitFields } from '../content/fields';
import { buildHtml, type Html, type HtmlContent } from './html';

/** WebKit ignores `break-after: avoid`, so a table of up to this many rows moves to the next page with its heading. */
const MAX_UNBROKEN_ROW_COUNT = 8;

export interface Column<Row> {
  label: string;
  /** Columns without one share the remaining width. */
  widthPercent?: number;
  renderCell: (row: Row) => HtmlContent;
}

function renderFieldRow({ label, value }: Field): Html {
  const cell = value === null ? buildHtml`<td class="blank">&#160;</td>` : buildHtml`<td>${value}</td>`;
  return buildHtml`<tr><th>${label}</th>${cell}</tr>`;
}

export function renderFields(fields: readonly Field[]): Html {
  return buildHtml`<div><table class="fields">${fields.map(renderFieldRow)}</table></div>`;
}

export function renderFieldColumns(fields: readonly Field[]): Html {
  return buildHtml`<div class="columns unbroken">${splitFields(fields).map(renderFields)}</div>`;
}

/** Renders a titled table whose header repeats on each page, or nothing without `rows`. */
export function renderTableSection<Row>(title: string, rows: readonly Row[], columns: Column<Row>[]): Html | null {
  if (rows.length === 0) return null;
  const headerCells = columns.map(
    ({ label, widthPercent }) =>
      buildHtml`<th style="width: ${widthPercent ? `${widthPercent}%` : 'auto'}">${label}</th>`,
  );
  const bodyRows = rows.map(
    (row) => buildHtml`<tr>${columns.map(({ renderCell }) => buildHtml`<td>${renderCell(row)}</td>`)}</tr>`,
  );
  return buildHtml`
    <section class="${rows.length <= MAX_UNBROKEN_ROW_COUNT && 'unbroken'}">
      <h2>${title}</h2>
      <table class="records"><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>
    </section>`;
}
