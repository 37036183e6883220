import { launchApp, openHorse, pressButton, pressControl, typeText } from '@test/appDriver';
import { insertMare } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

it.each([
  ['Champion', 1],
  ['Placed', 0],
])('a show result of type %s has %i gold badges', async (placingType, expectedCount) => {
  const { services, database } = await createTestDevice();
  await insertMare(database);
  await launchApp(services);
  await openHorse('Bella', 'Shows');

  await pressButton('Add show result');
  await typeText('Show', 'Autumn Cup');
  await pressControl('radio', placingType);
  await pressButton('Save');

  expect(screen.getByText('Autumn Cup')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^Gold rosette/)).toHaveLength(expectedCount);
});
