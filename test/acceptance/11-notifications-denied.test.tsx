import { launchApp, openHorse, pickDate, pressButton, pressControl, typeText } from '@test/appDriver';
import { insertMare } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

it('saves a vaccination with notifications denied, and shows its due date and a permission banner', async () => {
  const { services, database } = await createTestDevice();
  services.scheduler.permission = 'denied';
  await insertMare(database);
  await launchApp(services);
  await openHorse('Bella', 'Health');

  await pressButton('Add health record');
  await typeText('Vaccine', 'Tetanus');
  await pickDate(services, /^Next due:/, '2026-01-30');
  await pressButton('Save');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();

  await pressButton('Back');
  await pressControl('tab', 'Calendar');
  await pressButton('Friday 30 January · 1 event');

  expect(screen.getByRole('button', { name: 'Tetanus' })).toHaveTextContent(/Bella/);
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
