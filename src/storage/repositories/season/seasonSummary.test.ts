import { insertCovering, insertHeat } from '@test/factories/breeding';
import { insertMare } from '@test/factories/horses';
import { type CoveringResult, insertCoveringWithResult, insertExam } from '@test/factories/season';
import { createTestDatabase } from '@test/testDevice';

import type { HorseInput } from '@/models/horses/horse';
import { getNextAction } from '@/models/season/nextAction';
import { getSeasonAxis, type SeasonEntry } from '@/models/season/seasonSummary';
import { listTimelineMarks } from '@/models/season/timeline';
import { findNextMare } from '@/models/season/vetRound';
import type { Database } from '@/storage/database';
import { archiveHorse } from '@/storage/repositories/horses/horses';

import { getSeasonSummary } from './seasonSummary';

const TODAY = '2026-06-15';

let database: Database;
let mareId: string;

beforeEach(async () => {
  database = await createTestDatabase(`${TODAY}T10:00`);
  mareId = (await insertMare(database)).id;
});

function getSummary(year = 2026) {
  return getSeasonSummary(database, { year, language: 'en' });
}

function listNames(entries: SeasonEntry[]) {
  return entries.map(({ mare }) => mare.name);
}

async function listNextActions() {
  return (await getSummary()).entries.map((entry) => getNextAction(entry, TODAY));
}

describe('broodmares', () => {
  it.each<[string, Partial<HorseInput>]>([
    ['a foal', { isFoal: true }],
    ['a two-year-old', { birthDate: '2024' }],
    ['an external mare', { isExternal: true }],
    ['a pedigree-only mare', { isPedigreeOnly: true }],
    ['a stallion', { sex: 'stallion' }],
  ])('omits %s without records', async (_, values) => {
    await insertMare(database, { name: 'Luna', ...values });

    expect(listNames((await getSummary()).entries)).toEqual(['Bella']);
  });

  it('lists a mare from the year in which she turns three', async () => {
    await insertMare(database, { name: 'Luna', birthDate: '2023-12-31' });

    expect(listNames((await getSummary()).entries)).toEqual(['Bella', 'Luna']);
  });

  it('lists an external mare with an exam in the year', async () => {
    const externalMare = await insertMare(database, { name: 'Luna', isExternal: true });
    await insertExam(database, externalMare.id, '2026-04-01');

    expect(listNames((await getSummary()).entries)).toEqual(['Bella', 'Luna']);
  });

  it.each([
    [2025, ['Bella']],
    [2026, []],
  ])('lists an archived mare only in a year with records: %i', async (year, expectedNames) => {
    await insertHeat(database, mareId, '2025-04-01');
    await archiveHorse(database, mareId, { archiveDate: '2026-02-01', archiveReason: 'sold' });

    expect(listNames((await getSummary(year)).entries)).toEqual(expectedNames);
  });

  it('omits a mare that was sold in foal the year before', async () => {
    await insertCoveringWithResult(database, { mareId, date: '2025-04-01' }, 'confirmed');
    await archiveHorse(database, mareId, { archiveDate: '2025-09-01', archiveReason: 'sold' });

    expect((await getSummary()).entries).toEqual([]);
  });

  it('offers every year since the first record', async () => {
    await insertHeat(database, mareId, '2024-04-01');

    expect((await getSummary()).years).toEqual([2026, 2025, 2024]);
  });
});

describe('groups', () => {
  it.each<[string, CoveringResult, number, string]>([
    ['2026-06-10', 'unknown', 2026, 'covered'],
    ['2026-04-01', 'notPregnant', 2026, 'open'],
    ['2026-04-01', 'pregnancyLoss', 2026, 'open'],
    ['2025-08-01', 'confirmed', 2026, 'inFoal'],
    ['2025-04-01', 'foaled', 2026, 'foaled'],
    ['2025-04-01', 'foaled', 2025, 'inFoal'],
    ['2024-04-01', 'foaled', 2025, 'foaled'],
    ['2024-04-01', 'foaled', 2026, 'open'],
    ['2025-11-20', 'pregnancyLoss', 2025, 'inFoal'],
    ['2025-11-20', 'pregnancyLoss', 2026, 'open'],
  ])('groups a covering on %s with result %s in %i as %s', async (date, result, year, expectedGroup) => {
    await insertCoveringWithResult(database, { mareId, date }, result);

    expect((await getSummary(year)).entries).toMatchObject([{ status: { group: expectedGroup } }]);
  });

  it('groups a foaled mare as covered once she is covered again', async () => {
    await insertCoveringWithResult(database, { mareId, date: '2025-04-01' }, 'foaled');
    await insertCovering(database, { mareId, date: '2026-06-10' });

    expect(listNames((await getSummary()).groups.covered)).toEqual(['Bella']);
  });

  it('sorts mares in foal by due date, which includes the age of a transferred embryo', async () => {
    const recipient = await insertMare(database, { name: 'Luna' });
    const transfer = { method: 'embryoTransfer', donorMareName: 'Donna', embryoAgeDays: 8 } as const;
    await insertCoveringWithResult(database, { mareId, date: '2026-04-01' }, 'confirmed');
    await insertCoveringWithResult(database, { mareId: recipient.id, date: '2026-04-05', ...transfer }, 'confirmed');

    expect(listNames((await getSummary()).groups.inFoal)).toEqual(['Luna', 'Bella']);
  });
});

