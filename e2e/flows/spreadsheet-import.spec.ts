import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { chooseFile, createGermanWorkbook, openImportFromEmptyStable, STUD_LIST_PATH } from '../support/importer';

test('an untidy CSV file becomes a stable with linked parents', async ({ app, page, t }) => {
  await openImportFromEmptyStable(app, t);
  await chooseFile(app, 'Choose a file', STUD_LIST_PATH);

  await app.pressControl('radio', /^Day first/);
  await app.pressControl('radio', 'Gelding');
  await app.pressButton('Import 5 horses');
  await app.pressButton('Show my horses');

  await app.openHorse('Amber');
  await expect(page.getByText('040098100234567')).toBeVisible();
  await app.pressButton(/^Sire.*Falcon/);
  await expect(page.getByRole('heading', { name: 'Falcon' })).toBeVisible();
});

test('a sheet of an XLSX file is imported and undone', async ({ app, page, t }) => {
  await openImportFromEmptyStable(app, t);
  await chooseFile(app, 'Choose a file', createGermanWorkbook());

  await app.chooseOption('Sheet', 'Hengste');
  await app.pressButton('Import 2 horses');
  await app.pressButton('Undo import');
  await app.pressDialogButton('Undo import');

  await expect(page.getByText('2 horses removed')).toBeVisible();
  await app.goBack();
  await expect(page.getByText('Start with your first horse')).toBeVisible();
});

test('an import from Settings can be undone after a relaunch', async ({ app, page }) => {
  await app.launchScenario('demo');
  await app.pressControl('tab', 'Settings');
  await app.pressButton(/^Import from a spreadsheet/);
  await chooseFile(app, 'Choose a file', createGermanWorkbook());
  await app.pressButton('Import 1 horse');
  await app.pressButton('Show my horses');
  await page.reload();

  await app.chooseMenuItem('Import from a spreadsheet');
  await app.pressButton('Undo import');
  await app.pressDialogButton('Undo import');

  await expect(page.getByText('1 horse removed')).toBeVisible();
});
