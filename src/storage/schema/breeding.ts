import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CLOSE_REASONS, COVERING_METHODS, PREGNANCY_STATES } from '@/models/breeding/covering';
import { READING_KINDS, READING_UNITS } from '@/models/breeding/pregnancyReading';

import { createHorseLinkColumn, createOwnerColumn } from './columns';

export const heatCycles = sqliteTable(
  'heatCycles',
  {
    id: text().primaryKey(),
    mareId: createOwnerColumn(),
    startDate: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [index('heatCycles_mare').on(table.mareId, table.startDate), index('heatCycles_date').on(table.startDate)],
);

export const coverings = sqliteTable(
  'coverings',
  {
    id: text().primaryKey(),
    mareId: createOwnerColumn(),
    stallionId: createHorseLinkColumn(),
    stallionName: text(),
    date: text().notNull(),
    method: text({ enum: COVERING_METHODS }).notNull(),
    donorMareId: createHorseLinkColumn(),
    donorMareName: text(),
    embryoAgeDays: integer(),
    notes: text().notNull(),
    pregnancyState: text({ enum: PREGNANCY_STATES }).notNull(),
    confirmedDate: text(),
    closeReason: text({ enum: CLOSE_REASONS }),
    closedDate: text(),
    closeNote: text().notNull(),
    isClosedAutomatically: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('coverings_mare').on(table.mareId, table.pregnancyState, table.closeReason, table.closedDate),
    index('coverings_stallion').on(table.stallionId, table.date),
    index('coverings_donor').on(table.donorMareId),
    index('coverings_date').on(table.date),
  ],
);

export const pregnancyReadings = sqliteTable(
  'pregnancyReadings',
  {
    id: text().primaryKey(),
    coveringId: text()
      .notNull()
      .references(() => coverings.id, { onDelete: 'cascade' }),
    measuredAt: text().notNull(),
    kind: text({ enum: READING_KINDS }).notNull(),
    value: real().notNull(),
    unit: text({ enum: READING_UNITS }).notNull(),
  },
  (table) => [index('pregnancyReadings_covering').on(table.coveringId, table.measuredAt)],
);

export const pregnancyNotes = sqliteTable(
  'pregnancyNotes',
  {
    id: text().primaryKey(),
    coveringId: text()
      .notNull()
      .references(() => coverings.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    text: text().notNull(),
  },
  (table) => [index('pregnancyNotes_covering').on(table.coveringId)],
);
