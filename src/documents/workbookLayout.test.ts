import { strFromU8, unzipSync } from 'fflate';
import { utils, write } from 'xlsx';

import { applyWorkbookLayout } from './workbookLayout';

/** Lays out a sheet of 11 rows, with a text and an amount column and row 1 emphasised, and returns one XML part. */
function readLaidOutPart(path: string) {
  const workbook = utils.book_new();
  utils.book_append_sheet(
    workbook,
    utils.aoa_to_sheet(Array.from({ length: 11 }, () => ['Feed', { t: 'n', v: 1, z: '#,##0.00' }])),
  );
  const bytes = applyWorkbookLayout(new Uint8Array(write(workbook, { type: 'array', bookSST: true }) as ArrayBuffer), [
    [1],
  ]);
  return strFromU8(unzipSync(bytes)[path] ?? new Uint8Array());
}

it.each([
  ['fits the sheet to the page', '<pageSetUpPr fitToPage="1"/>'],
  ['prints in landscape', 'orientation="landscape"'],
  ['freezes the first row', '<pane ySplit="1"'],
  ['emphasises a text cell', '<c r="A1" s="2"'],
  ['emphasises an amount cell', '<c r="B1" s="3"'],
  ['does not mistake row 11 for row 1', '<c r="B11" s="1"'],
])('%s', (_title, expectedXml) => {
  expect(readLaidOutPart('xl/worksheets/sheet1.xml')).toContain(expectedXml);
});

it('defines the font, fill and styles that emphasised cells refer to', () => {
  expect(readLaidOutPart('xl/styles.xml')).toMatch(
    /<fonts count="2">.*<b\/>.*<fills count="3">.*<cellXfs count="4">.*<xf numFmtId="4" fontId="1" fillId="2"/,
  );
});
