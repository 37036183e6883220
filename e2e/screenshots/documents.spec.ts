import { matchPrefix } from '../support/AppPage';
import { attachFile } from '../support/attachments';
import { test } from '../support/fixtures';

test('documents of a foal', async ({ app, page, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Cinnamon', t('horses:sections.documents'));
  await app.captureScreen('documents/section');
  await app.pressButton(t('common:actions.more'));
  await app.captureScreen('documents/horse-menu', 1);
  await app.pressButton(t('documents:export.actions.foalRecord'));
  await page.locator('iframe').waitFor();
  await app.captureScreen('documents/foal-record-preview', 1);
  await page.keyboard.press('Escape');
  await page.locator('iframe').waitFor({ state: 'detached' });
  await app.pressButton(matchPrefix(t('sales:titles.reservation')));
  await app.captureScreen('documents/contract', 1);
});

test('attachments', async ({ app, page, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Quartz', t('horses:sections.documents'));
  await app.captureScreen('documents/section-empty', 2);
  await attachFile(app, t, 'Notes.pdf', Buffer.from('Plain text'));
  await app.captureScreen('documents/file-refused', 1);
  await app.pressDialogButton(t('common:actions.ok'));
  await attachFile(app, t, 'Scan.png', await page.screenshot());
  await app.pressButton(t('documents:attachments.edit', { title: 'Scan' }));
  await app.captureScreen('documents/attachment-editor', 1);
});

test('documents that fail to load', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Bella', t('horses:sections.profile'));
  await app.setDatabaseFault('failingReads');
  await app.pressControl('tab', t('horses:sections.documents'));
  await app.captureScreen('documents/section-failed', 1);
});
