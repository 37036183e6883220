import { createFakeServices } from '@dev/fakes/createFakeServices';
import { launchApp, pressButton, pressControl, relaunchApp } from '@test/appDriver';
import { insertMare } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { updateHorseColumns } from '@/storage/repositories/horses/horses';

describe('onboarding', () => {
  it('starts in the device language', async () => {
    const services = createFakeServices();
    services.appInfo.deviceLocale.languageTags = ['sv-SE'];

    await launchApp(services);

    expect(screen.getByText('Svenska')).toBeOnTheScreen();
  });

  it('previews the chosen text size', async () => {
    await launchApp(createFakeServices());

    await pressControl('radio', 'Huge');

    expect(screen.getByText('Bella')).toHaveStyle({ fontSize: 30 });
  });

  it('previews the chosen language', async () => {
    await launchApp(createFakeServices());

    await pressButton('Language: English');
    await pressControl('radio', 'Deutsch');

    expect(screen.getByText(/^Hannoveraner/)).toBeOnTheScreen();
  });

  it('is not shown again', async () => {
    const services = createFakeServices();
    await launchApp(services);
    await pressButton('Get started');

    await relaunchApp(services);

    expect(screen.getByRole('heading', { name: 'Horses' })).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('starts after a retry when the database could not be opened', async () => {
    const { services } = await createTestDevice();
    services.faults.failWhen((operation) => operation === 'openConnection');
    await launchApp(services);
    services.faults.clearFaults();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Horses' })).toBeOnTheScreen();
  });

  it('explains a database from a newer release', async () => {
    const { services, database } = await createTestDevice();
    await database.write(({ connection }) => connection.executeScript('PRAGMA user_version = 99'));

    await launchApp(services);

    expect(screen.getByText(/saved by a newer version of Foalio/)).toBeOnTheScreen();
  });

  it('loads a list after a retry', async () => {
    const { services, database } = await createTestDevice();
    await insertMare(database);
    services.faults.failWhen((operation) => operation.includes('FROM horses'));
    await launchApp(services);
    await screen.findByText('Could not load this');
    services.faults.clearFaults();

    await pressButton('Try again');

    expect(screen.getByText('Bella')).toBeOnTheScreen();
  });

  it('renders again after a retry when a component threw', async () => {
    const { services, database } = await createTestDevice();
    await updateHorseColumns(database, (await insertMare(database)).id, {
      photoPath: 'photos/1.jpg',
      thumbnailPath: 'photos/1-thumbnail.jpg',
    });
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const getUri = jest.spyOn(services.fileStore, 'getUri').mockImplementation(() => {
      throw new Error('Render failure');
    });
    await launchApp(services);
    await screen.findByText('Something went wrong');
    getUri.mockRestore();
    consoleError.mockRestore();

    await pressButton('Try again');

    expect(screen.getByText('Bella')).toBeOnTheScreen();
  });
});
