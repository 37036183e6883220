import { launchApp, pressButton } from '@test/appDriver';
import { createDeviceWithMare } from '@test/factories/backup';
import { screen } from '@testing-library/react-native';

import { TabScreen } from '@/components/layout/Screen';

import { BackupReminderNotice } from './BackupReminderNotice';

function MockTabNavigator() {
  return (
    <TabScreen title="Host">
      <BackupReminderNotice />
    </TabScreen>
  );
}

jest.mock('@/navigation/TabNavigator', () => ({ TabNavigator: MockTabNavigator }));

async function launchAt(localTime: string) {
  const { services } = await createDeviceWithMare();
  services.clock.setNow(localTime);
  await launchApp(services);
}

it('shows nothing during the first 30 days', async () => {
  await launchAt('2026-02-01T10:00');

  expect(screen.queryByText('Your records need a safe copy')).toBeNull();
});

it('leads to the backup screen and disappears once a copy exists', async () => {
  await launchAt('2026-03-01T10:00');

  await pressButton(/Your records need a safe copy/);
  await pressButton('Choose a folder');
  await pressButton('Back');

  expect(screen.queryByText('Your records need a safe copy')).toBeNull();
});
