import { flushUpdates, launchApp, pressButton, pressControl, pressDialogButton } from '@test/appDriver';
import { createBackupText, createDeviceWithMare, readAllData } from '@test/factories/backup';
import { insertMare } from '@test/factories/horses';
import type { TestDevice } from '@test/testDevice';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { listBackups } from '@/storage/backup/backupTargets';
import { saveManualBackup } from '@/storage/backup/saveBackup';
import { getSettings } from '@/storage/repositories/settings/settings';

async function openBackupScreen({ services }: TestDevice) {
  await launchApp(services);
  await pressControl('tab', 'Settings');
  await pressButton(/^Backup and restore/);
}

async function importText(device: TestDevice, text: string) {
  device.services.filePicker.queuedFiles.push({ name: 'renamed.txt', bytes: new TextEncoder().encode(text) });
  await openBackupScreen(device);
  await pressButton(/^Import a backup file/);
}

async function waitForAutomaticBackup() {
  await act(() => jest.advanceTimersByTimeAsync(8000));
  await flushUpdates();
}

describe('saving', () => {
  it('still warns after a backup that is only on the phone', async () => {
    await openBackupScreen(await createDeviceWithMare());

    await pressButton('Back up now');

    expect(screen.getByText(/^Manual · This phone · \d+ kB$/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No copy outside the app' })).toBeOnTheScreen();
  });

  it('saves to a directory as soon as it is chosen', async () => {
    await openBackupScreen(await createDeviceWithMare());

    await pressButton('Choose a folder');

    expect(screen.getByRole('heading', { name: 'Your records have a safe copy' })).toBeOnTheScreen();
  });

  it('saves on the phone and explains when iCloud is signed out', async () => {
    const device = await createDeviceWithMare();
    device.services.externalBackupStore.locationName = 'icloudSignedOut';
    await openBackupScreen(device);

    await pressButton('Save to iCloud');

    expect(device.services.dialogService.openDialog).toMatchObject({
      title: 'Saved on this phone only',
      message: expect.stringContaining('Sign in to iCloud'),
    });
    expect(screen.getByText('Last saved: 23 Jan, 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Last attempt failed: 23 Jan, 10:00')).toBeOnTheScreen();
  });

  it('says that a photo was missing', async () => {
    const device = await createDeviceWithMare();
    device.services.fileStore.files.delete(device.photoPath);
    await openBackupScreen(device);

    await pressButton('Back up now');

    expect(screen.getByText(/^1 photo or document file was missing/)).toBeOnTheScreen();
  });

  it('exports a saved backup', async () => {
    const device = await createDeviceWithMare();
    await saveManualBackup(device.services);
    await openBackupScreen(device);

    await pressButton(/Manual/);
    await pressButton('Export this backup');

    expect(device.services.shareSheet.sharedFiles[0]?.name).toMatch(/^Foalio-2026-01-23T090000Z-manual-/);
  });

  it('deletes a backup after confirmation', async () => {
    const device = await createDeviceWithMare();
    await saveManualBackup(device.services);
    await openBackupScreen(device);

    await pressButton(/Manual/);
    await pressButton('Delete');
    await pressDialogButton(device.services, 'Delete');

    expect(screen.getByText(/^No backups yet/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('compares the counts before it asks', async () => {
    const device = await createDeviceWithMare();
    const text = await createBackupText(device);
    await insertMare(device.database, { name: 'Vega' });

    await importText(device, text);

    expect(screen.getByLabelText('Horses: 2 now, 1 in the backup')).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    const device = await createDeviceWithMare('Luna');
    const oldData = await readAllData(device);
    await importText(device, await createBackupText(await createDeviceWithMare('Bella')));

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
    expect(await readAllData(device)).toEqual(oldData);
  });

  it('can be undone from the list', async () => {
    const device = await createDeviceWithMare('Luna');
    const oldData = await readAllData(device);
    await importText(device, await createBackupText(await createDeviceWithMare('Bella')));
    await pressButton('Restore');

    await pressButton(/Before a restore/);
    await pressButton('Undo the restore');
    await pressButton('Restore');

    expect(await readAllData(device)).toEqual(oldData);
  });

  it('names the cause of a refusal', async () => {
    const device = await createDeviceWithMare();

    await importText(device, (await createBackupText(device)).slice(0, 900));

    expect(device.services.dialogService.openDialog).toMatchObject({
      title: 'Nothing was restored',
      message: expect.stringContaining('cut short'),
    });
  });

  it('recovers from a database that cannot be opened', async () => {
    const { database, services } = await createDeviceWithMare();
    await saveManualBackup(services);
    await database.write(({ connection }) => connection.executeScript('DROP TABLE settings'));
    await launchApp(services);

    await pressButton('Restore from a backup');
    await pressButton(/Manual/);
    await pressButton('Restore');

    expect(await screen.findByRole('button', { name: /^Bella,/ })).toBeOnTheScreen();
  });
});

describe('automatic backups', () => {
  it('stores the chosen frequency', async () => {
    const device = await createDeviceWithMare();
    await openBackupScreen(device);

    await pressControl('radio', 'Daily');

    expect((await getSettings(device.database)).autoBackup).toBe('daily');
  });

  it('runs after launch', async () => {
    const { services } = await createDeviceWithMare();
    await launchApp(services);

    await waitForAutomaticBackup();

    expect(await listBackups(services, 'device')).toMatchObject([{ kind: 'automatic' }]);
  });

  it('runs on a return to the foreground a week later', async () => {
    const { services } = await createDeviceWithMare();
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    await launchApp(services);
    await waitForAutomaticBackup();
    services.clock.setNow('2026-01-30T08:00');

    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await waitForAutomaticBackup();

    expect(await listBackups(services, 'device')).toHaveLength(2);
  });
});
