import { insertMare, insertStallion } from '@test/factories/horses';
import { type CoveringResult, insertCoveringWithResult, insertExam } from '@test/factories/season';
import { createTestDatabase, readAllRows } from '@test/testDevice';

import { getCoveringStatus } from '@/models/breeding/covering';
import { type MareExamInput, mareExamSchema } from '@/models/season/mareExam';
import type { Database } from '@/storage/database';
import { getCovering } from '@/storage/repositories/breeding/coverings';
import { listDueItems, moveDueItem } from '@/storage/repositories/care/dueItems';
import { getFoalOverview } from '@/storage/repositories/care/foalOverview';
import { removePlanItem } from '@/storage/repositories/care/planItems';
import { planItems } from '@/storage/schema';

import { deleteMareExam, getMareExamInput, listMareExams, saveMareExam } from './mareExams';

let database: Database;
let mareId: string;

beforeEach(async () => {
  database = await createTestDatabase('2026-06-15T10:00');
  mareId = (await insertMare(database)).id;
});

async function updateExam(examId: string, changes: Partial<MareExamInput>) {
  const input = { ...(await getMareExamInput(database, examId)), ...changes };
  await saveMareExam(database, input, { examId, nextCheckTitle: 'Mare check' });
}

function listChecks() {
  return database.read(({ orm }) => orm.select().from(planItems).orderBy(planItems.dueDate));
}

describe('saveMareExam', () => {
  it('stores an exam without findings as a valid backup row', async () => {
    await insertExam(database, mareId, '2026-06-15');

    const [exam] = await listMareExams(database, mareId);

    expect(mareExamSchema.parse(exam)).toEqual(exam);
  });

  it.each<[Partial<MareExamInput>, string]>([
    [{ teasingScore: 6 }, 'teasingScore'],
    [{ oedemaScore: 1.5 }, 'oedemaScore'],
    [{ leftFollicleMm: 380 }, 'leftFollicleMm'],
    [{ embryoCount: 0, hasHeartbeat: true }, 'embryoCount'],
    [{ nextCheckDate: '2026-06-14' }, 'nextCheckDate'],
  ])('rejects %j', async (values, expectedField) => {
    await expect(insertExam(database, mareId, '2026-06-15', values)).rejects.toMatchObject({
      issues: [{ path: [expectedField] }],
    });
  });

  it('rejects a future date', async () => {
    await expect(insertExam(database, mareId, '2026-06-16')).rejects.toMatchObject({
      code: 'common:errors.futureDate',
    });
  });

  it('rejects a stallion', async () => {
    const { id } = await insertStallion(database);

    await expect(insertExam(database, id, '2026-06-15')).rejects.toMatchObject({ code: 'breeding:errors.notAMare' });
  });

  it.each<[number, string, CoveringResult, string]>([
    [1, '2026-05-15', 'unknown', 'confirmed'],
    [1, '2026-05-03', 'unknown', 'unknown'],
    [0, '2026-05-15', 'unknown', 'notPregnant'],
    [0, '2026-05-14', 'unknown', 'unknown'],
    [0, '2026-06-15', 'confirmed', 'pregnancyLoss'],
  ])('takes %i embryos on %s from %s to %s', async (embryoCount, date, result, expectedStatus) => {
    const covering = await insertCoveringWithResult(database, { mareId, date: '2026-05-01' }, result);

    await insertExam(database, mareId, date, { embryoCount, recordsOutcome: true });

    expect(getCoveringStatus(await getCovering(database, covering.id))).toBe(expectedStatus);
  });

  it('leaves the covering unchanged without recordsOutcome', async () => {
    const covering = await insertCoveringWithResult(database, { mareId, date: '2026-05-01' }, 'unknown');

    await insertExam(database, mareId, '2026-05-15', { embryoCount: 1 });

    expect((await getCovering(database, covering.id)).pregnancyState).toBe('unknown');
  });
});

describe('next check', () => {
  let examId: string;

  beforeEach(async () => {
    examId = await insertExam(database, mareId, '2026-06-10', { nextCheckDate: '2026-06-12' });
  });

  it('is a due item', async () => {
    expect(await listDueItems(database)).toMatchObject([
      { horseName: 'Bella', title: 'Mare check', dueDate: '2026-06-12' },
    ]);
  });

  it('is not part of the mare’s own foal plan', async () => {
    expect((await getFoalOverview(database, mareId)).planItems).toEqual([]);
  });

  it('moves when the exam is edited', async () => {
    await updateExam(examId, { nextCheckDate: '2026-06-20' });

    expect(await listChecks()).toMatchObject([{ dueDate: '2026-06-20', state: 'open' }]);
  });

  it('is removed when its date is cleared', async () => {
    await updateExam(examId, { nextCheckDate: null });

    expect(await listChecks()).toEqual([]);
  });

  it('is removed with its exam', async () => {
    await deleteMareExam(database, examId);

    expect(await listChecks()).toEqual([]);
  });

  it('is completed by the following exam', async () => {
    await insertExam(database, mareId, '2026-06-13');

    expect(await listChecks()).toMatchObject([{ state: 'done', doneDate: '2026-06-13', healthRecordId: null }]);
  });

  it('stays open when an earlier exam is entered afterwards', async () => {
    await insertExam(database, mareId, '2026-06-08');

    expect(await listChecks()).toMatchObject([{ state: 'open' }]);
  });

  it('follows the date of the exam that completed it', async () => {
    await updateExam(await insertExam(database, mareId, '2026-06-13'), { date: '2026-06-14' });

    expect(await listChecks()).toMatchObject([{ state: 'done', doneDate: '2026-06-14' }]);
  });

  it('reopens when the exam that completed it is deleted', async () => {
    await deleteMareExam(database, await insertExam(database, mareId, '2026-06-13'));

    expect(await listChecks()).toMatchObject([{ state: 'open', doneDate: null }]);
  });

  it('shows in the exam after being moved in the to-do list', async () => {
    for (const item of await listDueItems(database)) await moveDueItem(database, item, '2026-06-18');

    expect((await getMareExamInput(database, examId)).nextCheckDate).toBe('2026-06-18');
  });

  it('is cleared in the exam after being removed from the to-do list', async () => {
    for (const { id } of await listChecks()) await removePlanItem(database, id);

    expect((await getMareExamInput(database, examId)).nextCheckDate).toBeNull();
  });

  it('is unchanged when its exam is saved without changes', async () => {
    await insertExam(database, mareId, '2026-06-13');
    const expectedRows = await readAllRows(database);

    await updateExam(examId, {});

    expect(await readAllRows(database)).toEqual(expectedRows);
  });
});
