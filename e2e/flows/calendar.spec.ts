import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a swipe shows the next month, and Today returns', async ({ app, page }) => {
  const now = new Date();
  const monthFormat = new Intl.DateTimeFormat('en-GB', { month: 'long', year: 'numeric' });
  await app.launchScenario('empty');
  await app.pressButton('Get started');
  await app.pressControl('tab', 'Calendar');
  await page.getByRole('button', { name: 'Next month' }).waitFor();

  await page.mouse.move(320, 280);
  await page.mouse.down();
  await page.mouse.move(80, 280, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText(monthFormat.format(new Date(now.getFullYear(), now.getMonth() + 1)))).toBeVisible();
  await app.pressButton('Today');
  await expect(page.getByText(monthFormat.format(now))).toBeVisible();
});

test('a new event gets a reminder that opens it', async ({ app, page }) => {
  await app.launchScenario('empty');
  await app.pressButton('Get started');
  await app.pressControl('tab', 'Calendar');
  await app.pressButton('Next month');
  await app.pressButton('Add event');
  await app.typeText('Title', 'Hay delivery');
  await app.pressButton('Save');
  await expect(page.getByRole('button', { name: 'Hay delivery' })).toBeVisible();
  await page.waitForFunction(() => reminderScheduler.pendingReminders.length === 1);

  await page.evaluate(() => reminderScheduler.tapReminder(0));

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Hay delivery');
});
