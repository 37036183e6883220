import type { FakeExternalBackupStore } from '@dev/fakes/fakeExternalBackupStore';

import { type AppPage, matchPrefix } from '../support/AppPage';
import { downloadExport, openBackupScreen, pickBackupContent } from '../support/backupActions';
import { test } from '../support/fixtures';

async function configureExternalStore(
  { page }: AppPage,
  changes: Partial<Pick<FakeExternalBackupStore, 'locationName' | 'uploadProblem'>>,
) {
  await page.evaluate((values) => void Object.assign(externalBackupStore, values), changes);
}

// Without a readable database, the app starts in the language of the device.
test.use({ locale: ({ language }, provide) => provide(language === 'de' ? 'de-DE' : 'en-GB') });

test('backing up and restoring', async ({ app, page, t }) => {
  await app.launchScenario('demo');
  await openBackupScreen(app, t);
  await app.pressControl('radio', t('backup:automatic.off'));
  await page.getByText(t('backup:status.unprotectedTitle')).scrollIntoViewIfNeeded();
  await app.captureScreen('backup/empty');
  await app.pressButton(t('backup:actions.chooseDirectory'));
  await page.getByText(t('backup:status.protectedTitle')).waitFor();
  await app.pressControl('radio', t('backup:automatic.weekly'));

  const backup = await downloadExport(app, t);
  await pickBackupContent(app, t('backup:transfer.import'), backup.subarray(0, 5000));
  await page.getByRole('alertdialog').waitFor();
  await app.captureScreen('backup/refused', 1);
  await app.pressDialogButton(t('common:actions.ok'));

  await app.setDatabaseFault('stalledReads');
  await pickBackupContent(app, t('backup:transfer.import'), backup);
  await app.captureScreen('backup/progress');
  await app.setDatabaseFault(null);
  await page.getByText(t('backup:preview.checked')).waitFor();
  await app.captureScreen('backup/confirmation');
  await app.pressButton(t('backup:preview.confirm'));
  await page.getByText(t('backup:results.restored')).waitFor();
  await app.captureScreen('backup/filled');
  await app.pressButton(new RegExp(t('backup:list.kinds.safety')));
  await app.captureScreen('backup/menu', 1);
});

test('iCloud failures', async ({ app, page, t }) => {
  await app.launchScenario('demo');
  await configureExternalStore(app, { locationName: 'icloudSignedOut' });
  await openBackupScreen(app, t);
  await app.pressButton(t('backup:actions.saveToIcloud'));
  await app.pressDialogButton(t('common:actions.ok'));
  await app.captureScreen('backup/icloud-signed-out', 2);

  await configureExternalStore(app, { locationName: 'icloud', uploadProblem: 'failed' });
  await app.pressButton(t('backup:actions.backUpNow'));
  await page.getByText(t('backup:list.uploadFailed')).first().scrollIntoViewIfNeeded();
  await app.captureScreen('backup/icloud-upload-failed', 1);
});

test('restoring during onboarding', async ({ app, t }) => {
  await app.launchScenario('empty');
  await app.pressButton(t('backup:actions.restoreFromBackup'));
  await app.captureScreen('backup/chooser-empty');
});

test('restoring after a startup failure', async ({ app, page, t }) => {
  await app.launchScenario('demo');
  await openBackupScreen(app, t);
  await app.pressButton(t('backup:actions.backUpNow'));
  await page.getByText(t('backup:results.saved')).waitFor();

  await app.launchScenario('empty', { fault: 'failingReads' });
  await app.captureScreen('backup/startup-failed');
  await app.pressButton(t('backup:actions.restoreFromBackup'));
  await app.captureScreen('backup/chooser-filled');
  await app.setDatabaseFault(null);
  await app.pressButton(new RegExp(t('backup:list.kinds.manual')));
  await page.getByText(t('backup:preview.checked')).waitFor();
  await app.captureScreen('backup/confirmation-recovery');
  await app.pressButton(t('backup:preview.confirm'));
  await page.getByRole('tab', { name: matchPrefix(t('common:tabs.horses')) }).waitFor();
});
