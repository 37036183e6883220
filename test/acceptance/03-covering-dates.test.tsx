import { launchApp, openHorse, pickDate, pressButton, pressControl } from '@test/appDriver';
import { insertMare, insertStallion } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

it('shows the due date and foaling window of a covering on 1 March 2025', async () => {
  const { services, database } = await createTestDevice();
  await insertMare(database);
  await insertStallion(database, { isExternal: true });
  await launchApp(services);
  await openHorse('Bella', 'Breeding');

  await pressButton('Add covering');
  await pressButton('Stallion: Choose');
  await pressControl('radio', 'Comet');
  await pickDate(services, /^Date:/, '2025-03-01');
  await pressButton('Save');

  expect(screen.getByLabelText('Due date: 4 Feb 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Window opens: 15 Jan 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Window closes: 24 Feb 2026')).toBeOnTheScreen();
});
