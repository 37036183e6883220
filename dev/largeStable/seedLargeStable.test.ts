import { createBackupText, restoreBackupText } from '@test/factories/backup';
import { createTestDevice, readAllRows } from '@test/testDevice';

import { seedLargeStable } from './seedLargeStable';

async function createSeededDevice(seed: number) {
  const device = await createTestDevice('2026-05-15T10:00');
  await seedLargeStable(device.database, { mareCount: 20, seed });
  return device;
}

async function readSeededRows(seed: number) {
  return readAllRows((await createSeededDevice(seed)).database);
}

it('writes only rows that a restore accepts unchanged', async () => {
  const source = await createSeededDevice(1);
  const target = await createTestDevice();

  await restoreBackupText(target, await createBackupText(source));

  expect(await readAllRows(target.database)).toEqual(await readAllRows(source.database));
});

it('writes about 22 rows per mare and season', async () => {
  const rowCount = Object.values(await readSeededRows(1)).flat().length;

  expect(Math.abs(rowCount / (20 * 10) - 22)).toBeLessThan(1);
});

it('writes the same rows for the same seed', async () => {
  expect(await readSeededRows(7)).toEqual(await readSeededRows(7));
});

it('writes other rows for another seed', async () => {
  expect((await readSeededRows(7)).horses).not.toEqual((await readSeededRows(8)).horses);
});
