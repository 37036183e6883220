import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('first launch', async ({ app, t }) => {
  await app.launchScenario('empty');
  await app.captureScreen('horses/onboarding');
  await app.pressButton(t('common:onboarding.start'));
  await app.captureScreen('horses/list-empty');
  await app.pressButton(t('horses:list.add'));
  await app.typeText(t('horses:fields.microchip'), '276 0981 0234 567');
  await app.pressButton(t('horses:editor.save'));
  await app.captureScreen('horses/editor-invalid');
  await app.pressButton(matchPrefix(`${t('horses:fields.breed')}:`));
  await app.captureScreen('horses/breed-picker', 1);
  await app.typeSearch('(zzz');
  await app.captureScreen('horses/breed-picker-no-results');
  await app.pressButton(t('breeds:other'));
  await app.pressButton(matchPrefix(`${t('horses:fields.colour')}:`));
  await app.captureScreen('horses/colour-picker', 1);
  await app.pressControl('radio', t('horses:colour.bay'));
  await app.typeText(t('horses:fields.name'), 'Bella');
  await app.pressControl('radio', t('horses:sex.mare'));
  await app.setDatabaseFault('diskFull');
  await app.pressButton(t('horses:editor.save'));
  await app.captureScreen('horses/editor-save-failed', 1);
});

test('startup failure', async ({ app }) => {
  await app.launchScenario('empty', { fault: 'failingReads' });
  await app.captureScreen('horses/startup-failed');
});

test('list and detail', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.captureScreen('horses/list', 2);
  await app.typeSearch('zzz');
  await app.captureScreen('horses/list-no-results');
  await app.openHorse('Bella');
  await app.captureScreen('horses/profile');
  await app.pressControl('tab', t('horses:sections.offspring'));
  await app.captureScreen('horses/offspring');
  await app.chooseMenuItem(t('common:actions.delete'));
  await app.captureScreen('horses/delete');
  await app.pressButton(t('horses:deletion.archiveInstead'));
  await app.captureScreen('horses/archive');
});

test('loading and failing', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.typeSearch('Olympia');
  await app.setDatabaseFault('stalledReads');
  await app.openHorse('Olympia');
  await app.captureScreen('horses/detail-loading');
  await app.setDatabaseFault('failingReads');
  await app.captureScreen('horses/detail-failed');
  await app.setDatabaseFault(null);
  await app.pressButton(t('common:actions.retry'));
  await app.captureScreen('horses/profile-sparse', 2);
  await app.pressControl('tab', t('horses:sections.offspring'));
  await app.captureScreen('horses/offspring-empty');
});
