import { readFile } from 'node:fs/promises';

import type { Translate } from '@/i18n/createI18n';

import { type AppPage, matchPrefix } from './AppPage';

export async function openBackupScreen(app: AppPage, t: Translate): Promise<void> {
  await app.pressControl('tab', t('common:tabs.settings'));
  await app.pressButton(matchPrefix(t('backup:title')));
}

export async function downloadExport(app: AppPage, t: Translate): Promise<Buffer> {
  const download = app.page.waitForEvent('download');
  await app.pressButton(matchPrefix(t('backup:transfer.export')));
  return readFile(await (await download).path());
}

export async function pickBackupContent(app: AppPage, buttonLabel: string, buffer: Buffer): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(matchPrefix(buttonLabel));
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}
