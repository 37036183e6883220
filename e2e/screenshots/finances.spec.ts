import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('first transaction', async ({ app, t }) => {
  await app.launchScenario('empty');
  await app.pressButton(t('common:onboarding.start'));
  await app.pressControl('tab', t('common:tabs.finances'));
  await app.captureScreen('finances/empty');
  await app.pressButton(t('finances:list.add'));
  await app.typeText(t('finances:fields.amount'), '12,34,5');
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('finances/editor-invalid', 2);
  await app.typeText(t('finances:fields.amount'), '1 212 500,50');
  await app.pressButton(matchPrefix(`${t('finances:fields.currency')}:`));
  await app.captureScreen('finances/currency-picker', 1);
  await app.pressControl('radio', 'CZK');
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('finances/one-large-amount', 2);
});

test('year overview', async ({ app, t }) => {
  const year = new Date().getFullYear();
  await app.launchScenario('demo');
  await app.pressControl('tab', t('common:tabs.finances'));
  await app.captureScreen('finances/current-year', 2);
  await app.pressButton(String(year));
  await app.pressControl('radio', String(year - 1));
  await app.pressControl('checkbox', t('finances:totals.byCategory'));
  await app.captureScreen('finances/categories', 3);
  await app.pressButton(t('finances:list.filterByHorse'));
  await app.typeSearch('Cinnamon');
  await app.pressControl('radio', 'Cinnamon');
  await app.captureScreen('finances/horse-filter', 1);
  await app.pressButton('Cinnamon');
  await app.typeSearch('Nutmeg');
  await app.pressControl('radio', 'Nutmeg');
  await app.captureScreen('finances/no-results');
  await app.setDatabaseFault('failingReads');
  await app.pressButton(t('finances:list.allHorses'));
  await app.captureScreen('finances/failed');
});

test('horse balance', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Cinnamon', t('horses:sections.profile'));
  const depositRow = await app.findControl('button', matchPrefix(t('finances:categories.foalSale')));
  await depositRow.scrollIntoViewIfNeeded();
  await app.captureScreen('finances/horse-balance', 1);
  await depositRow.click();
  await app.captureScreen('finances/editor-deposit', 3);
});
