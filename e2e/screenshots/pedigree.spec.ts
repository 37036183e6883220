import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('a planned mating', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Bella');
  await app.chooseMenuItem(t('pedigree:planner.title'));
  await app.captureScreen('pedigree/ranking', 2);
  await app.pressButton(matchPrefix('Comet'));
  await app.captureScreen('pedigree/planner');
  await app.pressButton(t('pedigree:planner.recordCovering'));
  await app.captureScreen('pedigree/covering-editor', 2);
});

test('half-siblings by a typed name', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Maestro');
  await app.chooseMenuItem(t('pedigree:planner.title'));
  await app.captureScreen('pedigree/planner-empty', 1);
  await app.pressButton(t('pedigree:planner.choose.mare'));
  await app.pressControl('radio', 'Amálka');
  await app.captureScreen('pedigree/planner-names', 2);
  await app.pressButton(t('pedigree:links.merge'));
  await app.captureScreen('pedigree/planner-linked', 2);
});

test('a filled pedigree and test results', async ({ app, page, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Bella', t('horses:sections.profile'));
  await page.getByText(t('pedigree:tests.untested')).scrollIntoViewIfNeeded();
  await app.captureScreen('pedigree/tests', 1);
  await app.pressButton(t('pedigree:tests.edit'));
  await app.captureScreen('pedigree/tests-editor', 2);
  await app.pressButton(t('common:actions.close'));
  await app.pressButton(t('pedigree:chart.open'));
  await app.captureScreen('pedigree/pedigree', 2);
  await app.pressButton(t('pedigree:chart.generations', { count: 3 }));
  await app.pressControl('radio', t('pedigree:chart.generations', { count: 5 }));
  await app.captureScreen('pedigree/pedigree-five-generations', 2);
});

test('an empty and a failing pedigree', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Olympia');
  await app.pressButton(t('pedigree:chart.open'));
  await app.captureScreen('pedigree/pedigree-empty', 2);
  await app.pressButton(matchPrefix(t('pedigree:chart.parentOf.sire', { name: 'Olympia' })));
  await app.typeSearch('Or');
  await app.captureScreen('pedigree/ancestor-picker', 1);
  await app.pressButton(t('common:actions.cancel'));
  await app.goBack();
  await app.setDatabaseFault('failingReads');
  await app.pressButton(t('pedigree:chart.open'));
  await app.captureScreen('pedigree/pedigree-error', 1);
  await app.goBack();
  await app.chooseMenuItem(t('pedigree:planner.title'));
  await app.captureScreen('pedigree/planner-error', 1);
});

test('a stable without stallions', async ({ app, t }) => {
  await app.launchScenario('empty');
  await app.pressButton(t('common:onboarding.start'));
  await app.pressButton(t('horses:list.add'));
  await app.typeText(t('horses:fields.name'), 'Bella');
  await app.pressControl('radio', t('horses:sex.mare'));
  await app.pressButton(t('horses:editor.save'));
  await app.chooseMenuItem(t('pedigree:planner.title'));
  await app.captureScreen('pedigree/ranking-empty', 1);
});
