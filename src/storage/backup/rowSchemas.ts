import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { coveringSchema } from '@/models/breeding/covering';
import { heatCycleSchema } from '@/models/breeding/heatCycle';
import { pregnancyNoteSchema } from '@/models/breeding/pregnancyNote';
import { pregnancyReadingSchema } from '@/models/breeding/pregnancyReading';
import { handlingNoteSchema } from '@/models/care/handlingNote';
import { healthRecordSchema } from '@/models/care/healthRecord';
import { measurementSchema } from '@/models/care/measurement';
import { planItemSchema } from '@/models/care/planItem';
import { showResultSchema } from '@/models/care/showResult';
import { trainingRecordSchema } from '@/models/care/trainingRecord';
import { manualEventSchema } from '@/models/calendar/manualEvent';
import { attachmentSchema } from '@/models/documents/attachment';
import { transactionSchema } from '@/models/finances/transaction';
import { birthSchema, diaryEntrySchema, foalingSchema } from '@/models/foaling/foaling';
import { horseSchema } from '@/models/horses/horse';
import { geneticTestSchema } from '@/models/pedigree/geneticTest';
import { contractSchema } from '@/models/sales/contract';
import { waitingEntrySchema } from '@/models/sales/waitingEntry';
import { mareExamSchema } from '@/models/season/mareExam';
import { settingsSchema } from '@/models/settings/settings';
import * as schema from '@/storage/schema';
import { SETTINGS_ROW_ID } from '@/storage/schema/settings';

export type SchemaKey = keyof typeof schema;

/** The schema that validates each table's rows on restore. A missing table or column is a compile error. */
export const ROW_SCHEMAS: { [Key in SchemaKey]: z.ZodType<(typeof schema)[Key]['$inferSelect']> } = {
  attachments: attachmentSchema,
  births: birthSchema,
  contracts: contractSchema,
  coverings: coveringSchema,
  diaryEntries: diaryEntrySchema,
  foalings: foalingSchema,
  geneticTests: geneticTestSchema,
  handlingNotes: handlingNoteSchema,
  healthRecords: healthRecordSchema,
  heatCycles: heatCycleSchema,
  horses: horseSchema,
  mareExams: mareExamSchema,
  manualEvents: manualEventSchema,
  measurements: measurementSchema,
  planItems: planItemSchema,
  pregnancyNotes: pregnancyNoteSchema,
  pregnancyReadings: pregnancyReadingSchema,
  settings: settingsSchema.extend({ id: z.literal(SETTINGS_ROW_ID) }),
  showResults: showResultSchema,
  trainingRecords: trainingRecordSchema,
  transactions: transactionSchema,
  waitingEntries: waitingEntrySchema,
};

/** The columns that hold a `FileStore` path. A backup embeds the files that they refer to. */
export const FILE_PATH_COLUMNS: readonly SQLiteColumn[] = [
  schema.horses.photoPath,
  schema.horses.thumbnailPath,
  schema.attachments.path,
];
