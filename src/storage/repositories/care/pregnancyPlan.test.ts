import { insertCovering, insertFinishedFoaling, insertPregnancy } from '@test/factories/breeding';
import { createTreatment, getTemplateItem, listDueDates } from '@test/factories/care';
import { insertMare } from '@test/factories/horses';
import { createTestDatabase, createTestDevice, readAllRows } from '@test/testDevice';

import type { CoveringInput, NegativeOutcome } from '@/models/breeding/covering';
import type { PlanTemplateKey } from '@/models/care/planTemplates';
import { closeCovering, confirmCovering, undoCoveringOutcome } from '@/storage/repositories/breeding/coveringOutcomes';
import { deleteCovering, saveCovering } from '@/storage/repositories/breeding/coverings';

import { moveDueItem } from './dueItems';
import { completePlanItem, removePlanItem, reopenPlanItem, savePlanItem, skipPlanItem } from './planItems';

/** Covers Bella on 1 April 2026. Today is 15 April. */
async function createCoveredMare(overrides?: Partial<CoveringInput>) {
  const { database, services } = await createTestDevice('2026-04-15T10:00');
  const { id: mareId } = await insertMare(database);
  const covering = await insertCovering(database, { mareId, date: '2026-04-01', ...overrides });
  const coveringId = covering.id;
  return {
    database,
    mareId,
    covering,
    setToday: (date: string) => services.clock.setNow(`${date}T10:00`),
    getItem: (key: PlanTemplateKey) => getTemplateItem(database, { horseId: mareId, coveringId }, key),
    confirmPregnancy: (confirmedDate = '2026-04-15') => confirmCovering(database, { coveringId, confirmedDate }),
    closeWithReason: (closeReason: NegativeOutcome) =>
      closeCovering(database, { coveringId, closeReason, date: '2026-04-15', note: '' }),
  };
}

describe('the day-14 scan', () => {
  it('is the only item of an unconfirmed covering', async () => {
    const { database } = await createCoveredMare();

    expect(await listDueDates(database)).toEqual(['2026-04-15']);
  });

  it('counts the age of a transferred embryo', async () => {
    const { database } = await createCoveredMare({
      date: '2026-04-12',
      method: 'embryoTransfer',
      donorMareName: 'Luna',
      embryoAgeDays: 8,
    });

    expect(await listDueDates(database)).toEqual(['2026-04-18']);
  });

  it.each([
    ['the same heat', '2026-04-03', '2026-04-17'],
    ['the next heat', '2026-04-15', '2026-04-29'],
  ])('follows a later covering in %s', async (_heat, date, expectedDate) => {
    const { database, mareId } = await createCoveredMare();

    await insertCovering(database, { mareId, date });

    expect(await listDueDates(database)).toEqual([expectedDate]);
  });

  it('stays when an earlier covering is entered afterwards', async () => {
    const { database, mareId } = await createCoveredMare();

    await insertCovering(database, { mareId, date: '2026-03-30' });

    expect(await listDueDates(database)).toEqual(['2026-04-15']);
  });

  it('moves back when the later covering is deleted', async () => {
    const { database, mareId } = await createCoveredMare();
    const laterCovering = await insertCovering(database, { mareId, date: '2026-04-03' });

    await deleteCovering(database, laterCovering.id);

    expect(await listDueDates(database)).toEqual(['2026-04-15']);
  });

  it('keeps a date that the user chose after a later covering in the same heat', async () => {
    const { database, mareId, getItem } = await createCoveredMare();
    await moveDueItem(database, { source: 'planItem', id: (await getItem('scanDay14')).id }, '2026-04-16');

    await insertCovering(database, { mareId, date: '2026-04-03' });

    expect(await listDueDates(database)).toEqual(['2026-04-16']);
  });

  it('is completed by a confirmation', async () => {
    const { getItem, confirmPregnancy } = await createCoveredMare();

    await confirmPregnancy();

    expect(await getItem('scanDay14')).toMatchObject({ state: 'done', doneDate: '2026-04-15' });
  });

  it('is completed by the result "not in foal"', async () => {
    const { getItem, closeWithReason } = await createCoveredMare();

    await closeWithReason('notPregnant');

    expect(await getItem('scanDay14')).toMatchObject({ state: 'done', doneDate: '2026-04-15' });
  });

  it('is completed by a result even after it was skipped', async () => {
    const { database, getItem, confirmPregnancy } = await createCoveredMare();
    await skipPlanItem(database, (await getItem('scanDay14')).id);

    await confirmPregnancy();

    expect((await getItem('scanDay14')).state).toBe('done');
  });

  it('cannot be reopened while the covering has a result', async () => {
    const { database, getItem, confirmPregnancy } = await createCoveredMare();
    await confirmPregnancy();

    await expect(reopenPlanItem(database, (await getItem('scanDay14')).id)).rejects.toMatchObject({
      code: 'care:errors.scanFollowsOutcome',
    });
  });

  it.each([
    ['2026-03-25', ['2026-04-08']],
    ['2026-03-24', []],
  ])('of a covering on %s, entered on 15 April, is due on %j', async (date, expectedDates) => {
    const { database } = await createCoveredMare({ date });

    expect(await listDueDates(database)).toEqual(expectedDates);
  });
});

