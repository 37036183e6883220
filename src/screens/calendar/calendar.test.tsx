import { launchApp, pickDate, pressButton, pressControl, pressDialogButton, setClock, typeText } from '@test/appDriver';
import { insertHeat, insertPregnancy } from '@test/factories/breeding';
import { insertManualEvent } from '@test/factories/calendar';
import { insertHealthRecord } from '@test/factories/care';
import { insertMare } from '@test/factories/horses';
import { insertExam } from '@test/factories/season';
import { createTestDevice, readAllRows, type TestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

async function openCalendar({ services }: TestDevice) {
  await launchApp(services);
  await pressControl('tab', 'Calendar');
}

describe('the month view', () => {
  it.each([
    [0, 'Sun'],
    [1, 'Mon'],
  ])('starts the week on the device’s first weekday %i', async (firstWeekday, expectedLabel) => {
    const device = await createTestDevice();
    device.services.appInfo.deviceLocale.firstWeekday = firstWeekday;

    await openCalendar(device);

    expect(screen.getAllByText(/^(Sun|Mon)$/)[0]).toHaveTextContent(expectedLabel);
  });

  it('opens the source record of an event', async () => {
    const device = await createTestDevice();
    await insertHeat(device.database, (await insertMare(device.database)).id, '2026-01-23');
    await openCalendar(device);

    await pressButton(/^Heat began/);

    expect(screen.getByRole('button', { name: /: 23 Jan 2026$/ })).toBeOnTheScreen();
  });

  it('filters by horse', async () => {
    const device = await createTestDevice();
    for (const name of ['Bella', 'Luna']) await insertMare(device.database, { name, birthDate: '2020-01-23' });
    await openCalendar(device);

    await pressButton('All horses');
    await pressControl('radio', 'Luna');

    expect(screen.getByRole('button', { name: /^Birthday/ })).toHaveTextContent(/Luna · 6 years/);
  });
});

describe('a manual event', () => {
  it('is created on the selected day', async () => {
    await openCalendar(await createTestDevice());

    await pressButton('Tuesday 27 January');
    await pressButton('Add event');
    await typeText('Title', 'Hay delivery');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Tuesday 27 January · 1 event' })).toBeOnTheScreen();
  });

  it('is unchanged by opening and saving', async () => {
    const device = await createTestDevice();
    await insertManualEvent(device.database, '2026-01-23', {
      horseId: (await insertMare(device.database)).id,
      notes: '40 bales',
    });
    const expectedRows = await readAllRows(device.database);
    await openCalendar(device);

    await pressButton(/^Hay delivery/);
    await pressButton('Save');

    expect(await readAllRows(device.database)).toEqual(expectedRows);
  });

  it('can be deleted', async () => {
    const device = await createTestDevice();
    await insertManualEvent(device.database, '2026-01-23');
    await openCalendar(device);

    await pressButton(/^Hay delivery/);
    await pressButton('Delete this record');
    await pressDialogButton(device.services, 'Delete');

    expect(await screen.findByText(/^Nothing on this day/)).toBeOnTheScreen();
  });
});

describe('the to-do list', () => {
  async function openListWithItemDueToday() {
    const { services, database } = await createTestDevice('2026-01-23T23:59');
    await insertHealthRecord(database, (await insertMare(database)).id, { date: '2025-10-23', nextDue: '2026-01-23' });
    await launchApp(services);
    await pressButton(/1 due today/);
    return services;
  }

  it('rolls over at midnight', async () => {
    const services = await openListWithItemDueToday();

    await setClock(services, '2026-01-24T00:00');

    expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Today' })).not.toBeOnTheScreen();
  });

  it('completes an item', async () => {
    await openListWithItemDueToday();

    await pressButton('Done: Bella · Deworming');
    await pressButton('Save');

    expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
  });

  it('moves an item', async () => {
    const services = await openListWithItemDueToday();

    await pressButton(/^Deworming/);
    await pickDate(services, /^Move/, '2026-01-27');

    expect(screen.getByRole('heading', { name: 'Tuesday 27 January' })).toBeOnTheScreen();
  });

  it('lists the upcoming events of one day under one heading', async () => {
    const device = await createTestDevice();
    for (const date of ['2026-01-24', '2026-01-27', '2026-01-24']) await insertManualEvent(device.database, date);
    await openCalendar(device);

    await pressControl('tab', 'To do');

    expect(screen.getAllByRole('heading', { name: 'Tomorrow' })).toHaveLength(1);
  });

  it('skips an item', async () => {
    await openListWithItemDueToday();

    await pressButton(/^Deworming/);
    await pressButton(/^Skip/);

    expect(screen.getByText('Nothing to do')).toBeOnTheScreen();
  });
});

it.each(['Month', 'To do'])('shows the next check of a mare exam under %s', async (viewName) => {
  const device = await createTestDevice();
  const mare = await insertMare(device.database);
  await insertExam(device.database, mare.id, '2026-01-21', { nextCheckDate: '2026-01-23' });
  await openCalendar(device);

  await pressControl('tab', viewName);

  expect(screen.getByRole('button', { name: /^Mare check/ })).toHaveTextContent(/Bella/);
});

it('reaches a mare in her foaling window in one tap on the Today card', async () => {
  const { services, database } = await createTestDevice();
  await insertPregnancy(database);
  await launchApp(services);

  await pressButton(/Bella is in her foaling window/);

  expect(screen.getByRole('button', { name: 'Record foaling' })).toBeOnTheScreen();
});
