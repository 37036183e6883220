import {
  flushUpdates,
  launchApp,
  openHorse,
  pressButton,
  pressControl,
  pressDialogButton,
  relaunchApp,
  typeText,
} from '@test/appDriver';
import { insertMare, insertStallion } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';
import { fireEvent, screen } from '@testing-library/react-native';

import { listAllHorses } from '@/storage/repositories/horses/horseLists';
import { getHorse } from '@/storage/repositories/horses/horses';

async function openEditorWithBella() {
  const device = await createTestDevice();
  await launchApp(device.services);
  await pressButton('Add horse');
  await typeText('Name', 'Bella');
  await pressControl('radio', 'Mare');
  return device;
}

it.each([
  ['  ', 'This is required.'],
  ['x'.repeat(61), 'This is too long. The limit is 60 characters.'],
])('shows the error for the name "%s" beside the field', async (name, expectedMessage) => {
  await openEditorWithBella();

  await typeText('Name', name);
  await pressButton('Save horse');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

it('shows a repository’s refusal beside its field', async () => {
  await openEditorWithBella();

  await pressControl('switch', 'I only know the year');
  await typeText('Year of birth', '2027');
  await pressButton('Save horse');

  expect(screen.getByRole('alert', { name: 'This date cannot be in the future.' })).toBeOnTheScreen();
});

it('saves once for a double tap', async () => {
  const { database } = await openEditorWithBella();
  const saveButton = screen.getByRole('button', { name: 'Save horse' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await listAllHorses(database, 'en')).toHaveLength(1);
});

it('keeps the input after a failed write', async () => {
  const { services, database } = await openEditorWithBella();
  services.faults.failWhen((operation) => operation === 'COMMIT');

  await pressButton('Save horse');

  expect(services.dialogService.openDialog).toMatchObject({
    title: 'Nothing was saved',
    message: 'The phone has no free space. Free some up and try again.',
  });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bella');
  expect(await listAllHorses(database, 'en')).toEqual([]);
});

it.each([
  ['Keep editing', 'New horse'],
  ['Discard', 'Horses'],
])('answers "%s" on leaving with changes by showing "%s"', async (answer, expectedHeading) => {
  const { services } = await openEditorWithBella();

  await pressButton('Close');
  await pressDialogButton(services, answer);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('takes a typed name as a parent', async () => {
  await openEditorWithBella();

  await pressButton('Sire: Choose');
  await typeText('Search', 'Baron');
  await pressButton('Use “Baron”');
  await pressButton('Save horse');

  expect(screen.getByText('Baron')).toBeOnTheScreen();
});

it('finds a breed without its accents', async () => {
  await openEditorWithBella();

  await pressButton('Breed: Choose');
  await typeText('Search', 'selle francais');

  expect(screen.getByRole('button', { name: 'Selle Français' })).toBeOnTheScreen();
});

it('changes nothing when opened and saved', async () => {
  const { services, database } = await createTestDevice();
  const sire = await insertStallion(database, { sex: 'gelding' });
  const mare = await insertMare(database, {
    breedCode: 'other',
    colour: 'Silver dapple',
    birthDate: '2016',
    microchip: '040 0981',
    registrationNo: 'DE 4',
    dnaProfile: 'AHT4 H/O',
    sireId: sire.id,
    damName: 'Luna',
    isExternal: true,
    notes: 'Two\nlines',
  });
  await launchApp(services);
  await openHorse('Bella');

  await pressButton('Edit horse');
  await pressButton('Save horse');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(await getHorse(database, mare.id)).toEqual(mare);
});

describe('photo', () => {
  async function relaunchDuringPick() {
    const device = await openEditorWithBella();
    device.services.photoPicker.behaviour = 'interrupted';
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await relaunchApp(device.services);
    return device;
  }

  it('asks before discarding the values restored after an interrupted pick', async () => {
    const { services } = await relaunchDuringPick();

    await pressButton('Close');

    expect(services.dialogService.openDialog?.title).toBe('Discard your changes?');
  });

  it('is left out after a refused permission', async () => {
    const { services, database } = await openEditorWithBella();
    services.photoPicker.behaviour = 'denied';

    await pressButton('Add photo');
    await pressButton('Take a photo');
    await pressDialogButton(services, 'OK');
    await pressButton('Save horse');

    expect(await listAllHorses(database, 'en')).toMatchObject([{ name: 'Bella', thumbnailPath: null }]);
  });

  it('returns with the typed values after the system ended the app during the pick', async () => {
    const { database } = await relaunchDuringPick();

    await pressButton('Save horse');

    expect(await listAllHorses(database, 'en')).toMatchObject([
      { name: 'Bella', thumbnailPath: expect.stringMatching(/^photos\//) },
    ]);
  });
});
