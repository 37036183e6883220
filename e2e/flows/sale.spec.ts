import { expect } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';

import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('a foal is sold to a person on the waiting list, and each payment is exported once', async ({ app, page }) => {
  await app.launchScenario('demo');

  await test.step('add the buyer to the waiting list', async () => {
    await app.pressControl('tab', 'Waiting list');
    await app.pressButton('Add person');
    await app.typeText('Name', 'Sample Buyer F');
    await app.typeText('Phone or email', 'buyer.f@example.com');
    await app.pressButton('Save');
  });

  await test.step('reserve a foal', async () => {
    await app.pressButton(matchPrefix('Sample Buyer F,'));
    await app.pressButton('Reserve a foal');
    await app.chooseOption('Horse', 'Poppy');
    await app.typeText('Price', '12,000');
    await app.typeText('Deposit', '2000');
    await app.pressButton('Save contract');
  });

  await test.step('record the deposit', async () => {
    await app.pressButton('Record deposit');
    await app.pressButton('Save');
    await expect(page.getByLabel('Balance to pay: €10,000.00')).toBeVisible();
  });

  await test.step('write the purchase contract', async () => {
    await app.pressButton('Write purchase contract');
    await expect(await app.findControl('textbox', 'Phone or email')).toHaveValue('buyer.f@example.com');
    await app.pressButton('Save contract');
  });

  await test.step('mark the foal as sold and record the balance', async () => {
    await app.pressButton('Mark as sold');
    await expect(await app.findControl('textbox', 'Amount')).toHaveValue('10000');
    await app.pressButton('Save');
    await expect(page.getByText('The sale is complete')).toBeVisible();
    await app.goBack();
    await expect(page.getByText('Sold: Poppy')).toBeVisible();
  });

  await test.step('export the year', async () => {
    await app.pressControl('tab', 'Finances');
    const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Export XLSX')]);
    const [headers = [], ...rows] = await readSheet(await download.path());
    const buyerRows = rows.filter((row) => row.includes('Sample Buyer F'));
    expect(buyerRows.map((row) => row[headers.indexOf('Income')])).toEqual([2000, 10_000]);
  });
});

test('dragging an entry by its handle reorders the waiting list', async ({ app, page }) => {
  await app.launchScenario('demo');
  await app.pressControl('tab', 'Waiting list');
  const handles = page.getByTestId('drag-handle');
  await handles.nth(2).waitFor();
  // The grid ignores a press until it has measured its cards.
  await page.waitForTimeout(1000);
  await handles.nth(2).hover();
  const { x = 0, y = 0 } = (await handles.first().boundingBox()) ?? {};

  await page.mouse.down();
  // The card must be lifted before the pointer moves.
  await page.waitForTimeout(500);
  await page.mouse.move(x, y, { steps: 30 });
  await page.waitForTimeout(500);
  await page.mouse.up();

  await expect(await app.findControl('button', matchPrefix('Sample Buyer C, 1,'))).toBeVisible();
});
