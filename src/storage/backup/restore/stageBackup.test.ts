import { createBackupText, createDeviceWithMare, readAllData, restoreBackupText } from '@test/factories/backup';

import type { RefusalCause } from '@/models/backup/errorCodes';

interface BackupDocument extends Record<string, unknown> {
  rowCounts: Record<string, number>;
  tables: Record<string, unknown[][]>;
  files: Record<string, unknown>[];
}

type TextChange = (text: string) => string;

function editDocument(applyEdit: (backup: BackupDocument) => unknown): TextChange {
  return (text) => {
    const backup: BackupDocument = JSON.parse(text);
    applyEdit(backup);
    return JSON.stringify(backup);
  };
}

function setFirstRowValue(tableName: string, columnName: string, getValue: (rowId: unknown) => unknown): TextChange {
  return editDocument(({ tables }) => {
    const [columnNames = [], row = []] = tables[tableName] ?? [];
    row[columnNames.indexOf(columnName)] = getValue(row[0]);
  });
}

function editFirstFile(changes: Record<string, unknown>): TextChange {
  return editDocument(({ files }) => Object.assign(files[0] ?? {}, changes));
}

function createReorderedNewerBackup() {
  const tables = { futureTable: [['id'], ...Array.from({ length: 20_000 }, () => ['row'])] };
  return JSON.stringify({ tables, format: 'foalio-backup', schemaVersion: 2 });
}

const REFUSALS: [string, RefusalCause, TextChange][] = [
  ['an empty file', 'emptyFile', () => ''],
  ['a blank file', 'emptyFile', () => ' \r\n'],
  ['half a backup', 'truncatedFile', (text) => text.slice(0, text.length / 2)],
  ['a backup without its last brace', 'truncatedFile', (text) => text.trimEnd().slice(0, -1)],
  ['a CSV file', 'foreignFile', () => 'name;sex\nBella;mare'],
  ['a JSON array', 'foreignFile', () => '[1, 2]'],
  ['a JSON number', 'foreignFile', () => '12'],
  ['an empty object', 'foreignFile', () => '{}'],
  ['the backup of another app', 'foreignFile', () => '{"schemaVersion": 9, "app": {}, "tables": {}}'],
  ['another format name', 'foreignFile', (text) => text.replace('foalio-backup', 'other')],
  ['a newer backup', 'newerFile', (text) => text.replace('"schemaVersion":1', '"schemaVersion":2')],
  ['a newer backup whose version comes last', 'newerFile', createReorderedNewerBackup],
  ['a version that is text', 'malformedFile', (text) => text.replace('"schemaVersion":1', '"schemaVersion":"1"')],
  ['bad syntax', 'malformedFile', (text) => text.replace('"Bella"', 'Bella')],
  ['two backups in one file', 'malformedFile', (text) => text + text],
  ['an unknown table', 'malformedFile', editDocument(({ tables }) => (tables.ponies = [['id']]))],
  ['an unknown column', 'malformedFile', (text) => text.replace('"dnaProfile"', '"dna"')],
  ['a value of the wrong type', 'invalidRecord', setFirstRowValue('horses', 'isFoal', () => 'yes')],
  ['an impossible date', 'invalidRecord', setFirstRowValue('heatCycles', 'startDate', () => '2025-02-30')],
  ['a short row', 'invalidRecord', editDocument(({ tables }) => tables.horses?.[1]?.pop())],
  ['a duplicate id', 'invalidRecord', editDocument(({ tables }) => tables.horses?.push(tables.horses[1] ?? []))],
  ['a removed row', 'countMismatch', editDocument(({ tables }) => tables.heatCycles?.pop())],
  ['a removed table', 'countMismatch', editDocument(({ tables }) => delete tables.foalings)],
  [
    'a table that is an object',
    'countMismatch',
    editDocument(({ tables }) => Object.assign(tables, { horses: { 0: [] } })),
  ],
  ['a removed photo', 'countMismatch', editDocument(({ files }) => files.pop())],
  ['a renamed photo', 'countMismatch', editFirstFile({ path: 'photos/other.jpg' })],
  ['a reference to an absent mare', 'brokenReference', setFirstRowValue('heatCycles', 'mareId', () => 'absent')],
  ['a mare that is her own dam', 'ancestryCycle', setFirstRowValue('horses', 'damId', (rowId) => rowId)],
  ['an altered photo', 'invalidEmbeddedFile', editFirstFile({ base64: 'AAAA' })],
  ['a photo that is not base64', 'invalidEmbeddedFile', editFirstFile({ base64: '@@@@' })],
  ['a path outside the photos', 'invalidEmbeddedFile', editFirstFile({ path: 'SQLite/foalio.db' })],
  ['a path with a parent segment', 'invalidEmbeddedFile', editFirstFile({ path: 'photos/../state/backup.json' })],
  ['deep nesting', 'limitExceeded', () => `{"files":${'['.repeat(100_000)}`],
  ['a row of 100,000 values', 'limitExceeded', () => `{"tables":{"horses":[[${'0,'.repeat(100_000)}`],
  ['a value above 30 MB', 'limitExceeded', () => `{"files":[{"base64":"${'A'.repeat(30_100_000)}"}]}`],
];

it.each(REFUSALS)('refuses %s as %s and changes nothing', async (_description, cause, changeText) => {
  const text = changeText(await createBackupText(await createDeviceWithMare('Bella')));
  const target = await createDeviceWithMare('Luna');
  const oldData = await readAllData(target);

  await expect(restoreBackupText(target, text)).rejects.toMatchObject({ code: `backup:errors.${cause}` });

  expect(await readAllData(target)).toEqual(oldData);
});
