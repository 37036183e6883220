import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a vet round confirms a pregnancy, moves on to the next mare and schedules her check', async ({ app, page }) => {
  await app.launchScenario('demo');
  await app.chooseMenuItem('Season board');
  await expect(page.getByRole('checkbox', { name: 'In foal: 3' })).toBeVisible();

  await app.pressControl('checkbox', 'Covered: 1');
  await app.pressButton('Add exam: Fleur');
  await expect(page.getByText(/^Last exam/)).toBeVisible();
  await app.pressControl('radio', 'Embryos: 1');
  await app.pressButton('Save and next mare');

  await expect(page.getByRole('button', { name: 'Mare: Juniper' })).toBeVisible();
  await app.typeText('Largest follicle, right', '38');
  await app.pressControl('radio', '+1 day');
  await app.pressButton('Save');

  await expect(page.getByRole('checkbox', { name: 'In foal: 4' })).toBeVisible();
  await app.goBack();
  await app.openHorse('Juniper', 'Breeding');
  await expect(page.getByText(/Right 38\smm/)).toBeVisible();
  await app.pressControl('tab', 'Health');
  await expect(page.getByRole('button', { name: 'Done: Mare check' })).toHaveCount(1);
});
