import { launchApp, pressButton, pressControl, relaunchApp, typeText } from '@test/appDriver';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/storage/repositories/settings/settings';

async function addBella() {
  await pressButton('Add horse');
  await typeText('Name', 'Bella');
  await pressControl('radio', 'Mare');
  await pressButton('Breed: Choose');
  await typeText('Search', 'hanov');
  await pressButton('Hanoverian');
  await pressButton('Save horse');
  await pressButton('Back');
}

describe('adding the mare Bella', () => {
  it('lists her with her breed', async () => {
    const { services } = await createTestDevice();
    await launchApp(services);

    await addBella();

    expect(screen.getByRole('button', { name: 'Bella, Mare, Hanoverian' })).toBeOnTheScreen();
  });

  it('names her breed in the chosen language', async () => {
    const { services, database } = await createTestDevice();
    await launchApp(services);
    await addBella();

    await updateSettings(database, { language: 'de' });
    await relaunchApp(services);

    expect(screen.getByText('Hannoveraner')).toBeOnTheScreen();
  });
});
