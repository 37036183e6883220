import { createFakeServices } from '@dev/fakes/createFakeServices';
import { flushUpdates, launchApp, pickDate, pressButton, pressControl, relaunchApp, typeText } from '@test/appDriver';
import { insertFoaling, insertPregnancy } from '@test/factories/breeding';
import { insertManualEvent } from '@test/factories/calendar';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { updateSettings } from '@/storage/repositories/settings/settings';

async function createDeviceWithEvent() {
  const device = await createTestDevice();
  await insertManualEvent(device.database, '2026-03-10');
  return device;
}

async function returnToForeground() {
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}

async function tapReminder({ services }: TestDevice, index: number) {
  act(() => services.scheduler.tapReminder(index));
  await flushUpdates();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('the permission', () => {
  it('is not requested at launch', async () => {
    const { services } = await createTestDevice();

    await launchApp(services);

    expect(services.scheduler.permission).toBe('undetermined');
  });

  it('is requested when the first reminder exists', async () => {
    const { services } = await createTestDevice();
    await launchApp(services);
    await pressControl('tab', 'Calendar');

    await pressButton('Add event');
    await typeText('Title', 'Hay delivery');
    await pickDate(services, /^Date:/, '2026-03-10');
    await pressButton('Save');

    expect(services.scheduler).toMatchObject({ permission: 'granted', pendingReminders: [{ title: 'Hay delivery' }] });
  });
});

describe('the notice', () => {
  async function openSettingsWithDenial() {
    const { services } = await createDeviceWithEvent();
    services.scheduler.permission = 'denied';
    await launchApp(services);
    await pressControl('tab', 'Settings');
    await pressButton(/Open system settings/);
    return services;
  }

  it('links to the system settings after a denial', async () => {
    const services = await openSettingsWithDenial();

    expect(services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  it('clears on return with the permission granted', async () => {
    const services = await openSettingsWithDenial();

    services.scheduler.permission = 'granted';
    await returnToForeground();

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    const { services } = await createDeviceWithEvent();
    services.scheduler.isFailing = true;
    await launchApp(services);
    await pressControl('tab', 'Calendar');

    services.scheduler.isFailing = false;
    await pressButton(/Reminders are not up to date/);

    expect(services.scheduler.pendingReminders).toHaveLength(1);
  });
});

describe('a rebuild', () => {
  it('follows a language change', async () => {
    const { services, database } = await createDeviceWithEvent();
    await updateSettings(database, { leadDays: 3 });
    await launchApp(services);
    await pressControl('tab', 'Settings');

    await pressButton(/^Language:/);
    await pressControl('radio', 'Deutsch');

    expect(services.scheduler.pendingReminders[0]?.body).toContain('10. März');
  });

  it('follows a restore', async () => {
    const oldDevice = await createDeviceWithEvent();
    await launchApp(oldDevice.services);
    await pressControl('tab', 'Settings');
    await pressButton(/^Backup and restore/);
    await pressButton(/^Export a backup file/);
    const services = createFakeServices();
    services.filePicker.queuedFiles.push(...oldDevice.services.shareSheet.sharedFiles);
    await relaunchApp(services);

    await pressButton('Restore from a backup');
    await pressButton('Choose a file');
    await pressButton('Restore');

    await waitFor(() => expect(services.scheduler.pendingReminders).toMatchObject([{ title: 'Hay delivery' }]));
  });
});

describe('a tap on a notification', () => {
  it('opens the record on a cold start', async () => {
    const { services } = await createDeviceWithEvent();
    await launchApp(services);
    screen.unmount();

    services.scheduler.tapReminder(0);
    await launchApp(services);

    expect(await screen.findByDisplayValue('Hay delivery')).toBeOnTheScreen();
  });

  it('opens the day of several events on a cold start', async () => {
    const { services, database } = await createDeviceWithEvent();
    await insertManualEvent(database, '2026-03-10', { title: 'Saddle fitting' });
    await launchApp(services);
    screen.unmount();

    services.scheduler.tapReminder(0);
    await launchApp(services);

    expect(await screen.findByRole('heading', { name: 'Tuesday 10 March' })).toBeOnTheScreen();
  });

  it('opens its own record above the editor of another', async () => {
    const device = await createDeviceWithEvent();
    await insertManualEvent(device.database, '2026-03-20', { title: 'Saddle fitting' });
    await launchApp(device.services);
    await tapReminder(device, 0);

    await tapReminder(device, 1);

    expect(screen.getByDisplayValue('Saddle fitting')).toBeOnTheScreen();
  });

  it('opens the foaling of an alert', async () => {
    const device = await createTestDevice();
    await insertFoaling(device.database, (await insertPregnancy(device.database)).covering.id);
    await launchApp(device.services);

    await tapReminder(device, 0);

    expect(screen.getByRole('heading', { name: 'Bella is foaling' })).toBeOnTheScreen();
  });
});
