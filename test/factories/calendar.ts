import type { ManualEventInput } from '@/models/calendar/manualEvent';
import type { Database } from '@/storage/database';
import { getManualEvent, saveManualEvent } from '@/storage/repositories/calendar/manualEvents';

export async function insertManualEvent(database: Database, date: string, overrides: Partial<ManualEventInput> = {}) {
  const input = { date, title: 'Hay delivery', horseId: null, notes: '', ...overrides };
  return getManualEvent(database, await saveManualEvent(database, input));
}
