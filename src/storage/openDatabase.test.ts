import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';

import { openDatabase } from './openDatabase';

const FIRST_MIGRATION = `
  CREATE TABLE parents (id TEXT PRIMARY KEY);
  CREATE TABLE children (parentId TEXT REFERENCES parents (id));
  INSERT INTO parents VALUES ('a');
  INSERT INTO children VALUES ('a');`;

async function runQuery({ sqlDriver }: FakeServices, sql: string) {
  return (await sqlDriver.openConnection()).query(sql);
}

it('runs only the migrations that the database lacks', async () => {
  const services = createFakeServices();
  await openDatabase(services, [FIRST_MIGRATION]);

  await openDatabase(services, [FIRST_MIGRATION, "ALTER TABLE parents ADD name TEXT DEFAULT 'new'"]);

  expect(await runQuery(services, 'SELECT * FROM parents')).toEqual([['a', 'new']]);
});

it('rolls back a migration that breaks a foreign key', async () => {
  const services = createFakeServices();

  await expect(openDatabase(services, [FIRST_MIGRATION, 'DELETE FROM parents'])).rejects.toThrow(
    'after migration 2, found 1',
  );

  expect(await runQuery(services, 'SELECT id, user_version FROM parents, pragma_user_version')).toEqual([['a', 1]]);
});

it('refuses a database from a newer release and keeps its version', async () => {
  const services = createFakeServices();
  await openDatabase(services, [FIRST_MIGRATION, 'SELECT 1']);

  await expect(openDatabase(services, [FIRST_MIGRATION])).rejects.toMatchObject({
    code: 'common:errors.databaseTooNew',
  });

  expect(await runQuery(services, 'PRAGMA user_version')).toEqual([[2]]);
});

it('enforces foreign keys afterwards', async () => {
  const database = await openDatabase(createFakeServices(), [FIRST_MIGRATION]);

  const result = database.write(({ connection }) => connection.query("INSERT INTO children VALUES ('missing')"));

  await expect(result).rejects.toThrow('FOREIGN KEY');
});
