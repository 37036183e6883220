import { type Settings, settingsSchema } from '@/models/settings/settings';
import type { Database } from '@/storage/database';
import { getRow } from '@/storage/rows';
import { settings, SETTINGS_ROW_ID } from '@/storage/schema/settings';

export function getSettings(database: Database): Promise<Settings> {
  return getRow(database, settings, SETTINGS_ROW_ID);
}

/** Returns the stored settings. The first launch creates them from `deviceDefaults`. */
export async function getOrCreateSettings(
  database: Database,
  deviceDefaults: Pick<Settings, 'language' | 'defaultCurrency'>,
): Promise<Settings> {
  // Reading first keeps later launches free of writes, so the app also opens on a full disk.
  const [storedSettings] = await database.read(({ orm }) => orm.select().from(settings));
  if (storedSettings) return storedSettings;

  await database.write(({ orm }) => orm.insert(settings).values({ id: SETTINGS_ROW_ID, ...deviceDefaults }));
  return getSettings(database);
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.write(async ({ orm }) => {
    await orm.update(settings).set(settingsSchema.partial().parse(changes));
  });
}
