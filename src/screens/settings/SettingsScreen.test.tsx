import { launchApp, pressButton, pressControl, pressDialogButton, typeText } from '@test/appDriver';
import { createTestDevice } from '@test/testDevice';

import { getSettings } from '@/storage/repositories/settings/settings';

async function openSettings() {
  const device = await createTestDevice();
  await launchApp(device.services);
  await pressControl('tab', 'Settings');
  return device;
}

it.each([
  [/^Remind me/, '14 days before', { leadDays: 14 }],
  [/^Remind me/, 'On the day', { leadDays: 0 }],
  [/^Default currency/, 'CZK', { defaultCurrency: 'CZK' }],
  [/^Language/, 'Polski', { language: 'pl' }],
])('stores %s as "%s"', async (field, option, expectedSettings) => {
  const { database } = await openSettings();

  await pressButton(field);
  await pressControl('radio', option);

  expect(await getSettings(database)).toMatchObject(expectedSettings);
});

it('stores the stable profile', async () => {
  const { database } = await openSettings();

  await pressButton('Stable profile');
  await typeText('Stable name', ' Sample Stud ');
  await pressButton('Save');

  expect(await getSettings(database)).toMatchObject({ stableName: 'Sample Stud', ownerName: null });
});

describe('Report a problem', () => {
  it('opens a draft with the version and no records', async () => {
    const { services } = await openSettings();

    await pressButton('Report a problem');

    expect(services.mailComposer.drafts).toEqual([
      {
        recipient: 'support@example.com',
        subject: 'Problem in Foalio 1.2.3',
        body: expect.stringMatching(/^What happened.*\n+Foalio 1\.2\.3, ios \S+, en-GB$/),
      },
    ]);
  });

  it('offers the address to copy when there is no mail account', async () => {
    const { services } = await openSettings();
    services.mailComposer.hasAccount = false;

    await pressButton('Report a problem');
    await pressDialogButton(services, 'Copy address');

    expect(services.clipboard.copiedTexts).toEqual(['support@example.com']);
  });
});
