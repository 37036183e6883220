import {
  launchApp,
  openHorse,
  pickDate,
  pressButton,
  pressControl,
  pressDialogButton,
  relaunchApp,
  setClock,
  typeText,
} from '@test/appDriver';
import { insertPregnancy } from '@test/factories/breeding';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { listOffspring } from '@/storage/repositories/horses/horseLists';
import { updateSettings } from '@/storage/repositories/settings/settings';

async function openPregnancyAtTerm() {
  const device = await createTestDevice('2026-01-23T02:14');
  const { mare } = await insertPregnancy(device.database);
  await updateSettings(device.database, { vetPhone: '+44 7700 900000' });
  await launchApp(device.services);
  await openHorse('Bella', 'Breeding');
  await pressButton('Open pregnancy');
  return { ...device, mare };
}

async function recordBirth() {
  const device = await openPregnancyAtTerm();
  await pressButton('Record foaling');
  await pressButton('The foal is born');
  return device;
}

it('counts the time since birth and flags a late milestone', async () => {
  const { services } = await recordBirth();

  await setClock(services, '2026-01-23T03:26');

  expect(screen.getByText('1 h 12 min')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stood up: Late: expected by 03:14' })).toBeOnTheScreen();
});

describe('a relaunch', () => {
  it('keeps a milestone', async () => {
    const { services } = await recordBirth();
    await setClock(services, '2026-01-23T02:52');
    await pressButton(/^Stood up/);

    await relaunchApp(services);
    await pressButton('Bella is foaling');

    expect(screen.getByRole('button', { name: 'Stood up: 02:52 · after 38 min' })).toBeOnTheScreen();
  });

  it.each(['Filly', 'Stillborn', 'Twins', 'Assisted'])('keeps the choice "%s"', async (name) => {
    const { services } = await recordBirth();
    await pressControl('radio', name);

    await relaunchApp(services);
    await pressButton('Bella is foaling');

    expect(screen.getByRole('radio', { name, checked: true })).toBeOnTheScreen();
  });

  it('keeps a diary note', async () => {
    const { services } = await recordBirth();
    await typeText('Add a note', 'Mare is calm.');
    await pressButton('Save note');

    await relaunchApp(services);
    await pressButton('Bella is foaling');

    expect(screen.getByText('Mare is calm.')).toBeOnTheScreen();
  });
});

it('keeps the screen awake', async () => {
  const { services } = await recordBirth();

  expect(services.wakeLock.heldTags.size).toBe(1);
});

it('releases the wake lock on leaving', async () => {
  const { services } = await recordBirth();

  await pressButton('Back');

  expect(services.wakeLock.heldTags.size).toBe(0);
});

it('offers the birth instead of finishing during labour', async () => {
  await openPregnancyAtTerm();

  await pressButton('Record foaling');

  expect(screen.getByRole('button', { name: 'The foal is born' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Finish foaling' })).toBeNull();
});

it('calls the vet', async () => {
  const { services } = await recordBirth();

  await pressButton('Call vet');

  expect(services.linkOpener.openedUrls).toEqual(['tel:+447700900000']);
});

it('discards a false alarm', async () => {
  const { services } = await openPregnancyAtTerm();
  await pressButton('Record foaling');

  await pressButton('More actions');
  await pressButton('False alarm: discard');
  await pressDialogButton(services, 'Delete');

  expect(screen.getByRole('button', { name: 'Record foaling' })).toBeOnTheScreen();
});

it('takes a past foaling and asks for the missing sex on finishing', async () => {
  const { services, database, mare } = await openPregnancyAtTerm();
  await pressButton('More actions');
  await pickDate(services, 'Enter a past foaling', '2026-01-20T23:40');

  await pressButton('Finish foaling');
  await pressButton('Colt');

  expect(await listOffspring(database, mare.id)).toMatchObject([{ sex: 'stallion', birthDate: '2026-01-20' }]);
});
