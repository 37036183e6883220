import { insertFinishedFoaling, insertPregnancy, parseLocalTime } from '@test/factories/breeding';
import { createTreatment, getTemplateItem, insertHealthRecord, listDueDates } from '@test/factories/care';
import { insertFoal } from '@test/factories/horses';
import { createTestDatabase, createTestDevice, readAllRows } from '@test/testDevice';

import { planItemSchema } from '@/models/care/planItem';
import type { PlanTemplateKey } from '@/models/care/planTemplates';
import { archiveHorse, saveHorse } from '@/storage/repositories/horses/horses';

import { moveDueItem } from './dueItems';
import { getFoalOverview } from './foalOverview';
import { deleteHealthRecord, getHealthRecord, listHealthRecords, saveHealthRecord } from './healthRecords';
import { saveMeasurement } from './measurements';
import { completePlanItem, removePlanItem, reopenPlanItem, savePlanItem, skipPlanItem } from './planItems';
import { startFoalPlan } from './syncPlans';

/** Starts the plan of a foal on its birth date, 10 May 2025, then moves the clock to 23 January 2026. */
async function createFoalPlan() {
  const { database, services } = await createTestDevice('2025-05-10T10:00');
  const foal = await insertFoal(database, { birthDate: '2025-05-10' });
  await startFoalPlan(database, foal.id);
  services.clock.setNow('2026-01-23T10:00');
  const getItem = (key: PlanTemplateKey) => getTemplateItem(database, { horseId: foal.id, coveringId: null }, key);

  async function completeItem(key: PlanTemplateKey, date: string) {
    const { id, kind } = await getItem(key);
    return { itemId: id, recordId: String(await completePlanItem(database, id, createTreatment({ kind, date }))) };
  }
  const setBirthDate = (birthDate: string) => saveHorse(database, { ...foal, birthDate }, foal.id);
  return { database, foal, getItem, completeItem, setBirthDate };
}

describe('starting a foal plan', () => {
  it('schedules the defaults from the birth date', async () => {
    const { database, foal } = await createFoalPlan();

    const { planItems } = await getFoalOverview(database, foal.id);

    expect(Object.fromEntries(planItems.map((item) => [item.templateKey, item.dueDate]))).toEqual({
      foalCheck: '2025-05-11',
      foalDeworming1: '2025-07-10',
      microchip: '2025-08-10',
      foalDeworming2: '2025-10-10',
      foalVaccination1: '2025-11-10',
      weaning: '2025-11-10',
      foalVaccination2: '2025-12-10',
      foalDeworming3: '2026-02-10',
      foalDeworming4: '2026-05-10',
      foalVaccination3: '2026-06-10',
    });
  });

  it('adds nothing the second time', async () => {
    const { database, foal } = await createFoalPlan();

    await startFoalPlan(database, foal.id);

    expect(await listDueDates(database)).toHaveLength(10);
  });

  it('does not happen when a foal is merely saved, as in an import', async () => {
    const database = await createTestDatabase();
    const foal = await insertFoal(database);

    await saveHorse(database, { ...foal, birthDate: '2026-01-20' }, foal.id);

    expect((await readAllRows(database)).planItems).toEqual([]);
  });

  it('creates no overdue items for an older foal', async () => {
    const database = await createTestDatabase();
    const foal = await insertFoal(database, { birthDate: '2025-05-10' });

    await startFoalPlan(database, foal.id);

    expect(await listDueDates(database)).toEqual(['2026-02-10', '2026-05-10', '2026-06-10']);
  });

  it.each([null, '2025'])('is refused for the birth date %p', async (birthDate) => {
    const database = await createTestDatabase();
    const foal = await insertFoal(database, { birthDate });

    await expect(startFoalPlan(database, foal.id)).rejects.toMatchObject({ code: 'care:errors.birthDateMissing' });
  });

  it('happens for each twin of a foaling', async () => {
    const database = await createTestDatabase();
    const { covering } = await insertPregnancy(database);

    const { foals } = await insertFinishedFoaling(database, covering.id, [{}, {}]);

    const dueDates = await Promise.all(foals.map(({ id }) => listDueDates(database, id)));
    expect(dueDates.map(({ length }) => length)).toEqual([10, 10]);
  });

  it('leaves nothing due after a foaling of years ago', async () => {
    const database = await createTestDatabase();
    const { covering } = await insertPregnancy(database, '2020-05-01');

    await insertFinishedFoaling(database, covering.id, [{ bornAt: parseLocalTime('2021-04-05T02:00') }]);

    expect(await listDueDates(database)).toEqual([]);
  });
});

