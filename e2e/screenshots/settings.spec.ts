import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('settings', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.pressControl('tab', t('common:tabs.settings'));
  await app.captureScreen('settings/settings');
  await app.pressButton(matchPrefix(t('settings:report.title')));
  await app.captureScreen('settings/report-without-mail', 1);
  await app.pressDialogButton(t('common:actions.cancel'));
  await app.pressButton(matchPrefix(t('settings:profile.title')));
  await app.captureScreen('settings/stable-profile');
});
