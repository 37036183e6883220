import {
  formatTestFoalName,
  insertCovering,
  insertFinishedFoaling,
  insertFoaling,
  insertPregnancy,
  parseLocalTime,
} from '@test/factories/breeding';
import { insertMare } from '@test/factories/horses';
import { createTestDatabase, createTestDevice } from '@test/testDevice';

import { listPastPregnancies } from '@/models/breeding/breedingHistory';
import { getBreedingHistory } from '@/storage/repositories/breeding/breedingHistory';
import { listOffspring } from '@/storage/repositories/horses/horseLists';

import { finishFoaling } from './finishFoaling';
import { startFoaling } from './foalings';

it('creates the foal with a default name, its parents and the dam’s breed', async () => {
  const database = await createTestDatabase();
  const { mare, stallion, covering } = await insertPregnancy(database);

  const { foals } = await insertFinishedFoaling(database, covering.id);

  expect(foals).toMatchObject([
    {
      name: 'Bella 2026',
      birthDate: '2026-01-23',
      damId: mare.id,
      sireId: stallion.id,
      breedCode: 'hanoverian',
      isFoal: true,
      foalStatus: 'available',
      twinOfId: null,
    },
  ]);
});

it('creates the foals once when called twice', async () => {
  const database = await createTestDatabase();
  const { mare, covering } = await insertPregnancy(database);
  const { id } = await insertFoaling(database, covering.id);

  await Promise.all([finishFoaling(database, id, formatTestFoalName), finishFoaling(database, id, formatTestFoalName)]);

  expect(await listOffspring(database, mare.id)).toHaveLength(1);
});

it('uses the local date of the birth when labour began before midnight', async () => {
  const { database, services } = await createTestDevice('2026-01-22T23:45');
  const { covering } = await insertPregnancy(database);
  await startFoaling(database, covering.id);
  services.clock.setNow('2026-01-23T00:30');

  const { foals } = await insertFinishedFoaling(database, covering.id, [
    { bornAt: parseLocalTime('2026-01-23T00:10') },
  ]);

  expect(foals[0]?.birthDate).toBe('2026-01-23');
});

it('records the length of the pregnancy', async () => {
  const database = await createTestDatabase();
  const { mare, covering } = await insertPregnancy(database);

  await insertFinishedFoaling(database, covering.id);

  expect(listPastPregnancies((await getBreedingHistory(database, mare.id)).coverings)).toMatchObject([
    { result: 'liveFoal', lengthDays: 328 },
  ]);
});

it('keeps a stillbirth in the mare’s history without creating a horse', async () => {
  const database = await createTestDatabase();
  const { mare, covering } = await insertPregnancy(database);

  const { foals } = await insertFinishedFoaling(database, covering.id, [{ outcome: 'stillborn', sex: null }]);

  expect(foals).toEqual([]);
  expect(listPastPregnancies((await getBreedingHistory(database, mare.id)).coverings)).toMatchObject([
    { result: 'stillbirth' },
  ]);
});

it('creates only the live one of twins', async () => {
  const database = await createTestDatabase();
  const { covering } = await insertPregnancy(database);

  const { foals } = await insertFinishedFoaling(database, covering.id, [{ outcome: 'stillborn' }, { sex: 'stallion' }]);

  expect(foals).toMatchObject([{ name: 'Bella 2026', sex: 'stallion', twinOfId: null }]);
});

it('makes the donor the dam after an embryo transfer', async () => {
  const database = await createTestDatabase();
  const recipient = await insertMare(database, { breedCode: 'haflinger' });
  const donor = await insertMare(database, { name: 'Luna', breedCode: 'trakehner' });
  const covering = await insertCovering(database, {
    mareId: recipient.id,
    date: '2025-03-01',
    method: 'embryoTransfer',
    donorMareId: donor.id,
    embryoAgeDays: 8,
  });

  const { foals } = await insertFinishedFoaling(database, covering.id);

  expect(foals).toMatchObject([{ damId: donor.id, breedCode: 'trakehner' }]);
});

it('names the foal of a mare whose own name has 60 characters', async () => {
  const database = await createTestDatabase();
  const mare = await insertMare(database, { name: 'x'.repeat(60) });
  const covering = await insertCovering(database, { mareId: mare.id, date: '2025-03-01' });

  const { foals } = await insertFinishedFoaling(database, covering.id);

  expect(foals[0]?.name).toBe(`${'x'.repeat(32)} 2026`);
});

it.each([
  [{ bornAt: null }, 'foaling:errors.birthTimeMissing'],
  [{ sex: null }, 'foaling:errors.sexMissing'],
])('refuses a birth with %j', async (birth, code) => {
  const database = await createTestDatabase();
  const { covering } = await insertPregnancy(database);

  await expect(insertFinishedFoaling(database, covering.id, [birth])).rejects.toMatchObject({ code });
});
