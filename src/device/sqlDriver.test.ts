import { createFakeServices } from '@dev/fakes/createFakeServices';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createDeviceSqlDriver } from './sqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const DATABASE_FILES = { 'SQLite/foalio.db': Uint8Array.of(1), 'SQLite/foalio.db-wal': Uint8Array.of(2) };

function createDriver() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['Bella']] })),
    finalizeAsync: jest.fn(),
  };
  const database = {
    prepareAsync: async () => statement,
    execAsync: jest.fn(),
    closeAsync: jest.fn(async () => undefined),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
  const { fileStore, faults } = createFakeServices();
  for (const [path, bytes] of Object.entries(DATABASE_FILES)) fileStore.files.set(path, bytes);
  return { driver: createDeviceSqlDriver(fileStore), database, statement, files: fileStore.files, faults };
}

it('returns positional rows', async () => {
  const connection = await createDriver().driver.openConnection();

  expect(await connection.query('SELECT name FROM horses')).toEqual([['Bella']]);
});

it('keeps the error of a failed statement when finalizing fails too', async () => {
  const { driver, statement } = createDriver();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('disk is full'));
  statement.finalizeAsync.mockRejectedValue(new Error('finalize failed'));

  await expect((await driver.openConnection()).query('DELETE FROM horses')).rejects.toThrow('disk is full');
});

it('opens a snapshot as a read transaction on its own connection', async () => {
  const { driver, database } = createDriver();

  await driver.openSnapshot();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('foalio.db', { useNewConnection: true });
  expect(database.execAsync).toHaveBeenCalledWith(expect.stringContaining('BEGIN; SELECT'));
});

it('closes a snapshot that cannot be read', async () => {
  const { driver, database } = createDriver();
  database.execAsync.mockRejectedValue(new Error('file is not a database'));

  await expect(driver.openSnapshot()).rejects.toThrow('not a database');

  expect(database.closeAsync).toHaveBeenCalled();
});

it('deletes the scratch database on close', async () => {
  const { driver, files } = createDriver();
  const connection = await driver.openScratchDatabase();
  files.set('SQLite/scratch.db', Uint8Array.of(3));

  await connection.close();

  expect(Object.fromEntries(files)).toEqual(DATABASE_FILES);
});

describe('archiveDatabase', () => {
  it('renames the database with its write-ahead log', async () => {
    const { driver, files } = createDriver();

    await driver.archiveDatabase('damaged.db');

    expect([...files.keys()]).toEqual(['SQLite/damaged.db', 'SQLite/damaged.db-wal']);
  });

  it('can be undone after a new database was created', async () => {
    const { driver, files } = createDriver();
    const undoArchive = await driver.archiveDatabase('damaged.db');
    files.set('SQLite/foalio.db', Uint8Array.of(8)).set('SQLite/foalio.db-shm', Uint8Array.of(9));

    await undoArchive();

    expect(Object.fromEntries(files)).toEqual(DATABASE_FILES);
  });

  it('keeps the files together when the log cannot be moved', async () => {
    const { driver, files, faults } = createDriver();
    faults.failWhen((operation) => operation === 'write SQLite/damaged.db-wal');

    await expect(driver.archiveDatabase('damaged.db')).rejects.toThrow('disk is full');

    expect(Object.fromEntries(files)).toEqual(DATABASE_FILES);
  });
});
