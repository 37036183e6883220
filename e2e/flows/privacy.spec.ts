import { expect } from '@playwright/test';

import { downloadExport, openBackupScreen, pickBackupContent } from '../support/backupActions';
import { test } from '../support/fixtures';

test('the app requests nothing but its own files', async ({ app, baseURL, context, page, t }) => {
  const previewHost = new URL(baseURL ?? '').host;
  const unexpectedRequests: string[] = [];
  function recordRequest(method: string, url: string) {
    const { host, protocol } = new URL(url);
    const isOwnFile = host === previewHost || protocol === 'blob:' || protocol === 'data:';
    if (!isOwnFile || method !== 'GET') unexpectedRequests.push(`${method} ${url}`);
  }
  context.on('request', (request) => recordRequest(request.method(), request.url()));
  page.on('websocket', (socket) => recordRequest('GET', socket.url()));

  await app.launchScenario('demo');
  await app.openHorse('Bella');
  for (const sectionTab of await page.getByRole('tab').all()) await sectionTab.click();
  await app.pressButton('Edit horse');
  await app.typeText('Name', 'Bella Rosa');
  await app.pressButton('Save horse');
  await expect(page.getByRole('heading', { name: 'Bella Rosa' })).toBeVisible();
  await app.goBack();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  for (const mainTab of await page.getByRole('tab').all()) await mainTab.click();
  await openBackupScreen(app, t);
  await pickBackupContent(app, 'Import a backup file', await downloadExport(app, t));
  await app.pressButton('Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();

  expect(unexpectedRequests).toEqual([]);
});
