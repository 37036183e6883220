import { insertMare } from '@test/factories/horses';
import { createTestDatabase } from '@test/testDevice';

import { getRow, queryJsonRows, selectTableRows } from './rows';
import { horses } from './schema';

async function runJsonQuery(sql: string) {
  const database = await createTestDatabase();
  return database.read((session) => queryJsonRows(session, sql));
}

describe('queryJsonRows', () => {
  it('returns an empty list for no rows', async () => {
    expect(await runJsonQuery('SELECT json_array(id) FROM horses')).toEqual([]);
  });

  it('keeps the order of the query', async () => {
    const rows = await runJsonQuery("SELECT json_array(value) FROM json_each('[2, 3, 1]') ORDER BY value DESC");

    expect(rows).toEqual([[3], [2], [1]]);
  });
});

describe('selectTableRows', () => {
  it('returns booleans, nulls and escaped text as Drizzle does', async () => {
    const database = await createTestDatabase();
    const mare = await insertMare(database, { name: 'Šárka "Star"', isExternal: true, notes: 'a\\b\n🐴' });

    const rows = await database.read((session) => selectTableRows(session, horses, 'WHERE id = ?', [mare.id]));

    expect(rows).toEqual([await getRow(database, horses, mare.id)]);
  });
});
