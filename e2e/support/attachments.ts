import type { Translate } from '@/i18n/createI18n';

import type { AppPage } from './AppPage';

/** Attaches a file in the open Documents section. */
export async function attachFile(app: AppPage, t: Translate, name: string, buffer: Buffer): Promise<void> {
  await app.pressButton(t('documents:attachments.add'));
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(t('documents:attachments.chooseFile'));
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
