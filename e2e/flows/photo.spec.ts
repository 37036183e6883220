import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a large photo is stored with a long edge of 1600 pixels and survives a reload', async ({ app, page }) => {
  await app.launchScenario('demo');
  const base64 = await page.evaluate(
    () =>
      Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL().split(',')[1] ?? '',
  );
  await app.openHorse('Bella');
  await app.pressButton('Edit horse');
  await app.pressButton('Add photo');

  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Choose from library');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await app.pressButton('Save horse');
  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();
  await page.reload();

  await app.openHorse('Bella');
  await app.pressButton('View photo');
  await expect(page.locator('img').last()).toHaveJSProperty('naturalWidth', 1600);
});
