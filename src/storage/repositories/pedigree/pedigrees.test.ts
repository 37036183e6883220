import { insertMare, insertStallion } from '@test/factories/horses';
import { insertHalfSiblings, insertPair, insertParents, insertSire, saveTestResults } from '@test/factories/pedigree';
import { createTestDatabase } from '@test/testDevice';

import type { PedigreeSlot } from '@/models/pedigree/pedigree';
import type { Database } from '@/storage/database';
import { archiveHorse } from '@/storage/repositories/horses/horses';

import { getHorsePedigree, getMatingPlan, listRankedStallions } from './pedigrees';

let database: Database;
beforeEach(async () => {
  database = await createTestDatabase();
});

function flattenTree(slots: PedigreeSlot[]): PedigreeSlot[] {
  return slots.flatMap((slot) => [slot, ...flattenTree(slot.parents)]);
}

async function listRankedNames(mareId: string) {
  return (await listRankedStallions(database, mareId, 'en')).map(({ stallion }) => stallion.name);
}

describe('getHorsePedigree', () => {
  it('has the 62 slots of five generations for a horse without parents', async () => {
    const { pedigree } = await getHorsePedigree(database, (await insertMare(database)).id);

    expect(flattenTree(pedigree.tree)).toHaveLength(62);
  });

  it('shows a name-only parent in a slot without a horse', async () => {
    const mare = await insertMare(database, { sireName: 'Orion' });

    const { pedigree } = await getHorsePedigree(database, mare.id);

    expect(pedigree.tree[0]).toMatchObject({ role: 'sire', name: 'Orion', horse: null, offspring: { name: 'Bella' } });
  });

  it('counts 44 generations', async () => {
    let pair = await insertPair(database);
    for (let generation = 0; generation < 44; generation++) {
      pair = await insertPair(database, { sireId: pair.stallion.id, damId: pair.mare.id });
    }

    const { pedigree } = await getHorsePedigree(database, pair.mare.id);

    expect(pedigree.inbreeding).toMatchObject({ coefficient: expect.closeTo(0.9999, 4), fullGenerationCount: 44 });
  });

  it('rejects an unknown horse', async () => {
    await expect(getHorsePedigree(database, 'missing')).rejects.toMatchObject({ code: 'common:errors.recordNotFound' });
  });
});

describe('getMatingPlan', () => {
  it('states the coefficient with the depth of the pedigree', async () => {
    const { mare, stallion } = await insertHalfSiblings(database);

    const { pedigree } = await getMatingPlan(database, stallion.id, mare.id);

    expect(pedigree.inbreeding).toEqual({ coefficient: 0.125, fullGenerationCount: 2, nameOnlyParentCount: 0 });
  });

  it('marks each slot of a shared ancestor', async () => {
    const { mare, stallion } = await insertHalfSiblings(database);

    const { pedigree } = await getMatingPlan(database, stallion.id, mare.id);

    expect(flattenTree(pedigree.tree).filter((slot) => slot.isShared)).toMatchObject([
      { name: 'Orion' },
      { name: 'Orion' },
    ]);
  });

  it('lists a stallion as the shared ancestor of a mating with his daughter', async () => {
    const stallion = await insertStallion(database);
    const mare = await insertMare(database, { sireId: stallion.id });

    const { pedigree } = await getMatingPlan(database, stallion.id, mare.id);

    expect(pedigree.sharedAncestors).toMatchObject([
      { horse: { name: 'Comet' }, contribution: 0.25, sireGenerations: [1], damGenerations: [2] },
    ]);
  });

  it('counts the name-only parents of both sides', async () => {
    const { mare, stallion } = await insertPair(database, { sireName: 'Orion' });

    const { pedigree } = await getMatingPlan(database, stallion.id, mare.id);

    expect(pedigree.inbreeding.nameOnlyParentCount).toBe(2);
  });
});

describe('listRankedStallions', () => {
  it('ranks the lowest coefficient first', async () => {
    const { mare } = await insertHalfSiblings(database);
    await insertStallion(database, { name: 'Vivaldi', ...(await insertParents(database)) });

    expect(await listRankedNames(mare.id)).toEqual(['Vivaldi', 'Comet']);
  });

  it('ranks a stallion with unknown parents after a related one', async () => {
    const { mare } = await insertHalfSiblings(database);
    await insertStallion(database, { name: 'Apollo' });

    expect(await listRankedNames(mare.id)).toEqual(['Comet', 'Apollo']);
  });

  it('ranks a genetic warning last among equal coefficients', async () => {
    const { mare, stallion } = await insertPair(database);
    await insertStallion(database, { name: 'Vivaldi' });
    await saveTestResults(database, stallion.id, { hypp: 'oneCopy' });

    expect(await listRankedNames(mare.id)).toEqual(['Vivaldi', 'Comet']);
  });

  it('omits geldings, colts, and archived and pedigree-only stallions', async () => {
    const { mare, stallion } = await insertPair(database);
    await archiveHorse(database, stallion.id, { archiveDate: '2026-01-01', archiveReason: 'sold' });
    await insertStallion(database, { sex: 'gelding' });
    await insertStallion(database, { isFoal: true });
    await insertSire(database);

    expect(await listRankedNames(mare.id)).toEqual([]);
  });

  it.each([
    ['ORION', true],
    ['Falcon', false],
  ])('compares the typed sire name %s with the mare’s', async (sireName, expected) => {
    const mare = await insertMare(database, { sireName: 'Orion' });
    await insertStallion(database, { sireName });

    expect(await listRankedStallions(database, mare.id, 'en')).toMatchObject([{ hasMatchingNames: expected }]);
  });

  it('flags a stallion who has the name of the mare’s typed sire', async () => {
    const mare = await insertMare(database, { sireName: 'Comet' });
    await insertStallion(database);

    expect(await listRankedStallions(database, mare.id, 'en')).toMatchObject([{ hasMatchingNames: true }]);
  });
});