describe('completing a plan item', () => {
  it('writes the health record of a treatment', async () => {
    const { database, foal, completeItem } = await createFoalPlan();

    await completeItem('foalDeworming1', '2025-07-10');

    expect(await listHealthRecords(database, foal.id)).toMatchObject([{ kind: 'deworming', date: '2025-07-10' }]);
  });

  it('writes no health record for weaning', async () => {
    const { database, foal, completeItem } = await createFoalPlan();

    await completeItem('weaning', '2025-11-10');

    expect(await listHealthRecords(database, foal.id)).toEqual([]);
  });

  it('is refused the second time', async () => {
    const { completeItem } = await createFoalPlan();
    await completeItem('foalCheck', '2025-05-11');

    await expect(completeItem('foalCheck', '2025-05-11')).rejects.toMatchObject({ code: 'care:errors.alreadyDone' });
  });

  it.each([
    ['2025-11-30', 'foalVaccination2', '2025-12-30'],
    ['2025-11-30', 'foalVaccination3', '2026-06-30'],
    ['2025-11-30', 'foalDeworming3', '2026-02-10'],
    ['2025-11-01', 'foalVaccination2', '2025-12-10'],
  ] as const)('with a first vaccination on %s makes %s due on %s', async (doneDate, key, expectedDate) => {
    const { getItem, completeItem } = await createFoalPlan();

    await completeItem('foalVaccination1', doneDate);

    expect((await getItem(key)).dueDate).toBe(expectedDate);
  });

  it('moves the next dose when the date of its health record is edited', async () => {
    const { database, getItem, completeItem } = await createFoalPlan();
    const { recordId } = await completeItem('foalVaccination1', '2025-11-30');

    await saveHealthRecord(database, { ...(await getHealthRecord(database, recordId)), date: '2025-11-15' }, recordId);

    expect((await getItem('foalVaccination2')).dueDate).toBe('2025-12-15');
  });

  it('is undone by deleting its health record', async () => {
    const { database, getItem, completeItem } = await createFoalPlan();
    const { recordId } = await completeItem('foalCheck', '2025-05-11');

    await deleteHealthRecord(database, recordId);

    expect(await getItem('foalCheck')).toMatchObject({ state: 'open', doneDate: null });
  });

  it('restores every row when the item is reopened', async () => {
    const { database, completeItem } = await createFoalPlan();
    const expectedRows = await readAllRows(database);
    const { itemId } = await completeItem('foalVaccination1', '2025-11-30');

    await reopenPlanItem(database, itemId);

    expect(await readAllRows(database)).toEqual(expectedRows);
  });

  it('stores rows that pass the backup schema', async () => {
    const { database, completeItem } = await createFoalPlan();

    await completeItem('foalVaccination1', '2025-11-30');

    const { planItems } = await readAllRows(database);
    expect(planItemSchema.array().parse(planItems)).toEqual(planItems);
  });
});

describe('a health record entered outside the plan', () => {
  it.each([
    ['deworming', '2025-06-18', 'foalDeworming1', 'open'],
    ['deworming', '2025-06-19', 'foalDeworming1', 'done'],
    ['deworming', '2025-07-31', 'foalDeworming1', 'done'],
    ['deworming', '2025-08-01', 'foalDeworming1', 'open'],
    ['vaccination', '2025-11-10', 'foalVaccination1', 'open'],
  ] as const)('as a %s on %s leaves %s %s', async (kind, date, key, expectedState) => {
    const { database, foal, getItem } = await createFoalPlan();

    await insertHealthRecord(database, foal.id, { kind, date });

    expect((await getItem(key)).state).toBe(expectedState);
  });
});

describe('editing the birth date', () => {
  it('moves an overdue item and keeps it open', async () => {
    const { getItem, setBirthDate } = await createFoalPlan();

    await setBirthDate('2025-05-08');

    expect(await getItem('weaning')).toMatchObject({ dueDate: '2025-11-08', state: 'open' });
  });

  it('leaves a done item', async () => {
    const { getItem, completeItem, setBirthDate } = await createFoalPlan();
    await completeItem('weaning', '2025-11-10');

    await setBirthDate('2025-05-08');

    expect((await getItem('weaning')).dueDate).toBe('2025-11-10');
  });

  it('leaves an item that the user moved', async () => {
    const { database, getItem, setBirthDate } = await createFoalPlan();
    await moveDueItem(database, { source: 'planItem', id: (await getItem('weaning')).id }, '2026-02-01');

    await setBirthDate('2025-05-08');

    expect((await getItem('weaning')).dueDate).toBe('2026-02-01');
  });

  it.each([
    ['removed', removePlanItem],
    ['skipped', skipPlanItem],
  ])('does not reopen a %s item', async (_state, closeItem) => {
    const { database, getItem, setBirthDate } = await createFoalPlan();
    await closeItem(database, (await getItem('weaning')).id);

    await setBirthDate('2025-05-08');

    expect(await listDueDates(database)).toHaveLength(9);
  });
});

describe('savePlanItem', () => {
  it('makes a custom item due', async () => {
    const database = await createTestDatabase();
    const foal = await insertFoal(database);

    await savePlanItem(database, {
      horseId: foal.id,
      coveringId: null,
      kind: 'farrier',
      templateKey: null,
      title: 'First trim',
      dueDate: '2026-03-01',
    });

    expect(await listDueDates(database)).toEqual(['2026-03-01']);
  });
});

describe('getFoalOverview', () => {
  it('shows no overdue item for an archived foal', async () => {
    const { database, foal } = await createFoalPlan();
    await archiveHorse(database, foal.id, { archiveDate: '2025-12-01', archiveReason: 'sold' });

    const { planItems } = await getFoalOverview(database, foal.id);

    expect(planItems.find(({ state }) => state === 'open')?.dueDate).toBe('2026-02-10');
  });

  it('takes the mature weight from the latest weight of the dam', async () => {
    const database = await createTestDatabase();
    const { mare } = await insertPregnancy(database);
    const foal = await insertFoal(database, { damId: mare.id });
    await saveMeasurement(database, { horseId: mare.id, date: '2025-06-01', weightKg: 560, heightCm: null });
    await saveMeasurement(database, { horseId: mare.id, date: '2024-06-01', weightKg: 540, heightCm: null });
    await saveMeasurement(database, { horseId: mare.id, date: '2025-09-01', weightKg: null, heightCm: 168 });

    expect((await getFoalOverview(database, foal.id)).matureWeightKg).toBe(560);
  });
});
