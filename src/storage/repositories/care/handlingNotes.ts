import { type HandlingNote, type HandlingNoteInput, handlingNoteInputSchema } from '@/models/care/handlingNote';
import type { Database } from '@/storage/database';
import { deleteRow, getRow } from '@/storage/rows';
import { handlingNotes } from '@/storage/schema';

import { saveDatedRecord } from './datedRecords';

export function getHandlingNote(database: Database, noteId: string): Promise<HandlingNote> {
  return getRow(database, handlingNotes, noteId);
}

export function saveHandlingNote(database: Database, input: HandlingNoteInput, noteId?: string): Promise<string> {
  return database.write((session) =>
    saveDatedRecord(session, handlingNotes, noteId, handlingNoteInputSchema.parse(input)),
  );
}

export function deleteHandlingNote(database: Database, noteId: string): Promise<void> {
  return deleteRow(database, handlingNotes, noteId);
}
