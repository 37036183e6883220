import { launchApp, openHorse, pressButton, pressControl, typeText } from '@test/appDriver';
import { insertMare } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

it('lists a training of type Other under its custom name', async () => {
  const { services, database } = await createTestDevice();
  await insertMare(database);
  await launchApp(services);
  await openHorse('Bella', 'Training');

  await pressButton('Add training');
  await pressControl('radio', 'Other');
  await typeText('Name of the training', 'lunging + saddle');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^lunging \+ saddle/ })).toBeOnTheScreen();
});
