import { createXlsx, previewFile } from '@test/factories/importer';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const MARE_ROWS = [
  ['Name', 'Sex'],
  ['Bella', 'Mare'],
];

describe('XLSX cells', () => {
  it.each([
    ['a date cell', { t: 'n', v: 42097, z: 'm/d/yy' }, false, '2015-04-03'],
    ['a date cell with a late time', { t: 'n', v: 42097.99, z: 'm/d/yy h:mm' }, false, '2015-04-03'],
    ['an unformatted serial number', 42097, false, '2015-04-03'],
    ['a date cell in the 1904 system', { t: 'n', v: 40635, z: 'm/d/yy' }, true, '2015-04-03'],
    ['a serial number in the 1904 system', 40635, true, '2015-04-03'],
    ['a numeric year', 2015, false, '2015'],
    ['a year typed into a date cell', { t: 'n', v: 2015, z: 'm/d/yy' }, false, '2015'],
  ])('reads %s', async (_description, cell, date1904, expected) => {
    const { horses } = await previewFile(
      createXlsx(
        {
          Herd: [
            ['Name', 'Born'],
            ['Bella', cell],
          ],
        },
        { date1904 },
      ),
    );

    expect(horses[0]?.birthDate).toBe(expected);
  });

  it('keeps every digit of a numeric microchip', async () => {
    const { horses } = await previewFile(
      createXlsx({
        Herd: [
          ['Name', 'Chip'],
          ['Bella', 276098102345678],
        ],
      }),
    );

    expect(horses[0]?.microchip).toBe('276098102345678');
  });
});

describe('several sheets', () => {
  const bytes = createXlsx({
    Cover: [['Sample Stud']],
    Empty: [],
    Mares: MARE_ROWS,
    Stallions: [
      ['Name', 'Sex'],
      ['Comet', 'Stallion'],
    ],
  });

  it('starts on the first sheet with a horse list', async () => {
    expect(await previewFile(bytes)).toMatchObject({ sheetNames: ['Cover', 'Mares', 'Stallions'], sheetIndex: 1 });
  });

  it('reads the chosen sheet', async () => {
    expect((await previewFile(bytes, { choices: { sheetIndex: 2 } })).horses).toMatchObject([{ name: 'Comet' }]);
  });
});

describe('archives', () => {
  it('reads a streamed archive, whose entry sizes follow the data', async () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    for (const [path, content] of Object.entries(unzipSync(createXlsx({ Herd: MARE_ROWS })))) {
      const entry = new ZipDeflate(path);
      zip.add(entry);
      entry.push(content, true);
    }
    zip.end();

    expect((await previewFile(Buffer.concat(chunks))).horses).toMatchObject([{ name: 'Bella' }]);
  });

  it('refuses a zip bomb that declares a small size', async () => {
    const uncompressedSizeOffset = 22;
    const bytes = zipSync({ [SHEET_PATH]: new Uint8Array(51 * 1024 * 1024) }, { level: 1 });
    new DataView(bytes.buffer).setUint32(uncompressedSizeOffset, 100, true);

    await expect(previewFile(bytes)).rejects.toMatchObject({ code: 'importer:errors.workbookTooLarge' });
  });

  it('refuses a value in the last cell of the grid', async () => {
    const entries = unzipSync(createXlsx({ Herd: MARE_ROWS }));
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const xml = strFromU8(entries[SHEET_PATH] ?? new Uint8Array()).replace('</sheetData>', `${lastRow}</sheetData>`);

    await expect(previewFile(zipSync({ ...entries, [SHEET_PATH]: strToU8(xml) }))).rejects.toMatchObject({
      code: 'importer:errors.workbookTooLarge',
    });
  });

  it('refuses an archive that is not a workbook', async () => {
    await expect(previewFile(zipSync({ 'content.xml': strToU8('<office/>') }))).rejects.toMatchObject({
      code: 'importer:errors.unsupportedType',
    });
  });
});
