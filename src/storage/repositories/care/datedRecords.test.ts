import { insertMare } from '@test/factories/horses';
import { createTestDatabase } from '@test/testDevice';

import { PLACING_TYPES } from '@/models/care/showResult';
import { getHorseDetail } from '@/storage/repositories/horses/horseDetail';

import { listMeasurements, saveMeasurement } from './measurements';
import { getShowResultDefaults, saveShowResult } from './showResults';
import { getTrainingDefaults, getTrainingRecord, saveTrainingRecord } from './trainingRecords';

async function createHorse() {
  const database = await createTestDatabase();
  return { database, horseId: (await insertMare(database)).id };
}

it('lists measurements newest first, whatever their order of entry', async () => {
  const { database, horseId } = await createHorse();
  await saveMeasurement(database, { horseId, date: '2026-01-10', weightKg: 93.5, heightCm: null });
  await saveMeasurement(database, { horseId, date: '2025-12-10', weightKg: 60.1, heightCm: null });

  expect(await listMeasurements(database, horseId)).toMatchObject([{ weightKg: 93.5 }, { weightKg: 60.1 }]);
});

it('drops the custom name of a training whose type is not Other', async () => {
  const { database, horseId } = await createHorse();
  const defaults = await getTrainingDefaults(database, horseId);

  const recordId = await saveTrainingRecord(database, { ...defaults, type: 'riding', customName: 'Poles' });

  expect((await getTrainingRecord(database, recordId)).customName).toBeNull();
});

it('prefills a training with the type and duration of the last one', async () => {
  const { database, horseId } = await createHorse();
  await saveTrainingRecord(database, {
    horseId,
    date: '2026-01-10',
    type: 'driving',
    customName: null,
    durationMin: 40,
    notes: 'Forest',
  });

  expect(await getTrainingDefaults(database, horseId)).toMatchObject({
    date: '2026-01-23',
    type: 'driving',
    durationMin: 40,
    notes: '',
  });
});

it('counts champion, winner and first as wins', async () => {
  const { database, horseId } = await createHorse();
  const defaults = await getShowResultDefaults(database, horseId);
  for (const placingType of PLACING_TYPES)
    await saveShowResult(database, { ...defaults, showName: 'Cup', placingType });

  expect((await getHorseDetail(database, horseId)).winCount).toBe(3);
});
