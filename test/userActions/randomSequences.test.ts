import { createBackupText, restoreBackupText } from '@test/factories/backup';
import {
  insertCovering,
  insertFinishedFoaling,
  insertFoaling,
  insertPregnancy,
  parseLocalTime,
} from '@test/factories/breeding';
import { insertMare } from '@test/factories/horses';
import { createTestDevice, readAllRows, type TestDevice } from '@test/testDevice';
import fc from 'fast-check';

import { addCalendarDays } from '@/models/dates';
import { DomainError } from '@/models/DomainError';

import { USER_ACTIONS } from './actions';
import { expectInvariants } from './invariants';
import { readStableRows, type StableRows } from './stableRows';

const TODAY = '2026-01-23';
const STEP_COUNT = 40;

interface Step {
  actionName: string;
  rowIndex: number;
  isVariant: boolean;
  date: string;
}

// Few dates, from tomorrow back to a full gestation, so that records often share or just miss a day.
const DATES = [1, 0, -1, -2, -8, -15, -22, -60, -326, -340].map((dayCount) => addCalendarDays(TODAY, dayCount));

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  actionName: fc.constantFrom(...Object.keys(USER_ACTIONS)),
  rowIndex: fc.nat(99),
  isVariant: fc.boolean(),
  date: fc.constantFrom(...DATES),
});

/** Returns a device with a mare that has twins, a mare in foal, and a mare foaling from an unconfirmed covering. */
async function createBreedingDevice() {
  const device = await createTestDevice(`${TODAY}T10:00`);
  const { database } = device;
  await insertFinishedFoaling(database, (await insertPregnancy(database)).covering.id, [{}, {}]);
  await insertPregnancy(database, '2026-01-01');
  const { id: mareId } = await insertMare(database);
  await insertCovering(database, { mareId, date: '2025-03-01' });
  await insertFoaling(database, (await insertCovering(database, { mareId, date: '2025-03-03' })).id);
  return device;
}

/** Returns false when the action was refused with a `DomainError`. Any other error fails the test. */
async function runStep(device: TestDevice, rows: StableRows, step: Step) {
  try {
    await USER_ACTIONS[step.actionName]?.({ ...device, ...step, rows, time: parseLocalTime(`${step.date}T10:00`) });
    return true;
  } catch (error) {
    if (error instanceof DomainError) return false;
    throw error;
  }
}

it('keeps the data consistent and restorable through random user actions', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
  const property = fc.asyncProperty(stepsArbitrary, fc.context(), async (steps, context) => {
    const device = await createBreedingDevice();
    let rows = await readStableRows(device.database);

    for (const step of steps) {
      context.log(step.actionName);
      const previousRows = rows;
      const isAccepted = await runStep(device, rows, step);
      rows = await readStableRows(device.database);
      if (isAccepted) expectInvariants(rows);
      else expect(rows).toEqual(previousRows);
    }

    const newDevice = await createTestDevice();
    await restoreBackupText(newDevice, await createBackupText(device));
    expect(await readAllRows(newDevice.database)).toEqual(await readAllRows(device.database));
  });
  await fc.assert(property, { seed: 1, numRuns: 15, unbiased: true, endOnFailure: true });
});
