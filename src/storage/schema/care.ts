import { sql } from 'drizzle-orm';
import { type AnySQLiteColumn, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DUE_STATES, HEALTH_KINDS } from '@/models/care/healthRecord';
import { PLAN_STATES } from '@/models/care/planItem';
import { PLAN_TEMPLATE_KEYS } from '@/models/care/planTemplates';
import { DISCIPLINES, PLACING_TYPES } from '@/models/care/showResult';
import { TRAINING_TYPES } from '@/models/care/trainingRecord';

import { coverings } from './breeding';
import { createOwnerColumn } from './columns';

export const healthRecords = sqliteTable(
  'healthRecords',
  {
    id: text().primaryKey(),
    horseId: createOwnerColumn(),
    date: text().notNull(),
    kind: text({ enum: HEALTH_KINDS }).notNull(),
    product: text(),
    dose: text(),
    withdrawalDays: integer(),
    notes: text().notNull(),
    nextDue: text(),
    dueState: text({ enum: DUE_STATES }),
    previousRecordId: text().references((): AnySQLiteColumn => healthRecords.id, { onDelete: 'set null' }),
    batchId: text(),
  },
  (table) => [
    index('healthRecords_horse').on(table.horseId, table.date),
    index('healthRecords_date').on(table.date),
    index('healthRecords_product')
      .on(table.kind, table.product, table.date)
      .where(sql`product IS NOT NULL`),
    index('healthRecords_previous').on(table.previousRecordId),
    index('healthRecords_batch')
      .on(table.batchId)
      .where(sql`batchId IS NOT NULL`),
    // Covers the due item query, which then reads no table row.
    index('healthRecords_open')
      .on(table.nextDue, table.horseId, table.kind, table.product, table.id)
      .where(sql`dueState = 'open'`),
  ],
);

export const planItems = sqliteTable(
  'planItems',
  {
    id: text().primaryKey(),
    horseId: createOwnerColumn(),
    coveringId: text().references(() => coverings.id, { onDelete: 'cascade' }),
    kind: text({ enum: HEALTH_KINDS }).notNull(),
    templateKey: text({ enum: PLAN_TEMPLATE_KEYS }),
    title: text(),
    dueDate: text().notNull(),
    state: text({ enum: PLAN_STATES }).notNull(),
    isMoved: integer({ mode: 'boolean' }).notNull(),
    doneDate: text(),
    healthRecordId: text().references(() => healthRecords.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('planItems_horse').on(table.horseId, table.coveringId),
    index('planItems_covering').on(table.coveringId),
    index('planItems_healthRecord').on(table.healthRecordId),
    // Covers the due item and season queries, which then read no table row.
    index('planItems_open')
      .on(table.dueDate, table.horseId, table.kind, table.title, table.templateKey, table.coveringId, table.id)
      .where(sql`state = 'open'`),
  ],
);

export const measurements = sqliteTable(
  'measurements',
  { id: text().primaryKey(), horseId: createOwnerColumn(), date: text().notNull(), weightKg: real(), heightCm: real() },
  (table) => [index('measurements_horse').on(table.horseId, table.date)],
);

export const trainingRecords = sqliteTable(
  'trainingRecords',
  {
    id: text().primaryKey(),
    horseId: createOwnerColumn(),
    date: text().notNull(),
    type: text({ enum: TRAINING_TYPES }).notNull(),
    customName: text(),
    durationMin: integer(),
    notes: text().notNull(),
  },
  (table) => [index('trainingRecords_horse').on(table.horseId, table.date)],
);

export const showResults = sqliteTable(
  'showResults',
  {
    id: text().primaryKey(),
    horseId: createOwnerColumn(),
    date: text().notNull(),
    showName: text().notNull(),
    discipline: text({ enum: DISCIPLINES }).notNull(),
    className: text(),
    placing: integer(),
    placingType: text({ enum: PLACING_TYPES }).notNull(),
    notes: text().notNull(),
  },
  (table) => [index('showResults_horse').on(table.horseId, table.date)],
);

export const handlingNotes = sqliteTable(
  'handlingNotes',
  { id: text().primaryKey(), horseId: createOwnerColumn(), date: text().notNull(), text: text().notNull() },
  (table) => [index('handlingNotes_horse').on(table.horseId, table.date)],
);
