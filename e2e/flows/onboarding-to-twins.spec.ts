import { expect } from '@playwright/test';

import { addCalendarDays, getLocalDate } from '@/models/dates';

import { test } from '../support/fixtures';

test('a new user goes from onboarding to twins', async ({ app, page }) => {
  await app.launchScenario('empty');
  await app.pressButton('Get started');

  await app.pressButton('Add horse');
  await app.typeText('Name', 'Bella');
  await app.pressControl('radio', 'Mare');
  await app.pressButton('Save horse');

  await app.pressControl('tab', 'Breeding');
  await app.pressButton('Add covering');
  await app.pressButton('Stallion: Choose');
  await app.typeSearch('Comet');
  await app.pressButton('Add “Comet” as an external stallion');
  await app.pickDate('Date', addCalendarDays(getLocalDate(new Date()), -335));
  await app.pressButton('Save');

  await app.pressButton('Open pregnancy');
  await app.pressButton('Confirm pregnancy');
  await app.pressButton('Save');

  await app.pressButton('Record foaling');
  await app.pressButton('The foal is born');
  await app.pressControl('radio', 'Filly');
  await app.pressControl('radio', 'Twins');
  await app.pressControl('radio', 'Foal 2');
  await app.pressButton('The foal is born');
  await app.pressControl('radio', 'Colt');
  await expect(page.getByRole('radio', { name: 'Colt' })).toBeChecked();
  await app.pressButton('Finish foaling');
  await expect(page.getByRole('button', { name: /Sire.*Comet/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Dam.*Bella/ })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: /^Bella’s foal \d{4} \(\d\), (Filly|Colt)/ })).toHaveCount(2);
});
