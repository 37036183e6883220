import { insertMare, insertStallion } from '@test/factories/horses';
import { insertPair, insertSire } from '@test/factories/pedigree';
import { createTestDatabase } from '@test/testDevice';

import type { Horse } from '@/models/horses/horse';
import type { Database } from '@/storage/database';
import { getHorse } from '@/storage/repositories/horses/horses';

import { addAncestor, linkParent, listLinkSuggestions } from './parentLinks';
import { getMatingPlan } from './pedigrees';

let database: Database;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function listPairSuggestions({ stallion, mare }: { stallion: Horse; mare: Horse }) {
  const { pedigree } = await getMatingPlan(database, stallion.id, mare.id);
  return listLinkSuggestions(database, pedigree.nameOnlyParents);
}

describe('listLinkSuggestions', () => {
  it('suggests one ancestor for a name typed on both sides, whatever its case and accents', async () => {
    const stallion = await insertStallion(database, { damName: 'Šárka' });
    const mare = await insertMare(database, { damName: 'sarka' });

    expect(await listPairSuggestions({ stallion, mare })).toMatchObject([
      { name: 'Šárka', role: 'dam', candidates: [], offspring: [{ name: 'Comet' }, { name: 'Bella' }] },
    ]);
  });

  it('does not merge a sire and a dam of the same name', async () => {
    const stallion = await insertStallion(database, { sireName: 'Sky' });
    const mare = await insertMare(database, { damName: 'Sky' });

    expect(await listPairSuggestions({ stallion, mare })).toEqual([]);
  });

  it('offers every horse of an ambiguous name', async () => {
    const pair = await insertPair(database, { sireName: 'Orion' });
    await insertSire(database, 'Orion');
    await insertSire(database, 'Orion');

    expect(await listPairSuggestions(pair)).toMatchObject([{ candidates: [{ name: 'Orion' }, { name: 'Orion' }] }]);
  });

  it.each([
    ['a mare', { sex: 'mare' }],
    ['a younger horse', { birthDate: '2020' }],
  ] as const)('does not offer %s as the sire', async (_title, overrides) => {
    const pair = await insertPair(database, { sireName: 'Orion', birthDate: '2015' });
    await insertSire(database, 'Orion', overrides);

    expect(await listPairSuggestions(pair)).toMatchObject([{ candidates: [] }]);
  });

  it('does not offer a descendant as the sire', async () => {
    const stallion = await insertStallion(database, { sireName: 'Orion' });
    await insertSire(database, 'Orion', { sireId: stallion.id });

    expect(await listPairSuggestions({ stallion, mare: await insertMare(database) })).toEqual([]);
  });
});

describe('linkParent', () => {
  it('replaces the typed name with the link', async () => {
    const mare = await insertMare(database, { sireName: 'Orion' });
    const sireId = await insertSire(database);

    await linkParent(database, { role: 'sire', offspring: [mare] }, sireId);

    expect(await getHorse(database, mare.id)).toEqual({ ...mare, sireId, sireName: null });
  });

  it('links no offspring when one of the links is refused', async () => {
    const youngMare = await insertMare(database, { birthDate: '2020', sireName: 'Orion' });
    const oldMare = await insertMare(database, { birthDate: '2005', sireName: 'Orion' });
    const sireId = await insertSire(database, 'Orion', { birthDate: '2010' });

    const result = linkParent(database, { role: 'sire', offspring: [youngMare, oldMare] }, sireId);

    await expect(result).rejects.toMatchObject({ code: 'horses:errors.parentNotOlder' });
    expect(await getHorse(database, youngMare.id)).toEqual(youngMare);
  });
});

describe('addAncestor', () => {
  it.each([
    ['sire', 'stallion'],
    ['dam', 'mare'],
  ] as const)('creates a %s as a pedigree-only %s', async (role, sex) => {
    const ancestorId = await addAncestor(database, { role, offspring: [await insertMare(database)] }, 'Sky');

    expect(await getHorse(database, ancestorId)).toMatchObject({ name: 'Sky', sex, isPedigreeOnly: true });
  });

  it('makes two horses with the same typed sire half-siblings', async () => {
    const { mare, stallion } = await insertPair(database, { sireName: 'Orion' });

    await addAncestor(database, { role: 'sire', offspring: [mare, stallion] }, 'Orion');

    expect((await getMatingPlan(database, stallion.id, mare.id)).pedigree.inbreeding.coefficient).toBe(0.125);
  });
});
