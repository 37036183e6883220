import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

const CURRENT_YEAR = new Date().getFullYear();

test('the season board and its results', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.chooseMenuItem(t('season:board.title'));
  await app.captureScreen('season/board');
  await app.pressControl('checkbox', matchPrefix(t('season:groups.inFoal')));
  await app.captureScreen('season/board-filtered', 2);
  await app.pressButton(String(CURRENT_YEAR));
  await app.captureScreen('season/year-picker', 1);
  await app.pressControl('radio', String(CURRENT_YEAR - 1));
  await app.captureScreen('season/board-past', 2);
  await app.pressButton(matchPrefix(t('season:statistics.title', { year: CURRENT_YEAR - 1 })));
  await app.captureScreen('season/statistics', 2);
  await app.pressButton(/^Comet/);
  await app.captureScreen('season/stallion', 2);
});

test('an empty and a failing board', async ({ app, t }) => {
  await app.launchScenario('empty');
  await app.pressButton(t('common:onboarding.start'));
  await (await app.findControl('button', t('horses:list.add'))).waitFor();
  await app.setDatabaseFault('failingReads');
  await app.chooseMenuItem(t('season:board.title'));
  await app.captureScreen('season/board-error', 1);
  await app.setDatabaseFault(null);
  await app.pressButton(t('common:actions.retry'));
  await app.captureScreen('season/board-empty', 1);
});

test('a vet round', async ({ app, page, t }) => {
  await app.launchScenario('demo');
  await app.chooseMenuItem(t('season:board.title'));
  await app.pressButton(t('season:board.startRound'));
  await app.captureScreen('season/exam', 3);
  await app.typeText(t('season:exam.leftFollicleMm'), '380');
  await app.pressButton(t('season:exam.saveAndNext'));
  await app.captureScreen('season/exam-invalid', 1);
  await app.typeText(t('season:exam.leftFollicleMm'), '');
  await app.chooseOption(t('horses:sex.mare'), 'Fleur');
  await page.getByText(t('season:findings.teasing', { score: 1 })).waitFor();
  await app.pressControl('radio', `${t('season:exam.embryos')}: 2`);
  await page.getByText(t('season:exam.twinsMessage')).scrollIntoViewIfNeeded();
  await app.captureScreen('season/exam-twins', 1);
});

test('exams in the cycle log', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Fleur', t('horses:sections.breeding'));
  await (await app.findControl('button', t('season:exam.add'))).scrollIntoViewIfNeeded();
  await app.captureScreen('season/cycle-log', 1);
  await app.pressButton(new RegExp(t('season:exam.hasOvulated')));
  await app.captureScreen('season/exam-stored', 2);
});

test('a stallion without coverings', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Bolero', t('horses:sections.coverings'));
  await app.captureScreen('season/stallion-empty', 1);
});
