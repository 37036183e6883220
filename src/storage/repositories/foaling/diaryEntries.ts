import { type DiaryEntry, type DiaryEntryInput, diaryEntryInputSchema } from '@/models/foaling/foaling';
import type { Database } from '@/storage/database';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { diaryEntries } from '@/storage/schema';

export function getDiaryEntry(database: Database, entryId: string): Promise<DiaryEntry> {
  return getRow(database, diaryEntries, entryId);
}

export function saveDiaryEntry(database: Database, input: DiaryEntryInput, entryId?: string): Promise<string> {
  return database.write((session) => saveRow(session, diaryEntries, entryId, diaryEntryInputSchema.parse(input)));
}

export function deleteDiaryEntry(database: Database, entryId: string): Promise<void> {
  return deleteRow(database, diaryEntries, entryId);
}
