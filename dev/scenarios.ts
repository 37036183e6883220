import { getDeviceLanguage } from '@/i18n/languages';
import type { Services } from '@/services/Services';
import type { Session } from '@/storage/database';
import { openDatabase } from '@/storage/openDatabase';
import { PHOTO_DIRECTORY } from '@/storage/photos/saveHorseWithPhoto';
import { deleteUnreferencedFiles } from '@/storage/photos/storedFiles';
import { ATTACHMENT_DIRECTORY } from '@/storage/repositories/documents/attachments';
import { getOrCreateSettings, updateSettings } from '@/storage/repositories/settings/settings';
import * as schema from '@/storage/schema';

import { seedDemoStable } from './demo/seedDemoStable';
import { seedLargeStable } from './largeStable/seedLargeStable';
import type { LaunchOptions } from './launchOptions';

async function resetData(session: Session, services: Services, options: LaunchOptions): Promise<void> {
  const {
    scenario = 'demo',
    textSize = 'normal',
    language = getDeviceLanguage(services.appInfo.getDeviceLocale()),
  } = options;
  for (const table of Object.values(schema)) await session.orm.delete(table);
  for (const directory of [PHOTO_DIRECTORY, ATTACHMENT_DIRECTORY]) {
    await deleteUnreferencedFiles(services, await services.fileStore.listFiles(directory));
  }

  await getOrCreateSettings(session, { language, defaultCurrency: 'EUR' });
  await updateSettings(session, { textSize, isOnboarded: scenario !== 'empty' });
  if (scenario === 'demo') await seedDemoStable(session, services);
  if (scenario === 'large') await seedLargeStable(session, { mareCount: 200, seed: 1 });
}

/** Replaces all data when `options` name a scenario. A first launch without one gets the demo stable. */
export async function prepareScenario(services: Services, options: LaunchOptions): Promise<void> {
  const database = await openDatabase(services);
  await database.write(async (session) => {
    const isFirstLaunch = (await session.orm.select().from(schema.settings)).length === 0;
    if (options.scenario !== undefined || isFirstLaunch) await resetData(session, services, options);
  });
  await database.close();
}
