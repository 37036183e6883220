import type { FileChooser } from '@playwright/test';
import { utils, write } from 'xlsx';

import type { Translate } from '@/i18n/createI18n';

import type { AppPage } from './AppPage';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

export const STUD_LIST_PATH = 'test/fixtures/importer/stud-list.csv';

export function createFile(name: string, buffer: Buffer): ChosenFile {
  return { name, mimeType: 'application/octet-stream', buffer };
}

/** Returns a workbook with the sheets Stuten and Hengste. */
export function createGermanWorkbook(): ChosenFile {
  const header = ['Name', 'Geschlecht', 'Geboren'];
  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, utils.aoa_to_sheet([header, ['Fee', 'S', 2012]]), 'Stuten');
  utils.book_append_sheet(
    workbook,
    utils.aoa_to_sheet([header, ['König', 'H', 42117], ['Blitz', 'W', 2018]]),
    'Hengste',
  );
  return createFile('Pferde.xlsx', write(workbook, { type: 'buffer', compression: true }) as Buffer);
}

export async function openImportFromEmptyStable(app: AppPage, t: Translate): Promise<void> {
  await app.launchScenario('empty');
  await app.pressButton(t('common:onboarding.start'));
  await app.pressButton(t('importer:title'));
}

export async function chooseFile(app: AppPage, buttonLabel: string, file: ChosenFile): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonLabel);
  await (await fileChooser).setFiles(file);
  await app.page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
}
