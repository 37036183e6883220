import { type AppPage, matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

const MONTH_TITLE = /^\p{L}+ \d{4}$/u;

/** Changes the preview's scheduler, then returns to the foreground, which rebuilds the reminders. */
async function configureScheduler({ page }: AppPage, changes: { permission?: 'denied'; isFailing?: boolean }) {
  await page.evaluate((values) => {
    Object.assign(reminderScheduler, values);
    document.dispatchEvent(new Event('visibilitychange'));
  }, changes);
}

test('empty calendar', async ({ app, t }) => {
  await app.launchScenario('empty');
  await app.pressButton(t('common:onboarding.start'));
  await app.pressControl('tab', t('common:tabs.calendar'));
  await app.captureScreen('calendar/month-empty', 2);
  await app.pressControl('tab', t('calendar:views.todo'));
  await app.captureScreen('calendar/todo-empty', 1);
  await app.pressButton(t('calendar:editor.add'));
  await app.pressButton(t('common:actions.save'));
  await app.captureScreen('calendar/editor-invalid', 1);
});

test('month and to-do list', async ({ app, t }) => {
  await app.launchScenario('demo');
  await (await app.findControl('button', t('calendar:todayCard.inWindow', { name: 'Bella' }))).waitFor();
  await app.captureScreen('calendar/today-card', 1);
  await app.pressControl('tab', t('common:tabs.calendar'));
  await app.captureScreen('calendar/month', 3);
  await app.pressButton(MONTH_TITLE);
  await app.captureScreen('calendar/month-picker', 1);
  await app.pressButton(t('common:actions.cancel'));
  await app.pressButton(t('calendar:month.allHorses'));
  await app.pressControl('radio', 'Bella');
  await app.pressButton(t('calendar:month.next'));
  await app.captureScreen('calendar/month-one-horse', 1);
  await app.pressControl('tab', t('calendar:views.todo'));
  await app.captureScreen('calendar/todo', 3);
  await app.setDatabaseFault('failingReads');
  await app.pressControl('tab', t('calendar:views.month'));
  await app.captureScreen('calendar/month-failed', 1);
});

test('reminder notices', async ({ app, t }) => {
  await app.launchScenario('demo');
  await configureScheduler(app, { permission: 'denied' });
  await app.openHorse('Bella', t('horses:sections.health'));
  await app.captureScreen('calendar/denied-health', 1);
  await app.goBack();
  await app.pressControl('tab', t('common:tabs.calendar'));
  await app.captureScreen('calendar/denied-month', 1);
  await app.pressControl('tab', t('calendar:views.todo'));
  await app.captureScreen('calendar/denied-todo', 1);
  await configureScheduler(app, { isFailing: true });
  await app.page.getByText(t('calendar:notice.failedTitle')).waitFor();
  await app.captureScreen('calendar/failed-todo', 1);
  await app.pressControl('tab', t('common:tabs.settings'));
  await (await app.findControl('button', matchPrefix(t('calendar:notice.failedTitle')))).scrollIntoViewIfNeeded();
  await app.captureScreen('calendar/failed-settings', 1);
});