describe('timeline', () => {
  it.each([
    [2026, '2026-01-08', '2025-10-01'],
    [2026, '2026-04-01', '2026-01-01'],
    [2025, '2026-01-08', '2025-01-01'],
  ])('starts the axis of %i, seen on %s, on %s', (year, today, expectedDate) => {
    expect(getSeasonAxis(year, today).startDate).toBe(expectedDate);
  });

  it('draws the window and gestation of a covering from the year before', async () => {
    await insertCoveringWithResult(database, { mareId, date: '2025-08-01' }, 'confirmed');

    const { entries, axis } = await getSummary();

    expect(entries.flatMap((entry) => listTimelineMarks(entry, axis))).toEqual([
      { kind: 'window', startDate: '2026-06-17', endDate: '2026-07-27' },
      { kind: 'gestation', startDate: '2025-08-01', endDate: '2026-07-07' },
    ]);
  });

  it.each<[CoveringResult, string[]]>([
    ['unknown', ['unconfirmed', 'covering']],
    ['notPregnant', ['covering']],
    ['pregnancyLoss', ['gestation', 'covering', 'loss']],
    ['foaled', ['gestation', 'covering', 'foaling']],
  ])('draws result %s as %j', async (result, expectedKinds) => {
    await insertCoveringWithResult(database, { mareId, date: '2025-01-10' }, result);

    const { entries, axis } = await getSummary(2025);

    expect(entries.flatMap((entry) => listTimelineMarks(entry, axis)).map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

describe('next action', () => {
  it.each<[string, CoveringResult, string, string | null]>([
    ['2026-06-10', 'unknown', 'scan', '2026-06-24'],
    ['2026-05-25', 'confirmed', 'planItem', '2026-06-22'],
    ['2025-08-01', 'confirmed', 'window', '2026-06-17'],
    ['2025-07-30', 'confirmed', 'foaling', '2026-06-15'],
    ['2025-06-01', 'confirmed', 'lateFoaling', '2026-05-27'],
    ['2025-07-08', 'foaled', 'foalHeat', '2026-06-20'],
    ['2026-04-01', 'notPregnant', 'unknownHeat', null],
  ])('follows a covering on %s with result %s by %s', async (date, result, expectedKind, expectedDate) => {
    await insertCoveringWithResult(database, { mareId, date }, result);

    expect(await listNextActions()).toMatchObject([{ kind: expectedKind, date: expectedDate }]);
  });

  it('offers a covering to a covered mare that is in heat again', async () => {
    await insertCovering(database, { mareId, date: '2026-05-27' });
    await insertHeat(database, mareId, '2026-06-14');

    expect(await listNextActions()).toMatchObject([{ kind: 'covering' }]);
  });

  it.each([
    ['2026-06-18', 'check', '2026-06-18'],
    ['2026-06-30', 'heat', '2026-06-22'],
  ])('takes the earlier of the expected heat and a check on %s', async (nextCheckDate, expectedKind, expectedDate) => {
    await insertHeat(database, mareId, '2026-06-01');
    await insertExam(database, mareId, '2026-06-10', { nextCheckDate });

    expect(await listNextActions()).toEqual([{ kind: expectedKind, date: expectedDate }]);
  });

  it('offers none for an archived mare', async () => {
    await insertHeat(database, mareId, '2026-06-14');
    await archiveHorse(database, mareId, { archiveDate: TODAY, archiveReason: 'sold' });

    expect(await listNextActions()).toEqual([null]);
  });
});

describe('vet round', () => {
  async function findNextMareName(currentMareId: string) {
    return findNextMare((await getSummary()).entries, TODAY, currentMareId)?.name;
  }

  it('continues alphabetically from the current mare', async () => {
    await insertMare(database, { name: 'Alma' });
    await insertMare(database, { name: 'Luna' });

    expect(await findNextMareName(mareId)).toBe('Luna');
  });

  it('takes a mare with a due check first', async () => {
    await insertMare(database, { name: 'Luna' });
    const dueMare = await insertMare(database, { name: 'Zora' });
    await insertExam(database, dueMare.id, '2026-06-13', { nextCheckDate: TODAY });

    expect(await findNextMareName(mareId)).toBe('Zora');
  });

  it('skips a mare that was examined on that day', async () => {
    const examinedMare = await insertMare(database, { name: 'Luna' });
    await insertExam(database, examinedMare.id, TODAY);

    expect(await findNextMareName(mareId)).toBeUndefined();
  });

  it.each([
    ['2026-05-18', 'Luna'],
    ['2026-05-19', undefined],
  ])('takes a mare in foal since %s only when her scan is due', async (date, expectedName) => {
    const pregnantMare = await insertMare(database, { name: 'Luna' });
    await insertCoveringWithResult(database, { mareId: pregnantMare.id, date }, 'confirmed');

    expect(await findNextMareName(mareId)).toBe(expectedName);
  });
});
