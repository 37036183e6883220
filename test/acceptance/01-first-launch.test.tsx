import { createFakeServices } from '@dev/fakes/createFakeServices';
import { launchApp, pressButton } from '@test/appDriver';
import { screen } from '@testing-library/react-native';

describe('a fresh install', () => {
  it('opens on onboarding, with no sign-in', async () => {
    await launchApp(createFakeServices());

    expect(screen.getByRole('button', { name: 'Language: English' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Normal', checked: true })).toBeOnTheScreen();
    expect(screen.queryByText(/sign in|log in|password/i)).toBeNull();
  });

  it('continues to an empty Horses list', async () => {
    await launchApp(createFakeServices());

    await pressButton('Get started');

    expect(screen.getByRole('heading', { name: 'Start with your first horse' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add horse' })).toBeOnTheScreen();
  });
});
