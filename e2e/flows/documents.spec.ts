import { readFile } from 'node:fs/promises';

import { createSamplePdf } from '@dev/demo/samplePdf';
import { expect, type Page } from '@playwright/test';

import { matchPrefix } from '../support/AppPage';
import { attachFile } from '../support/attachments';
import { test } from '../support/fixtures';

/** Prints the previewed document with Chromium, which is also the engine that prints on Android. */
async function countPrintedPages(page: Page) {
  const html = await page.locator('iframe').getAttribute('srcdoc');
  const printPage = await page.context().newPage();
  await printPage.setContent(html ?? '');
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('a pedigree prints on one page', async ({ app, page }) => {
  await app.launchScenario('demo');
  await app.openHorse('Bella');

  await app.chooseMenuItem('Export pedigree PDF');

  expect(await countPrintedPages(page)).toBe(1);
});

test('a contract downloads as a Word file', async ({ app, page }) => {
  await app.launchScenario('demo');
  await app.openHorse('Cinnamon', 'Documents');
  await app.pressButton(matchPrefix('Reservation contract'));

  const download = page.waitForEvent('download');
  await app.pressButton('Export Word');

  expect((await download).suggestedFilename()).toBe('Reservation-contract-Cinnamon-Sample-Buyer-A.docx');
});

test('an attached PDF is unchanged after a reload', async ({ app, page, t }) => {
  const pdf = Buffer.from(createSamplePdf('Passport'));
  await app.launchScenario('demo');
  await app.openHorse('Quartz', 'Documents');
  await attachFile(app, t, 'Passport.pdf', pdf);
  await expect(page.getByRole('button', { name: matchPrefix('Passport') })).toBeVisible();
  await page.reload();
  await app.openHorse('Quartz', 'Documents');

  const download = page.waitForEvent('download');
  await app.pressButton(matchPrefix('Passport'));

  expect(await readFile(await (await download).path())).toEqual(pdf);
});
