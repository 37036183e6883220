import { launchApp, openHorse, pickDate, pressButton, typeText } from '@test/appDriver';
import { insertFoal } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

it('plots the weights 50 kg and 80 kg on the chart of a foal', async () => {
  const { services, database } = await createTestDevice();
  await insertFoal(database, { birthDate: '2026-01-01' });
  await launchApp(services);
  await openHorse('Cinnamon', 'Foal');

  for (const [date, weight] of [
    ['2026-01-01', '50'],
    ['2026-01-21', '80'],
  ] as const) {
    await pressButton('Add weight');
    await pickDate(services, /^Date:/, date);
    await typeText('Weight', weight);
    await pressButton('Save');
  }

  expect(
    screen.getByRole('img', { name: 'Chart of 2 measurements, from 50 kg on 1 Jan 2026 to 80 kg on 21 Jan 2026.' }),
  ).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(LineChart).props.data).toHaveLength(2);
});
