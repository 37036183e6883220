import { insertMare } from '@test/factories/horses';
import { createTestDatabase, createTestDevice } from '@test/testDevice';

import { listAllHorses } from './repositories/horses/horseLists';

describe('a transaction', () => {
  it('is rolled back when its operation throws', async () => {
    const database = await createTestDatabase();

    const result = database.write(async (session) => {
      await insertMare(session);
      throw new Error('Failure after the insert');
    });

    await expect(result).rejects.toThrow('Failure after the insert');
    expect(await listAllHorses(database, 'en')).toEqual([]);
  });

  it('does not take a concurrent write with it when it fails', async () => {
    const database = await createTestDatabase();

    await Promise.allSettled([insertMare(database, { sireId: 'missing' }), insertMare(database, { name: 'Fleur' })]);

    expect(await listAllHorses(database, 'en')).toMatchObject([{ name: 'Fleur' }]);
  });

  it('notifies commit listeners once, however many writes it contains', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.addCommitListener(listener);

    await database.write(async (session) => [await insertMare(session), await insertMare(session)]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not notify commit listeners when the commit fails', async () => {
    const { services, database } = await createTestDevice();
    const listener = jest.fn();
    database.addCommitListener(listener);
    services.faults.failWhen((operation) => operation === 'COMMIT');

    await Promise.allSettled([insertMare(database)]);

    expect(listener).not.toHaveBeenCalled();
  });
});
