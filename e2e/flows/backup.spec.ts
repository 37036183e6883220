import { expect } from '@playwright/test';

import { downloadExport, openBackupScreen, pickBackupContent } from '../support/backupActions';
import { test } from '../support/fixtures';

function parseContent(backup: Buffer) {
  const { tables, files } = JSON.parse(backup.toString());
  return { tables, files };
}

test('an exported backup restores the whole stable on a fresh install', async ({ app, t }) => {
  await app.launchScenario('demo');
  await openBackupScreen(app, t);
  const originalBackup = await downloadExport(app, t);

  await app.launchScenario('empty');
  await app.pressButton('Restore from a backup');
  await pickBackupContent(app, 'Choose a file', originalBackup);
  await app.pressButton('Restore');

  await openBackupScreen(app, t);
  expect(parseContent(await downloadExport(app, t))).toEqual(parseContent(originalBackup));
});
