import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('a first covering', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Olympia', t('horses:sections.breeding'));
  await app.captureScreen('breeding/section-empty');
  await app.pressButton(t('breeding:heat.add'));
  await app.captureScreen('breeding/heat-editor');
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('breeding/section-open');
  await app.pressButton(t('breeding:covering.add'));
  await app.pressButton(matchPrefix(`${t('horses:sex.stallion')}:`));
  await app.captureScreen('breeding/stallion-picker', 1);
  await app.pressControl('radio', 'Comet');
  await app.chooseOption(t('breeding:covering.method'), t('breeding:methods.embryoTransfer'));
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('breeding/covering-editor-invalid');
  await app.chooseOption(t('breeding:covering.method'), t('breeding:methods.natural'));
  await app.pressButton(t('common:actions.save'));
  await app.pressButton(t('breeding:pregnancy.open'));
  await app.captureScreen('breeding/pregnancy-unconfirmed', 2);
  await app.pressButton(t('breeding:outcome.titles.notPregnant'));
  await app.captureScreen('breeding/outcome-editor');
});

test('a pregnancy at term', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Bella', t('horses:sections.breeding'));
  await app.captureScreen('breeding/section', 1);
  await app.pressButton(t('breeding:pregnancy.open'));
  await app.captureScreen('breeding/pregnancy');
  await app.pressControl('tab', t('breeding:readings.kinds.progesterone'));
  await app.captureScreen('breeding/progesterone', 2);
  await app.pressButton(/ng\/ml/);
  await app.captureScreen('breeding/reading-list');
  await app.pressButton(t('breeding:readings.add.progesterone'));
  await app.typeText(t('breeding:readings.kinds.progesterone'), '-1');
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('breeding/reading-editor-invalid');
});

test('a live foaling', async ({ app, page, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Bella', t('horses:sections.breeding'));
  await app.pressButton(t('breeding:pregnancy.open'));
  await app.pressButton(t('foaling:start.record'));
  await app.captureScreen('foaling/labour', 1);
  await app.setDatabaseFault('diskFull');
  await app.pressButton(t('foaling:birth.record'));
  await app.captureScreen('foaling/save-failed', 1);
  await app.setDatabaseFault(null);
  await app.pressDialogButton(t('common:actions.ok'));
  await app.pressButton(t('foaling:birth.record'));
  await app.pressButton(matchPrefix(t('foaling:milestones.standing')));
  await app.typeText(t('foaling:diary.add'), 'Looking for the udder.');
  await app.pressButton(t('foaling:diary.save'));
  await page.getByRole('timer').scrollIntoViewIfNeeded();
  await app.captureScreen('foaling/milestones');

  await page.clock.setSystemTime(Date.now() + 135 * 60_000);
  await page.reload();
  await page.getByRole('searchbox').waitFor();
  await app.captureScreen('foaling/list-banner', 1);
  await app.pressButton(matchPrefix(t('foaling:title.live', { name: 'Bella' })));
  await app.captureScreen('foaling/overdue', 1);
  await app.pressButton(t('foaling:finish.action'));
  await app.captureScreen('foaling/ask-sex', 1);
});

test('a past foaling', async ({ app, t }) => {
  await app.launchScenario('demo');
  await app.openHorse('Gitana', t('horses:sections.breeding'));
  await app.pressButton(/^Pepper, Poppy/);
  await app.captureScreen('breeding/covering');
  await app.pressButton(t('breeding:note.add'));
  await app.captureScreen('breeding/note-editor');
  await app.pressButton(t('common:actions.close'));
  await app.pressButton(matchPrefix(t('breeding:status.foaled')));
  await app.captureScreen('foaling/past-twins');
  await app.pressButton(/Waters broke/);
  await app.captureScreen('foaling/diary-editor');
});
