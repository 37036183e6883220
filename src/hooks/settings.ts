import { useQuery } from '@tanstack/react-query';

import type { Settings } from '@/models/settings/settings';
import { createRequiredContext } from '@/services/createRequiredContext';
import { getSettings, updateSettings } from '@/storage/repositories/settings/settings';

import { useDatabase } from './database';

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');

/** Follows the stored settings. The app root calls it once and provides the result to `useSettings`. */
export function useStoredSettings(initialSettings: Settings): Settings {
  const database = useDatabase();
  return useQuery({ queryKey: ['settings'], queryFn: () => getSettings(database), initialData: initialSettings }).data;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const database = useDatabase();
  return (changes) => updateSettings(database, changes);
}
