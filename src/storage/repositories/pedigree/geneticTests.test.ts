import { insertMare } from '@test/factories/horses';
import { saveTestResults } from '@test/factories/pedigree';
import { createTestDevice, readAllRows } from '@test/testDevice';

import { geneticTestSchema } from '@/models/pedigree/geneticTest';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';

import { getGeneticProfile } from './geneticTests';

async function createCarrier() {
  const device = await createTestDevice();
  const { id: mareId } = await insertMare(device.database);
  await saveTestResults(device.database, mareId, { wffs: 'oneCopy' });
  return { ...device, mareId };
}

describe('genetic tests', () => {
  it('reads a condition without a row as untested', async () => {
    const { database, mareId } = await createCarrier();

    expect(await getGeneticProfile(database, mareId)).toMatchObject({ wffs: 'oneCopy', scid: 'untested' });
  });

  it('replaces an earlier result', async () => {
    const { database, mareId } = await createCarrier();

    await saveTestResults(database, mareId, { wffs: 'clear' });

    expect((await readAllRows(database)).geneticTests).toMatchObject([{ condition: 'wffs', result: 'clear' }]);
  });

  it('deletes a result that is set to untested', async () => {
    const { database, mareId } = await createCarrier();

    await saveTestResults(database, mareId, { wffs: 'untested' });

    expect((await readAllRows(database)).geneticTests).toEqual([]);
  });

  it('stores rows that pass geneticTestSchema', async () => {
    const { geneticTests } = await readAllRows((await createCarrier()).database);

    expect(geneticTestSchema.array().parse(geneticTests)).toEqual(geneticTests);
  });

  it('deletes the results with their horse', async () => {
    const { database, services, mareId } = await createCarrier();

    await deleteHorse(database, services, mareId);

    expect((await readAllRows(database)).geneticTests).toEqual([]);
  });
});
