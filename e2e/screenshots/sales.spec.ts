import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('empty waiting list and contracts', async ({ app, t }) => {
  await app.launchScenario('empty');
  await app.pressButton(t('common:onboarding.start'));
  await app.pressControl('tab', t('common:tabs.waitingList'));
  await app.captureScreen('sales/waiting-list-empty');
  await app.pressButton(t('sales:waitingList.add'));
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('sales/entry-editor-invalid');
  await app.pressButton(t('common:actions.close'));
  await app.pressButton(t('sales:list.title'));
  await app.captureScreen('sales/contracts-empty');
  await app.pressButton(t('sales:list.add'));
  await app.pressButton(t('sales:editor.save'));
  await app.captureScreen('sales/contract-editor-invalid');
});

test('waiting list', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.pressControl('tab', t('common:tabs.waitingList'));
  await app.captureScreen('sales/waiting-list', 2);
  await app.pressButton(matchPrefix('Sample Buyer A,'));
  await app.pressButton(t('sales:entry.editTitle'));
  await app.captureScreen('sales/entry-editor', 2);
  await app.pressButton(t('common:actions.close'));
  await app.pressButton(matchPrefix('Sample Buyer B,'));
  await app.captureScreen('sales/entry-menu', 1);
  await app.pressButton(t('sales:waitingList.reserve'));
  await app.chooseOption(t('finances:fields.horse'), 'Cinnamon');
  await app.typeText(t('sales:fields.price'), '12500');
  await app.pressButton(t('sales:editor.save'));
  await app.captureScreen('sales/already-reserved', 1);
  await app.pressDialogButton(t('sales:conflict.replace'));
  await app.goBack();
  await app.pressButton(t('sales:list.title'));
  await app.captureScreen('sales/contracts', 2);
  await app.pressButton(/Sample Buyer A/);
  await app.captureScreen('sales/contract-cancelled', 1);
});

test('waiting list that fails to load', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.setDatabaseFault('failingReads');
  await app.pressControl('tab', t('common:tabs.waitingList'));
  await app.captureScreen('sales/waiting-list-failed');
});

test('contracts', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.pressControl('tab', t('common:tabs.waitingList'));
  await app.pressButton(t('sales:list.title'));
  await app.pressButton(matchPrefix('Cinnamon'));
  await app.captureScreen('sales/reservation');
  await app.pressButton(t('sales:steps.writePurchase'));
  await app.captureScreen('sales/purchase-editor', 2);
  await app.pressButton(t('common:actions.close'));
  await app.goBack();
  await app.pressButton(matchPrefix('Ember'));
  await app.captureScreen('sales/purchase-paid', 1);
  await app.goBack();
  await app.typeSearch('zzz');
  await app.captureScreen('sales/contracts-no-results');
  await app.goBack();
  await app.setDatabaseFault('failingReads');
  await app.pressButton(t('sales:list.title'));
  await app.captureScreen('sales/contracts-failed');
});

test('foal status', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Cinnamon', t('horses:sections.foal'));
  await app.captureScreen('sales/foal-reserved', 1);
  await app.pressControl('radio', t('sales:foalStatus.sold'));
  await app.captureScreen('sales/suggested-income', 1);
  await app.pressButton(t('common:actions.close'));
  await app.captureScreen('sales/foal-sold', 1);
});