describe('the plan of a confirmed pregnancy', () => {
  it('has items on days 28, 45, 150, 210, 270 and 300', async () => {
    const { database, confirmPregnancy } = await createCoveredMare();

    await confirmPregnancy();

    expect(await listDueDates(database)).toEqual([
      '2026-04-29',
      '2026-05-16',
      '2026-08-29',
      '2026-10-28',
      '2026-12-27',
      '2027-01-26',
    ]);
  });

  it('omits a scan that was due before a late confirmation', async () => {
    const { getItem, setToday, confirmPregnancy } = await createCoveredMare();
    setToday('2026-05-01');

    await confirmPregnancy('2026-05-01');

    expect((await getItem('scanDay28')).state).toBe('elapsed');
  });

  it('has no overdue items when the pregnancy is entered late', async () => {
    const database = await createTestDatabase();

    await insertPregnancy(database, '2025-05-01');

    expect(await listDueDates(database)).toEqual(['2026-01-26', '2026-02-25']);
  });

  it('moves with the covering date', async () => {
    const { database, covering, getItem, confirmPregnancy } = await createCoveredMare();
    await confirmPregnancy();

    await saveCovering(database, { ...covering, date: '2026-03-30' }, covering.id);

    expect((await getItem('scanDay28')).dueDate).toBe('2026-04-27');
  });

  it('has no overdue items when the covering is moved into the past year', async () => {
    const { database, covering, confirmPregnancy } = await createCoveredMare();
    await confirmPregnancy();

    await saveCovering(database, { ...covering, date: '2025-04-01' }, covering.id);

    expect(await listDueDates(database)).toEqual([]);
  });

  it('does not schedule a removed item again', async () => {
    const { database, covering, getItem, confirmPregnancy } = await createCoveredMare();
    await confirmPregnancy();
    await removePlanItem(database, (await getItem('scanDay45')).id);

    await saveCovering(database, covering, covering.id);

    expect(await listDueDates(database)).toHaveLength(5);
  });

  it('returns to the first scan when the confirmation is undone', async () => {
    const { database, covering, confirmPregnancy } = await createCoveredMare();
    await confirmPregnancy();

    await undoCoveringOutcome(database, covering.id);

    expect(await listDueDates(database)).toEqual(['2026-04-15']);
  });

  it('hides default and custom items after a pregnancy loss', async () => {
    const { database, mareId, covering, confirmPregnancy, closeWithReason } = await createCoveredMare();
    await confirmPregnancy();
    await savePlanItem(database, {
      horseId: mareId,
      coveringId: covering.id,
      kind: 'other',
      templateKey: null,
      title: 'Move to the foaling box',
      dueDate: '2027-02-01',
    });

    await closeWithReason('pregnancyLoss');

    expect(await listDueDates(database)).toEqual([]);
  });

  it('is restored when a pregnancy loss is undone', async () => {
    const { database, covering, confirmPregnancy, closeWithReason } = await createCoveredMare();
    await confirmPregnancy();
    const expectedRows = await readAllRows(database);
    await closeWithReason('pregnancyLoss');

    await undoCoveringOutcome(database, covering.id);

    expect(await readAllRows(database)).toEqual(expectedRows);
  });

  it('keeps a done item after the confirmation is undone', async () => {
    const { database, covering, getItem, setToday, confirmPregnancy } = await createCoveredMare();
    await confirmPregnancy();
    setToday('2026-04-29');
    await completePlanItem(
      database,
      (await getItem('scanDay28')).id,
      createTreatment({ kind: 'vet', date: '2026-04-29' }),
    );

    await undoCoveringOutcome(database, covering.id);

    expect((await getItem('scanDay28')).state).toBe('done');
  });

  it('ends with the foaling', async () => {
    const { database, mareId, covering, setToday, confirmPregnancy } = await createCoveredMare();
    await confirmPregnancy();
    setToday('2027-03-07');

    await insertFinishedFoaling(database, covering.id);

    expect(await listDueDates(database, mareId)).toEqual([]);
  });
});

it('keeps a custom item when a later covering of the same heat is deleted', async () => {
  const { database, mareId, covering } = await createCoveredMare();
  const item = { kind: 'vet', templateKey: null, title: 'Ovulation check', dueDate: '2026-04-20' } as const;
  await savePlanItem(database, { ...item, horseId: mareId, coveringId: covering.id });
  const laterCovering = await insertCovering(database, { mareId, date: '2026-04-03' });

  await deleteCovering(database, laterCovering.id);

  expect(await listDueDates(database)).toEqual(['2026-04-15', '2026-04-20']);
});
