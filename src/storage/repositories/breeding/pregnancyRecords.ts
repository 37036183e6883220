import { desc, eq, sql } from 'drizzle-orm';

import { assertNotBeforeCovering } from '@/models/breeding/coveringOutcomes';
import { type PregnancyNote, type PregnancyNoteInput, pregnancyNoteInputSchema } from '@/models/breeding/pregnancyNote';
import {
  type PregnancyReading,
  type PregnancyReadingInput,
  pregnancyReadingInputSchema,
  type ReadingKind,
  type ReadingUnit,
} from '@/models/breeding/pregnancyReading';
import { getLocalDate } from '@/models/dates';
import { assertNotInFuture } from '@/models/validation';
import type { Database } from '@/storage/database';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { coverings, pregnancyNotes, pregnancyReadings } from '@/storage/schema';

export function getPregnancyReading(database: Database, readingId: string): Promise<PregnancyReading> {
  return getRow(database, pregnancyReadings, readingId);
}

export function getLastUsedUnit(database: Database, kind: ReadingKind): Promise<ReadingUnit> {
  return database.read(async ({ orm }) => {
    if (kind === 'temperature') return 'celsius';
    const [lastReading] = await orm
      .select()
      .from(pregnancyReadings)
      .where(eq(pregnancyReadings.kind, kind))
      .orderBy(desc(sql`rowid`))
      .limit(1);
    return lastReading?.unit ?? 'ngPerMl';
  });
}

export function savePregnancyReading(
  database: Database,
  input: PregnancyReadingInput,
  readingId?: string,
): Promise<string> {
  return database.write(async (session) => {
    const values = pregnancyReadingInputSchema.parse(input);
    const date = getLocalDate(values.measuredAt);
    assertNotInFuture('measuredAt', date, session.getToday());
    assertNotBeforeCovering('measuredAt', date, await getRow(session, coverings, values.coveringId));
    return saveRow(session, pregnancyReadings, readingId, values);
  });
}

export function deletePregnancyReading(database: Database, readingId: string): Promise<void> {
  return deleteRow(database, pregnancyReadings, readingId);
}

export function getPregnancyNote(database: Database, noteId: string): Promise<PregnancyNote> {
  return getRow(database, pregnancyNotes, noteId);
}

export function savePregnancyNote(database: Database, input: PregnancyNoteInput, noteId?: string): Promise<string> {
  return database.write((session) => saveRow(session, pregnancyNotes, noteId, pregnancyNoteInputSchema.parse(input)));
}

export function deletePregnancyNote(database: Database, noteId: string): Promise<void> {
  return deleteRow(database, pregnancyNotes, noteId);
}
