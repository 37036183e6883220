import { createReservedFoalDevice, insertContract, insertWaitingEntry } from '@test/factories/sales';
import { createTestDatabase } from '@test/testDevice';

import { getContractDetail } from './contractQueries';
import { deleteWaitingEntry, listWaitingEntries, reorderWaitingEntries, saveWaitingEntry } from './waitingEntries';

it('appends a new entry after a reordered list', async () => {
  const database = await createTestDatabase();
  const firstEntry = await insertWaitingEntry(database, { personName: 'A' });
  const secondEntry = await insertWaitingEntry(database, { personName: 'B' });
  await reorderWaitingEntries(database, [secondEntry.id, firstEntry.id]);

  await insertWaitingEntry(database, { personName: 'C' });

  expect((await listWaitingEntries(database)).map((entry) => entry.personName)).toEqual(['B', 'A', 'C']);
});

it('keeps the position and the foal of an edited entry', async () => {
  const { database, entry } = await createReservedFoalDevice();
  await insertWaitingEntry(database, { personName: 'Buyer B' });

  await saveWaitingEntry(database, { ...entry, wish: 'Filly' }, entry.id);

  expect(await listWaitingEntries(database)).toMatchObject([
    { wish: 'Filly', foalName: 'Cinnamon' },
    { personName: 'Buyer B', foalName: null },
  ]);
});

it('lists each entry with its own latest contract', async () => {
  const { database, foal } = await createReservedFoalDevice();
  await insertWaitingEntry(database, { personName: 'Buyer B' });

  const purchase = await insertContract(database, { horseId: foal.id });

  expect((await listWaitingEntries(database)).map((entry) => entry.contractId)).toEqual([purchase.id, null]);
});

it('keeps the reservation of a deleted entry', async () => {
  const { database, entry, reservation } = await createReservedFoalDevice();

  await deleteWaitingEntry(database, entry.id);

  expect(await getContractDetail(database, reservation.id)).toMatchObject({
    buyerName: 'Buyer A',
    waitingEntryId: null,
    foalStatus: 'reserved',
  });
});
