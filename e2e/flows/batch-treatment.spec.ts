import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('deworming all 21 horses, with product and next due date, takes at most 8 taps from launch', async ({
  app,
  page,
}) => {
  await app.launchScenario('demo');

  await app.chooseMenuItem('Treat several horses');
  await app.pressControl('checkbox', 'Select all');
  await app.pressButton('Continue with 21 horses');
  await app.pressControl('radio', 'Deworming');
  await app.pressButton('Worming paste');
  await app.pressControl('radio', '3 months');
  await app.pressButton('Save for 21 horses');

  await expect(page.getByText('Saved for 21 horses')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(8);
  await app.openHorse('Maestro', 'Health');
  await expect(page.getByRole('button', { name: /^Worming paste/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Done: Deworming' })).toBeVisible();
});
