import {
  createBackupText,
  createDeviceWithMare,
  createImportRequest,
  readAllData,
  restoreBackupText,
} from '@test/factories/backup';
import { formatTestFoalName, insertFoaling, insertPregnancy } from '@test/factories/breeding';
import { insertFoal } from '@test/factories/horses';
import { createTestDevice, type TestDevice } from '@test/testDevice';

import { recoverFromBackup } from './backup/importBackup';
import { saveManualBackup } from './backup/saveBackup';
import { openDatabase } from './openDatabase';
import { finishFoaling } from './repositories/foaling/finishFoaling';
import { deleteHorse } from './repositories/horses/deleteHorse';
import { updateSettings } from './repositories/settings/settings';

type Operation = (device: TestDevice) => Promise<unknown>;

const TIMEOUT_MS = 180_000;

async function createServicesWithData(backupText: string) {
  const device = await createTestDevice();
  // Before onboarding, a restore leaves no safety backup behind.
  await updateSettings(device.database, { isOnboarded: false });
  await restoreBackupText(device, backupText);
  return device.services;
}

/** Runs `operation`, fails its step at `faultIndex`, and reads the data after a relaunch. */
async function runWithFault(services: TestDevice['services'], operation: Operation, faultIndex: number) {
  // Equal ids make the results of separate runs comparable.
  let idCount = 0;
  services.idGenerator.createId = () => `generated${++idCount}`;
  const database = await openDatabase(services);

  let stepCount = 0;
  services.faults.failWhen(() => stepCount++ === faultIndex);
  const [{ status }] = await Promise.allSettled([operation({ database, services })]);
  services.faults.clearFaults();

  const data = await readAllData({ services, database: await openDatabase(services) });
  const { fileStore, externalBackupStore } = services;
  const deviceFiles = await Promise.all((await fileStore.listFiles('backups')).map(fileStore.readBytes));
  const externalFiles = [...externalBackupStore.files.values()];
  return { data, deviceFiles, externalFiles, stepCount, hasSucceeded: status === 'fulfilled' };
}

/** Returns the run without a fault, and one run for each of its SQL statements and file operations. */
async function runWithEachFault(source: TestDevice, operation: Operation) {
  const backupText = await createBackupText(source);
  const cleanRun = await runWithFault(await createServicesWithData(backupText), operation, -1);
  expect(cleanRun.hasSucceeded).toBe(true);
  const faultyRuns = [];
  let services = await createServicesWithData(backupText);
  for (let faultIndex = 0; faultIndex < cleanRun.stepCount; faultIndex++) {
    const run = await runWithFault(services, operation, faultIndex);
    faultyRuns.push(run);
    // After a failure the same phone tries again, as its user would.
    if (run.hasSucceeded) services = await createServicesWithData(backupText);
  }
  return { cleanRun, faultyRuns };
}

/** Asserts that a run that reports success leaves entirely new data, and any other entirely old data. */
async function expectAtomicChange(source: TestDevice, operation: Operation) {
  const oldData = await readAllData(source);
  const { cleanRun, faultyRuns } = await runWithEachFault(source, operation);
  expect(cleanRun.data).not.toEqual(oldData);
  for (const [faultIndex, { data, hasSucceeded }] of faultyRuns.entries()) {
    expect({ faultIndex, data }).toEqual({ faultIndex, data: hasSucceeded ? cleanRun.data : oldData });
  }
}

jest.setTimeout(TIMEOUT_MS);

describe('when each successive SQL statement or file operation fails', () => {
  it('a backup changes no data and leaves no partial file on any target', async () => {
    const source = await createDeviceWithMare();
    const oldData = await readAllData(source);
    const completeText = await createBackupText(source);

    const { faultyRuns } = await runWithEachFault(source, ({ services }) => {
      services.externalBackupStore.locationName = 'directory';
      return saveManualBackup(services);
    });

    for (const { data, hasSucceeded, deviceFiles, externalFiles } of faultyRuns) {
      expect(data).toEqual(oldData);
      expect(deviceFiles).toHaveLength(hasSucceeded ? 1 : 0);
      for (const bytes of [...deviceFiles, ...externalFiles]) {
        expect(new TextDecoder().decode(bytes)).toBe(completeText);
      }
    }
  });

  it('a restore is atomic', async () => {
    const text = await createBackupText(await createDeviceWithMare('Bella'));

    await expectAtomicChange(await createDeviceWithMare('Luna'), (device) => restoreBackupText(device, text));
  });

  it('a restore from the startup failure screen is atomic', async () => {
    const text = await createBackupText(await createDeviceWithMare('Bella'));

    await expectAtomicChange(await createDeviceWithMare('Luna'), (device) =>
      recoverFromBackup(device.services, createImportRequest(device, text)),
    );
  });

  it('finishing a twin foaling is atomic', async () => {
    const source = await createTestDevice();
    const { covering } = await insertPregnancy(source.database);
    const foaling = await insertFoaling(source.database, covering.id, [{}, {}]);

    await expectAtomicChange(source, ({ database }) => finishFoaling(database, foaling.id, formatTestFoalName));
  });

  it('deleting a horse is atomic', async () => {
    const source = await createDeviceWithMare();
    await insertFoal(source.database, { damId: source.mare.id });

    await expectAtomicChange(source, ({ database, services }) => deleteHorse(database, services, source.mare.id));
  });
});
