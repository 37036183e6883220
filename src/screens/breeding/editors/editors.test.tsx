import { flushUpdates, launchApp, openHorse, pressButton, pressControl, typeText } from '@test/appDriver';
import { insertMare } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';
import { fireEvent, screen } from '@testing-library/react-native';

async function openEditor(buttonName: string) {
  const { services, database } = await createTestDevice();
  await insertMare(database);
  await launchApp(services);
  await openHorse('Bella', 'Breeding');
  await pressButton(buttonName);
}

it('confirms a save with a toast', async () => {
  await openEditor('Add heat');

  await pressButton('Save');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('hides the toast when the next editor opens', async () => {
  await openEditor('Add heat');
  await pressButton('Save');

  await pressButton('Add covering');

  expect(screen.queryByText('Saved')).toBeNull();
});

it('closes one screen when the user leaves during a save', async () => {
  await openEditor('Add heat');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Bella' })).toBeOnTheScreen();
});

it.each([
  ['1', 'day'],
  ['8', 'days'],
])('shows the embryo age %s with the unit "%s"', async (text, expectedUnit) => {
  await openEditor('Add covering');
  await pressButton(/^Method/);
  await pressControl('radio', 'Embryo transfer');

  await typeText(/embryo$|^Embryo age/, text);

  expect(screen.getByText(expectedUnit)).toBeOnTheScreen();
});
