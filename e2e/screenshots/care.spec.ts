import { format, subMonths } from 'date-fns';

import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('empty sections and their editors', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Maestro', t('horses:sections.health'));
  await app.captureScreen('care/health-empty', 1);
  await app.pressButton(t('care:health.add'));
  await app.typeText(t('care:health.withdrawal'), '1000');
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('care/health-editor-invalid', 1);
  await app.typeText(t('care:health.withdrawal'), '14');
  await app.setDatabaseFault('diskFull');
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('care/health-editor-failed', 1);
  await app.pressDialogButton(t('common:actions.ok'));
  await app.setDatabaseFault(null);
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('care/health-nothing-due', 1);
  await app.pressButton(t('care:fields.type'));
  await app.pressControl('radio', t('care:kinds.farrier'));
  await app.captureScreen('care/health-no-results', 1);
  for (const section of ['measurements', 'training', 'shows'] as const) {
    await app.pressControl('tab', t(`horses:sections.${section}`));
    await app.captureScreen(`care/${section}-empty`, 1);
  }
  await app.pressButton(t('care:shows.add'));
  await app.typeText(t('care:shows.placing'), '1');
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('care/shows-editor-invalid', 2);
});

test('the records of a mare', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Bella', t('horses:sections.health'));
  await app.captureScreen('care/health', 2);
  await app.pressButton(matchPrefix(t('care:kinds.farrier')));
  await app.captureScreen('care/health-due-menu', 1);
  await app.pressButton(t('care:due.skip'));
  await app.pressButton(t('common:actions.undo'));
  await app.pressButton(t('care:due.complete', { title: t('care:kinds.farrier') }));
  await app.captureScreen('care/health-editor-prefilled', 2);
  await app.pressButton(t('common:actions.close'));
  await app.pressControl('tab', t('horses:sections.shows'));
  await app.captureScreen('care/shows', 2);
  await app.pressControl('tab', t('horses:sections.measurements'));
  await app.captureScreen('care/measurements', 2);
  await app.pressButton(t('care:measurements.add'));
  await app.typeText(t('care:measurements.metrics.weightKg'), '67');
  await app.typeText(t('care:measurements.metrics.heightCm'), '1680');
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('care/measurements-editor-invalid', 1);
});

test('training', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Donner', t('horses:sections.training'));
  await app.captureScreen('care/training', 2);
  await app.pressButton(t('care:training.add'));
  await app.pressControl('radio', t('care:training.types.other'));
  await app.captureScreen('care/training-editor', 2);
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('care/training-saved', 1);
  await app.setDatabaseFault('stalledReads');
  await app.pressControl('tab', t('horses:sections.shows'));
  await app.captureScreen('care/section-loading', 1);
  await app.setDatabaseFault('failingReads');
  await app.captureScreen('care/section-failed', 1);
});

test('a foal born in the stable', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Cinnamon', t('horses:sections.foal'));
  await app.captureScreen('foal/section');
  await app.pressControl('checkbox', t('care:plan.templates.foalVaccination2'));
  await app.captureScreen('foal/uncheck-dialog', 1);
  await app.pressDialogButton(t('common:actions.cancel'));
  await app.pressButton(t('care:handling.add'));
  await app.typeText(t('care:handling.text'), 'Stood for the farrier.');
  await app.captureScreen('foal/handling-editor', 1);
  await app.pressButton(t('common:actions.save'));
  await app.page.getByRole('button', { name: 'Stood for the farrier.' }).scrollIntoViewIfNeeded();
  await app.captureScreen('foal/handling-notes', 2);
  await app.pressButton(t('care:plan.add'));
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('foal/plan-editor-invalid', 2);
});

test('a foal added by hand', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.pressButton(t('horses:list.add'));
  await app.typeText(t('horses:fields.name'), 'Clover');
  await app.pressControl('radio', t('horses:sex.mare'));
  await app.pressControl('switch', t('horses:fields.isFoal'));
  await app.pressButton(t('horses:editor.save'));
  await app.page.getByRole('tablist').waitFor();
  await app.pressControl('tab', t('horses:sections.foal'));
  await app.captureScreen('foal/section-empty', 2);
  await app.pressButton(t('care:plan.addBirthDate'));
  await app.pickDate(t('horses:fields.birthDate'), format(subMonths(new Date(), 3), 'yyyy-MM-dd'));
  await app.pressButton(t('horses:editor.save'));
  await app.pressButton(t('care:plan.start'));
  await app.captureScreen('foal/plan-started-late', 2);
});

test('the pregnancy plan', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Fleur', t('horses:sections.breeding'));
  await app.pressButton(t('breeding:pregnancy.open'));
  await app.captureScreen('plans/pregnancy-unconfirmed', 2);
  await app.pressControl('checkbox', t('care:plan.templates.scanDay14'));
  await app.captureScreen('plans/pregnancy-scan-result', 1);
  await app.pressButton(t('care:due.scanResults.confirmed'));
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('plans/pregnancy-confirmed', 2);
});

test('the editors of a stored record and a default plan item', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Fleur', t('horses:sections.health'));
  await app.pressButton(`${t('care:plan.templates.scanDay14')} ${t('care:due.tomorrow')}`);
  await app.pressButton(t('care:due.open.planItem'));
  await app.captureScreen('plans/default-item-editor', 1);
  await app.pressButton(t('common:actions.close'));
  await app.pressButton(matchPrefix('Worming paste'));
  await app.captureScreen('batch/stored-record', 3);
});

test('batch treatment', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.chooseMenuItem(t('care:batch.title'));
  await app.typeSearch('xyz');
  await app.captureScreen('batch/no-results', 1);
  await app.typeSearch('');
  await app.pressControl('checkbox', t('care:batch.selectAll'));
  await app.pressControl('checkbox', 'Bella');
  await app.captureScreen('batch/selection', 1);
  await app.pressButton(t('care:batch.continue', { count: 20 }));
  await app.pressControl('radio', t('care:health.intervals.months', { count: 3 }));
  await app.captureScreen('batch/editor', 2);
  await app.pressButton(t('care:batch.save', { count: 20 }));
  await app.captureScreen('batch/saved', 1);
});

test('batch treatment in an empty stable', async ({ app, t }) => {
  await app.launchScenario('empty');
  await app.pressButton(t('common:onboarding.start'));
  await app.chooseMenuItem(t('care:batch.title'));
  await app.captureScreen('batch/empty', 1);
});
