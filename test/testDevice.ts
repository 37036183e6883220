import { createFakeServices } from '@dev/fakes/createFakeServices';

import { createI18n } from '@/i18n/createI18n';
import { createLocalization } from '@/i18n/localization';
import type { Language } from '@/models/settings/settings';
import type { Database } from '@/storage/database';
import { openDatabase } from '@/storage/openDatabase';
import { getOrCreateSettings, updateSettings } from '@/storage/repositories/settings/settings';
import * as schema from '@/storage/schema';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Returns a fake phone on which onboarding is complete, with its database open. By default it is 23 January 2026. */
export async function createTestDevice(now?: string) {
  const services = createFakeServices(now);
  const database = await openDatabase(services);
  await getOrCreateSettings(database, { language: 'en', defaultCurrency: 'EUR' });
  await updateSettings(database, { isOnboarded: true });
  return { services, database };
}

export async function createTestDatabase(now?: string) {
  return (await createTestDevice(now)).database;
}

export async function createTestLocalization(language: Language = 'en', today = '2026-01-23') {
  return createLocalization(await createI18n(language), createFakeServices().appInfo.getDeviceLocale(), today);
}

/** Returns every row of every table, by table name and in id order. */
export function readAllRows(database: Database) {
  return database.read(async ({ orm }) => {
    const rowsByTable: Record<string, unknown[]> = {};
    for (const [name, table] of Object.entries(schema))
      rowsByTable[name] = await orm.select().from(table).orderBy(table.id);
    return rowsByTable;
  });
}
