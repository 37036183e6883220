import { createTestDevice } from '@test/testDevice';

import { createLowPriorityDatabase, createQueryClient, DATABASE_QUERY_META } from './queryClient';

async function createTestClient() {
  const { database, services } = await createTestDevice();
  const queryClient = createQueryClient(database, services.logger);
  return { database, queryClient, lowPriorityDatabase: createLowPriorityDatabase(database, queryClient) };
}

describe('createLowPriorityDatabase', () => {
  it('reads after every step of a pending database query', async () => {
    const { database, queryClient, lowPriorityDatabase } = await createTestClient();
    const readOrder: string[] = [];
    void queryClient.prefetchQuery({
      queryKey: ['screen'],
      meta: DATABASE_QUERY_META,
      async queryFn() {
        await database.read(async () => readOrder.push('first screen read'));
        return database.read(async () => readOrder.push('second screen read'));
      },
    });

    await lowPriorityDatabase.read(async () => readOrder.push('background read'));

    expect(readOrder).toEqual(['first screen read', 'second screen read', 'background read']);
  });

  it('reads after a database query fails', async () => {
    const { queryClient, lowPriorityDatabase } = await createTestClient();
    const queryFn = () => Promise.reject(new Error('Failed to read'));
    void queryClient.prefetchQuery({ queryKey: ['screen'], meta: DATABASE_QUERY_META, queryFn });

    await expect(lowPriorityDatabase.read(async () => 'rows')).resolves.toBe('rows');
  });

  it('does not wait for a query outside the database', async () => {
    const { queryClient, lowPriorityDatabase } = await createTestClient();
    void queryClient.prefetchQuery({ queryKey: ['backup'], queryFn: () => new Promise(jest.fn()) });

    await expect(lowPriorityDatabase.read(async () => 'rows')).resolves.toBe('rows');
  });
});
