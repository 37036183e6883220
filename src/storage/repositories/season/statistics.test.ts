import { insertCovering } from '@test/factories/breeding';
import { insertMare, insertStallion } from '@test/factories/horses';
import { type CoveringResult, insertCoveringWithResult } from '@test/factories/season';
import { createTestDevice, type TestDevice } from '@test/testDevice';

import type { BirthChanges } from '@/models/foaling/foaling';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';

import { getSeasonSummary, getStallionRates } from './seasonSummary';

const PENDING = { successCount: 0, decidedCount: 0, pendingCount: 1 };
const ZERO_OF_ONE = { successCount: 0, decidedCount: 1, pendingCount: 0 };
const ONE_OF_ONE = { successCount: 1, decidedCount: 1, pendingCount: 0 };
const ONE_OF_TWO = { successCount: 1, decidedCount: 2, pendingCount: 0 };

let database: TestDevice['database'];
let services: TestDevice['services'];
let mareId: string;
let stallionId: string;

beforeEach(async () => {
  ({ database, services } = await createTestDevice('2026-06-15T10:00'));
  mareId = (await insertMare(database)).id;
  stallionId = (await insertStallion(database)).id;
});

async function getStatistics(year = 2025) {
  return (await getSeasonSummary(database, { year, language: 'en' })).statistics;
}

function insertResult(date: string, result: CoveringResult, births?: BirthChanges[]) {
  return insertCoveringWithResult(database, { mareId, stallionId, date }, result, births);
}

it.each([
  ['unknown', PENDING, PENDING, 0],
  ['notPregnant', ZERO_OF_ONE, ZERO_OF_ONE, 0],
  ['confirmed', ONE_OF_ONE, PENDING, 0],
  ['pregnancyLoss', ONE_OF_ONE, ZERO_OF_ONE, 1],
  ['foaled', ONE_OF_ONE, ONE_OF_ONE, 0],
] as const)(
  'counts result %s for the year of the covering',
  async (result, pregnanciesPerHeat, liveFoalsPerMare, lossCount) => {
    await insertResult('2025-04-01', result);

    expect(await getStatistics()).toMatchObject({ pregnanciesPerHeat, liveFoalsPerMare, lossCount });
  },
);

it.each([
  ['unknown', PENDING],
  ['notPregnant', ZERO_OF_ONE],
  ['confirmed', ONE_OF_ONE],
] as const)('counts three coverings in one heat with result %s once', async (result, expectedRate) => {
  await insertResult('2025-04-10', 'unknown');
  await insertResult('2025-04-14', 'unknown');
  await insertResult('2025-04-12', result);

  expect((await getStatistics()).pregnanciesPerHeat).toEqual(expectedRate);
});

it('counts a mare once however many heats she needed', async () => {
  await insertResult('2025-04-01', 'unknown');
  await insertResult('2025-04-22', 'foaled');

  expect(await getStatistics()).toMatchObject({ pregnanciesPerHeat: ONE_OF_TWO, liveFoalsPerMare: ONE_OF_ONE });
});

it.each([
  [2024, 0],
  [2025, 1],
])('counts a heat that spans New Year in one year only: %i', async (year, expectedCount) => {
  await insertResult('2024-12-30', 'unknown');
  await insertResult('2025-01-02', 'unknown');

  expect((await getStatistics(year)).pregnanciesPerHeat.pendingCount).toBe(expectedCount);
});

it.each<[string, BirthChanges[], number]>([
  ['live twins', [{}, {}], 2],
  ['one live twin', [{}, { outcome: 'stillborn' }], 1],
  ['a stillbirth', [{ outcome: 'stillborn' }], 0],
])('counts %s as one pregnancy', async (_, births, expectedFoalCount) => {
  await insertResult('2025-04-01', 'foaled', births);

  expect(await getStatistics()).toMatchObject({
    pregnanciesPerHeat: ONE_OF_ONE,
    liveFoalsPerMare: { successCount: expectedFoalCount, decidedCount: 1 },
    lossCount: 0,
  });
});

it('counts an embryo transfer for the recipient only', async () => {
  const donor = await insertMare(database, { name: 'Donna' });
  const transfer = { method: 'embryoTransfer', donorMareId: donor.id, embryoAgeDays: 8 } as const;
  await insertCoveringWithResult(database, { mareId, stallionId, date: '2025-04-09', ...transfer }, 'foaled');

  expect(await getStatistics()).toMatchObject({ pregnanciesPerHeat: ONE_OF_ONE, liveFoalsPerMare: ONE_OF_ONE });
});

it('does not count the flushed heat of the donor as a failure', async () => {
  const donor = await insertMare(database, { name: 'Donna' });
  const transfer = { method: 'embryoTransfer', donorMareId: donor.id, embryoAgeDays: 8 } as const;
  await insertCoveringWithResult(database, { mareId: donor.id, stallionId, date: '2025-03-31' }, 'notPregnant');
  await insertCoveringWithResult(database, { mareId, stallionId, date: '2025-04-09', ...transfer }, 'foaled');

  expect(await getStatistics()).toMatchObject({ pregnanciesPerHeat: ONE_OF_ONE, liveFoalsPerMare: ONE_OF_ONE });
});

it('counts each heat for its own stallion', async () => {
  const other = await insertStallion(database, { name: 'Vivaldi' });
  await insertResult('2025-04-01', 'notPregnant');
  await insertCoveringWithResult(database, { mareId, stallionId: other.id, date: '2025-04-22' }, 'foaled');

  expect((await getStatistics()).stallions).toMatchObject([
    { stallionName: 'Comet', pregnanciesPerHeat: ZERO_OF_ONE, liveFoalsPerMare: ZERO_OF_ONE },
    { stallionName: 'Vivaldi', pregnanciesPerHeat: ONE_OF_ONE, liveFoalsPerMare: ONE_OF_ONE },
  ]);
});

it('keeps deleted stallions apart by name', async () => {
  const other = await insertStallion(database, { name: 'Vivaldi' });
  await insertResult('2025-04-01', 'notPregnant');
  await insertCovering(database, { mareId, stallionId: other.id, date: '2025-04-22' });
  await deleteHorse(database, services, stallionId);
  await deleteHorse(database, services, other.id);

  expect((await getStatistics()).stallions).toMatchObject([
    { stallionId: null, stallionName: 'Comet', pregnanciesPerHeat: ZERO_OF_ONE },
    { stallionId: null, stallionName: 'Vivaldi', pregnanciesPerHeat: PENDING },
  ]);
});

it('reports the year before until the current year has a covering', async () => {
  await insertResult('2025-04-01', 'notPregnant');

  expect(await getStatistics(2026)).toMatchObject({ year: 2025, pregnanciesPerHeat: ZERO_OF_ONE });
});

it('reports the current year from its first covering', async () => {
  await insertResult('2025-04-01', 'foaled');
  await insertResult('2026-06-10', 'unknown');

  expect(await getStatistics(2026)).toMatchObject({ year: 2026, liveFoalsPerMare: PENDING });
});

it('counts a mare once per season in the rates of a stallion', async () => {
  await insertResult('2024-04-01', 'notPregnant');
  await insertResult('2025-04-01', 'foaled');

  expect((await getStallionRates(database, stallionId)).liveFoalsPerMare).toEqual(ONE_OF_TWO);
});
