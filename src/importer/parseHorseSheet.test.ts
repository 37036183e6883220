import { createXlsx, encodeText, readFixture } from '@test/factories/importer';
import fc from 'fast-check';
import Papa from 'papaparse';

import { horseInputSchema } from '@/models/horses/horse';

import { parseHorseSheet } from './parseHorseSheet';

const CLEAN_TEXT = Buffer.from(readFixture('herd.csv')).toString().trim();
const CLEAN_ROWS = Papa.parse<string[]>(CLEAN_TEXT).data;
const EXPECTED_HORSES = [
  {
    name: 'Amber',
    sex: 'mare',
    birthDate: '2021-04-23',
    sireName: 'Falcon',
    damName: 'Šárka',
    microchip: '040098100234567',
  },
  { name: 'Šárka', sex: 'mare', birthDate: '2012-05-03', sireName: 'Orion', damName: 'Zoë', colour: 'chestnut' },
  { name: 'Falcon', sex: 'stallion', birthDate: '2010', sireName: null, damName: null, breedCode: 'holsteiner' },
  { name: 'Pepper', sex: 'gelding', birthDate: '2018-11-30', sireName: 'Falcon', damName: null, notes: '' },
];

function parseFile(bytes: Uint8Array, fileName = 'herd.csv', encoding?: string) {
  return parseHorseSheet({ bytes, fileName, language: 'en', encoding });
}

function createLongCsv(rowCount: number) {
  return encodeText(['Name,Sex', ...Array.from({ length: rowCount }, (_, index) => `Horse ${index},Mare`)].join('\n'));
}

describe('parseHorseSheet', () => {
  it.each([
    ['clean cells', CLEAN_TEXT],
    ['semicolons', Papa.unparse(CLEAN_ROWS, { delimiter: ';' })],
    ['tabs', Papa.unparse(CLEAN_ROWS, { delimiter: '\t' })],
    ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
    ['a sep= line', `sep=;\r\n${Papa.unparse(CLEAN_ROWS, { delimiter: ';' })}`],
    [
      'title rows with another delimiter',
      `Horse\nMares, foals, others\n\n${Papa.unparse(CLEAN_ROWS, { delimiter: ';' })}`,
    ],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n,,,\n')],
    ['mixed line endings', CLEAN_TEXT.replace('\n', '\r').replace('\n', '\r\n')],
    ['padded cells', Papa.unparse(CLEAN_ROWS.map((cells) => cells.map((cell) => `  ${cell}\u00a0`)))],
    ['a space before each quoted cell', Papa.unparse(CLEAN_ROWS, { quotes: true, delimiter: ', ' })],
    ['upper-case words', CLEAN_TEXT.replace(/^.*|Mare|Chestnut|Holsteiner/g, (text) => text.toUpperCase())],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    ['day-first dates', CLEAN_TEXT.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1')],
    ['month-first dates', CLEAN_TEXT.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1')],
    ['reversed columns', Papa.unparse(CLEAN_ROWS.map((cells) => cells.toReversed()))],
    ['a repeated header', Papa.unparse([...CLEAN_ROWS.slice(0, 3), ...CLEAN_ROWS.slice(0, 1), ...CLEAN_ROWS.slice(3)])],
    ['a total row', `${CLEAN_TEXT}\nTotal,4`],
    ['a closing remark', `${CLEAN_TEXT}\n\nExported on 3.1.2026`],
  ])('reads the herd without a question from a file with %s', async (_description, text) => {
    const { horses, questions } = await parseFile(encodeText(text));

    expect(horses).toMatchObject(EXPECTED_HORSES);
    expect(questions).toEqual({ encoding: null, dateOrder: null, sexTerms: [], missingSex: null });
  });

  it('reads the same herd from XLSX', async () => {
    const { horses } = await parseFile(createXlsx({ Herd: CLEAN_ROWS }), 'herd.xlsx');

    expect(horses).toMatchObject(EXPECTED_HORSES);
  });

  it('accepts exactly 20,000 rows', async () => {
    expect((await parseFile(createLongCsv(20_000))).horses).toHaveLength(20_000);
  });

  it('returns only horses that are valid once they have a sex', async () => {
    const cell = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 250, size: 'max' }),
      fc.stringMatching(/^[\d./-]{1,10}$/),
    );
    const property = fc.asyncProperty(fc.array(cell, { minLength: 10, maxLength: 12 }), async (cells) => {
      const { horses } = await parseFile(encodeText(Papa.unparse([...CLEAN_ROWS, cells])));

      for (const horse of horses) expect(horseInputSchema.safeParse({ ...horse, sex: 'mare' }).error).toBeUndefined();
    });

    await fc.assert(property, { seed: 7, numRuns: 200 });
  });
});

describe('encodings', () => {
  const windows1250Bytes = Buffer.from('Name;Sex\n\x8a\xe1rka;Mare\nJi\xf8ina;Mare', 'latin1');

  it('asks for the encoding when characters are unreadable', async () => {
    const { questions } = await parseFile(windows1250Bytes);

    expect(questions.encoding).toEqual({ example: '\ufffd\ufffdrka, Ji\ufffdina', answer: null });
  });

  it('decodes with the chosen encoding', async () => {
    const { horses } = await parseFile(windows1250Bytes, 'herd.csv', 'windows-1250');

    expect(horses).toMatchObject([{ name: 'Šárka' }, { name: 'Jiřina' }]);
  });

  it('reads UTF-16 by its byte order mark', async () => {
    const { horses } = await parseFile(Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le'), 'herd.txt');

    expect(horses).toMatchObject(EXPECTED_HORSES);
  });

  it('asks about UTF-16 without a byte order mark', async () => {
    const { questions } = await parseFile(Buffer.from('"Name","Sex"\n"Bella","Mare"', 'utf16le'));

    expect(questions.encoding?.answer).toBeNull();
  });
});

describe('refusals', () => {
  it.each([
    ['legacyExcel', 'herd.xls', encodeText('<table></table>')],
    ['legacyExcel', 'renamed.xlsx', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
    ['fileTooLarge', 'large.csv', new Uint8Array(10 * 1024 * 1024 + 1)],
    ['tooManyRows', 'long.csv', createLongCsv(20_001)],
    ['tooManyColumns', 'wide.csv', encodeText('Bella,'.repeat(501))],
    ['unsupportedType', 'herd.pdf', encodeText('%PDF-1.7')],
    ['corruptWorkbook', 'truncated.xlsx', createXlsx({ Herd: CLEAN_ROWS }).slice(0, 3000)],
    ['emptyFile', 'empty.xlsx', new Uint8Array()],
    ['emptyFile', 'header-only.csv', encodeText('Name,Sex\n')],
  ])('reports %s for %s', async (errorName, fileName, bytes) => {
    await expect(parseFile(bytes, fileName)).rejects.toMatchObject({ code: `importer:errors.${errorName}` });
  });

  it('names the row of an unclosed quote instead of merging the later rows into it', async () => {
    await expect(parseFile(encodeText('Name,Sex\nAmber,Mare\n"Bella,Mare\nComet,Stallion'))).rejects.toMatchObject({
      code: 'importer:errors.unbalancedQuote',
      details: { values: { rowNumber: 3 } },
    });
  });
});
