import { expect } from '@playwright/test';

import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('half-siblings by a typed name are linked, and the covering form shows their coefficient', async ({
  app,
  page,
}) => {
  await app.launchScenario('demo');
  await app.openHorse('Amálka');
  await app.chooseMenuItem('Plan a mating');
  await app.pressButton(matchPrefix('Maestro'));
  await expect(page.getByLabel('Inbreeding of the foal: Unknown')).toBeVisible();

  await app.pressButton('Make it one ancestor');
  await expect(page.getByText('Favory is on both sides')).toBeVisible();
  await app.pressButton('Record this covering');

  await expect(page.getByText('Inbreeding of the foal: At least 12.5%')).toBeVisible();
});

test('a carrier result entered on the profile warns in the planner', async ({ app, page }) => {
  await app.launchScenario('demo');
  await app.openHorse('Olympia');
  await app.pressButton('Enter results');
  await page.getByRole('radiogroup', { name: 'WFFS' }).getByRole('radio', { name: 'Carrier' }).click();
  await app.pressButton('Save');

  await app.chooseMenuItem('Plan a mating');

  await expect(page.getByRole('button', { name: matchPrefix('Comet') })).toContainText('Both carry WFFS');
});
