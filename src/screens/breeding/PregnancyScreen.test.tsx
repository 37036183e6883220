import { launchApp, openHorse, pressButton, pressControl, pressDialogButton, typeText } from '@test/appDriver';
import { insertCovering, insertHeat, insertPregnancy, parseLocalTime } from '@test/factories/breeding';
import { insertMare } from '@test/factories/horses';
import { createTestDevice, readAllRows, type TestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { getPregnancyRecords } from '@/storage/repositories/breeding/breedingHistory';
import { getCovering } from '@/storage/repositories/breeding/coverings';
import { savePregnancyNote, savePregnancyReading } from '@/storage/repositories/breeding/pregnancyRecords';

async function openPregnancy({ services }: TestDevice) {
  await launchApp(services);
  await openHorse('Bella', 'Breeding');
  await pressButton('Open pregnancy');
}

async function addTemperature(text: string) {
  await pressButton('Add temperature');
  await typeText('Temperature', text);
  await pressButton('Save');
}

it('keeps counting past day 360', async () => {
  const device = await createTestDevice('2026-03-02T10:00');
  await insertPregnancy(device.database);

  await openPregnancy(device);

  expect(screen.getByText('Day 366')).toBeOnTheScreen();
});

it('reads a decimal comma', async () => {
  const device = await createTestDevice();
  const { covering } = await insertPregnancy(device.database);
  await openPregnancy(device);

  await addTemperature('37,5');

  expect((await getPregnancyRecords(device.database, covering.id)).readings).toMatchObject([{ value: 37.5 }]);
});

it('names the limits of a temperature', async () => {
  const device = await createTestDevice();
  await insertPregnancy(device.database);
  await openPregnancy(device);

  await addTemperature('375');

  expect(screen.getByRole('alert', { name: 'Enter a value from 30 to 45 °C.' })).toBeOnTheScreen();
});

it('shows the temperature hint after a drop', async () => {
  const device = await createTestDevice();
  const { covering } = await insertPregnancy(device.database);
  for (const day of [20, 21, 22]) {
    await savePregnancyReading(device.database, {
      coveringId: covering.id,
      kind: 'temperature',
      unit: 'celsius',
      value: 37.6,
      measuredAt: parseLocalTime(`2026-01-${day}T07:00`),
    });
  }
  await openPregnancy(device);

  await addTemperature('37.2');

  expect(screen.getByText('0.4 °C below her usual morning.')).toBeOnTheScreen();
});

it('asks what became of the other pregnancy', async () => {
  const device = await createTestDevice();
  const { mare, covering } = await insertPregnancy(device.database);
  await insertCovering(device.database, { mareId: mare.id, date: '2025-07-01' });
  await openPregnancy(device);
  await pressButton(/1 Jul 2025 · Unconfirmed/);
  await pressButton('Confirm pregnancy');

  await pressControl('radio', 'It was lost');
  await pressButton('Save');

  expect((await getCovering(device.database, covering.id)).closeReason).toBe('pregnancyLoss');
});

it('returns to the mare after her covering is deleted', async () => {
  const device = await createTestDevice();
  await insertPregnancy(device.database);
  await openPregnancy(device);
  await pressButton(/1 Mar 2025 · In foal/);
  await pressButton('Covered by Comet');

  await pressButton('Delete this record');
  await pressDialogButton(device.services, 'Delete');

  expect(screen.getByText('Log her next heat to follow her cycle.')).toBeOnTheScreen();
});

it.each([
  ['covering', ['Covered by Comet']],
  ['heat', [/^26 Feb 2025/]],
  ['note', [/Udder filling/]],
  ['reading', [/All readings/, '37.25 °C']],
])('changes nothing when the %s editor is opened and saved', async (_editor, buttonNames) => {
  const device = await createTestDevice();
  const { database } = device;
  const { id: mareId } = await insertMare(database);
  const { id: coveringId } = await insertCovering(database, {
    mareId,
    date: '2025-03-09',
    method: 'embryoTransfer',
    donorMareName: 'Luna',
    embryoAgeDays: 8,
    notes: 'Grade 1',
  });
  await insertHeat(database, mareId, '2025-02-26');
  await savePregnancyNote(database, { coveringId, date: '2026-01-17', text: 'Udder filling' });
  await savePregnancyReading(database, {
    coveringId,
    kind: 'temperature',
    unit: 'celsius',
    value: 37.25,
    measuredAt: '2026-01-22T06:30:15.000Z',
  });
  const rowsBefore = await readAllRows(database);
  await openPregnancy(device);

  for (const name of [...buttonNames, 'Save']) await pressButton(name);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(await readAllRows(database)).toEqual(rowsBefore);
});
