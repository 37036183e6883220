import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';
import {
  chooseFile,
  createFile,
  createGermanWorkbook,
  openImportFromEmptyStable,
  STUD_LIST_PATH,
} from '../support/importer';

test('preview, result and undo', async ({ app, t }) => {
  await openImportFromEmptyStable(app, t);
  await app.captureScreen('importer/start');
  await chooseFile(app, t('importer:start.chooseFile'), STUD_LIST_PATH);
  await app.captureScreen('importer/preview');
  await app.pressControl('radio', matchPrefix(t('importer:dateOrders.dayFirst')));
  await app.pressControl('radio', t('horses:sex.gelding'));
  await app.pressButton(matchPrefix('Paddock:'));
  await app.captureScreen('importer/column-picker', 1);
  await app.pressControl('radio', t('common:fields.notes'));
  await app.pressControl('radio', t('importer:rows.flagged'));
  await app.captureScreen('importer/rows-flagged', 2);
  await app.pressControl('radio', t('common:filters.all'));
  await app.pressButton(matchPrefix('Amber'));
  await app.captureScreen('importer/row', 2);
  await app.pressButton(t('common:actions.done'));
  await app.setDatabaseFault('diskFull');
  await app.pressButton(t('importer:confirm', { count: 5 }));
  await app.captureScreen('importer/save-failed', 1);
  await app.pressDialogButton(t('common:actions.ok'));
  await app.setDatabaseFault(null);
  await app.pressButton(t('importer:confirm', { count: 5 }));
  await app.captureScreen('importer/result');
  await app.pressButton(t('importer:undo.action'));
  await app.captureScreen('importer/undo', 1);
  await app.pressDialogButton(t('common:actions.cancel'));
  await app.pressButton(t('importer:result.showHorses'));
  await app.chooseMenuItem(t('importer:title'));
  await app.captureScreen('importer/last-import', 1);
  await chooseFile(app, t('importer:start.chooseFile'), STUD_LIST_PATH);
  await app.captureScreen('importer/all-duplicates', 1);
});

test('files that need help', async ({ app, t }) => {
  await openImportFromEmptyStable(app, t);
  await chooseFile(app, t('importer:start.chooseFile'), createFile('herd.xls', Buffer.from('d0cf11e0', 'hex')));
  await app.captureScreen('importer/refused', 1);
  await app.pressDialogButton(t('common:actions.ok'));

  const windows1250Bytes = Buffer.from('Jm\xe9no;Pohlav\xed\nJi\xf8ina;klisna\n\x8a\xe1rka;klisna', 'latin1');
  await app.setDatabaseFault('failingReads');
  await chooseFile(app, t('importer:start.chooseFile'), createFile('koně.csv', windows1250Bytes));
  await app.captureScreen('importer/load-failed', 1);
  await app.setDatabaseFault(null);
  await app.pressButton(t('common:actions.retry'));
  await app.captureScreen('importer/encoding', 2);
  await app.chooseOption(t('importer:questions.encoding'), t('importer:encodings.windows-1250'));
  await app.captureScreen('importer/encoding-chosen', 1);

  await chooseFile(app, t('importer:file.change'), createGermanWorkbook());
  await app.chooseOption(t('importer:file.sheet'), 'Hengste');
  await app.captureScreen('importer/sheets', 2);
  await app.pressControl('radio', t('importer:rows.skipped'));
  await app.captureScreen('importer/rows-no-results', 1);

  await chooseFile(app, t('importer:file.change'), createFile('list.csv', Buffer.from('Amber,Mare\nFalcon,Stallion')));
  await app.captureScreen('importer/no-header', 2);
});
