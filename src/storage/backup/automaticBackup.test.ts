import { createBackupText, createDeviceWithMare, createImportRequest } from '@test/factories/backup';
import { insertMare } from '@test/factories/horses';
import { createTestDevice, type TestDevice } from '@test/testDevice';

import type { BackupTarget } from '@/models/backup/backupFile';
import { updateSettings } from '@/storage/repositories/settings/settings';

import { isBackupReminderDue, runAutomaticBackup } from './automaticBackup';
import { readBackupState, setIcloudEnabled } from './backupState';
import { getBackupOverview, listBackups } from './backupTargets';
import { importBackup } from './importBackup';
import { saveManualBackup, writeExportFile } from './saveBackup';

async function createIcloudDevice() {
  const device = await createDeviceWithMare();
  device.services.externalBackupStore.locationName = 'icloud';
  await setIcloudEnabled(device.services, true);
  await updateSettings(device.database, { autoBackup: 'daily' });
  return device;
}

async function runOnFebruaryDays({ services }: TestDevice, days: number[]) {
  for (const day of days) {
    services.clock.setNow(`2026-02-${String(day).padStart(2, '0')}T10:00`);
    await runAutomaticBackup(services);
  }
}

async function listBackupDays({ services }: TestDevice, target: BackupTarget) {
  return (await listBackups(services, target)).map(({ createdAt }) => new Date(createdAt).getDate());
}

describe('runAutomaticBackup', () => {
  it.each(['device', 'external'] as const)('keeps the last five on the %s target', async (target) => {
    const device = await createIcloudDevice();

    await runOnFebruaryDays(device, [1, 2, 3, 4, 5, 6, 7]);

    expect(await listBackupDays(device, target)).toEqual([7, 6, 5, 4, 3]);
  });

  it('never prunes a manual backup', async () => {
    const device = await createIcloudDevice();
    await saveManualBackup(device.services);

    await runOnFebruaryDays(device, [1, 2, 3, 4, 5, 6]);

    expect(await listBackupDays(device, 'device')).toEqual([6, 5, 4, 3, 2, 23]);
  });

  it('never prunes the backups of another installation', async () => {
    const oldDevice = await createIcloudDevice();
    await runOnFebruaryDays(oldDevice, [1]);
    const newDevice = await createIcloudDevice();
    newDevice.services.externalBackupStore.files = oldDevice.services.externalBackupStore.files;

    await runOnFebruaryDays(newDevice, [2, 3, 4, 5, 6, 7]);

    expect(await listBackupDays(newDevice, 'external')).toEqual([7, 6, 5, 4, 3, 1]);
  });

  it('prunes nothing when the new backup fails', async () => {
    const device = await createIcloudDevice();
    await runOnFebruaryDays(device, [1, 2, 3, 4, 5]);
    device.services.faults.failWhen((operation) => operation.startsWith('write backups/'));

    await expect(runOnFebruaryDays(device, [6])).rejects.toThrow('disk is full');

    expect(await listBackupDays(device, 'device')).toEqual([5, 4, 3, 2, 1]);
  });

  it('saves nothing for an installation without records', async () => {
    const device = await createTestDevice();

    await runAutomaticBackup(device.services);

    expect(await listBackupDays(device, 'device')).toEqual([]);
  });

  it('saves once when it is started twice at the same time', async () => {
    const device = await createIcloudDevice();

    await Promise.all([runAutomaticBackup(device.services), runAutomaticBackup(device.services)]);

    expect(await listBackupDays(device, 'device')).toEqual([23]);
  });

  it('waits for a restore that is under way', async () => {
    const device = await createIcloudDevice();
    const request = createImportRequest(device, await createBackupText(await createDeviceWithMare('Luna')));

    await Promise.all([importBackup(device.database, device.services, request), runAutomaticBackup(device.services)]);

    const [automaticBackup] = device.services.externalBackupStore.files.values();
    expect(new TextDecoder().decode(automaticBackup)).toContain('Luna');
  });

  it('repeats a failed copy once iCloud is back', async () => {
    const device = await createIcloudDevice();
    device.services.externalBackupStore.locationName = 'icloudSignedOut';
    await runOnFebruaryDays(device, [1]);
    device.services.externalBackupStore.locationName = 'icloud';

    await runOnFebruaryDays(device, [1]);

    expect(await listBackupDays(device, 'external')).toEqual([1]);
  });

  it('records the result of each target', async () => {
    const { services } = await createIcloudDevice();
    services.externalBackupStore.locationName = 'icloudSignedOut';

    await runAutomaticBackup(services);

    expect(await readBackupState(services)).toMatchObject({
      device: { lastBackupAt: '2026-01-23T09:00:00.000Z', failure: null },
      external: { lastBackupAt: null, failure: { failedAt: '2026-01-23T09:00:00.000Z' } },
    });
  });

  it('runs when the state file was cut short', async () => {
    const device = await createIcloudDevice();
    device.services.fileStore.files.set('state/backup.json', new TextEncoder().encode('{"dev'));

    await runAutomaticBackup(device.services);

    expect(await listBackupDays(device, 'device')).toEqual([23]);
  });
});

describe('isBackupReminderDue', () => {
  it.each([
    ['2026-02-21T10:00', false],
    ['2026-02-22T10:00', true],
  ])('at %s, for records from 23 January, is %s', async (now, expected) => {
    const { database, services } = await createIcloudDevice();
    services.clock.setNow(now);

    expect(await isBackupReminderDue(database, services)).toBe(expected);
  });

  it('is false without records', async () => {
    const { database, services } = await createTestDevice();

    expect(await isBackupReminderDue(database, services)).toBe(false);
  });

  it.each([
    ['icloud', null, false],
    ['icloud', 'failed', true],
    ['noDirectory', null, true],
  ] as const)(
    'after a backup with location %s and upload problem %s is %s',
    async (locationName, uploadProblem, expected) => {
      const { database, services } = await createIcloudDevice();
      Object.assign(services.externalBackupStore, { locationName, uploadProblem });
      services.clock.setNow('2026-06-01T10:00');

      await saveManualBackup(services);

      expect(await isBackupReminderDue(database, services)).toBe(expected);
    },
  );

  it('does not count an export as a copy', async () => {
    const { database, services } = await createIcloudDevice();
    services.clock.setNow('2026-06-01T10:00');

    await writeExportFile(services);

    expect(await isBackupReminderDue(database, services)).toBe(true);
  });

  it('does not count a copy that has been deleted', async () => {
    const { database, services } = await createIcloudDevice();
    services.clock.setNow('2026-06-01T10:00');
    await saveManualBackup(services);
    services.externalBackupStore.files.clear();

    await getBackupOverview(services);

    expect(await isBackupReminderDue(database, services)).toBe(true);
  });
});

describe('iCloud', () => {
  it('receives nothing under default settings', async () => {
    const { database, services } = await createTestDevice();
    services.externalBackupStore.locationName = 'icloud';
    await insertMare(database);

    await runAutomaticBackup(services);

    expect(await services.fileStore.listFiles('backups')).toHaveLength(1);
    expect(services.externalBackupStore.files.size).toBe(0);
  });

  it('receives nothing after it is turned off again', async () => {
    const { services } = await createIcloudDevice();

    await setIcloudEnabled(services, false);
    await runAutomaticBackup(services);

    expect(services.externalBackupStore.files.size).toBe(0);
  });
});
