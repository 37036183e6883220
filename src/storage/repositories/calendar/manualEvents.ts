import { type ManualEvent, type ManualEventInput, manualEventInputSchema } from '@/models/calendar/manualEvent';
import type { Database } from '@/storage/database';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { manualEvents } from '@/storage/schema';

export function getManualEvent(database: Database, eventId: string): Promise<ManualEvent> {
  return getRow(database, manualEvents, eventId);
}

/** Creates an event, or updates the one with `eventId`. Returns its id. */
export function saveManualEvent(database: Database, input: ManualEventInput, eventId?: string): Promise<string> {
  return database.write((session) => saveRow(session, manualEvents, eventId, manualEventInputSchema.parse(input)));
}

export function deleteManualEvent(database: Database, eventId: string): Promise<void> {
  return deleteRow(database, manualEvents, eventId);
}
