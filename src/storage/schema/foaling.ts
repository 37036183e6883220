import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { BIRTH_OUTCOMES, FOALING_COURSES, NEWBORN_SEXES } from '@/models/foaling/foaling';

import { coverings } from './breeding';
import { createHorseLinkColumn } from './columns';

export const foalings = sqliteTable(
  'foalings',
  {
    id: text().primaryKey(),
    coveringId: text().references(() => coverings.id, { onDelete: 'set null' }),
    mareId: createHorseLinkColumn(),
    mareName: text(),
    startedAt: text().notNull(),
    endedAt: text(),
    course: text({ enum: FOALING_COURSES }).notNull().default('normal'),
    placentaAt: text(),
    placentaDismissed: integer({ mode: 'boolean' }).notNull().default(false),
    isLive: integer({ mode: 'boolean' }).notNull(),
    isFinished: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('foalings_covering').on(table.coveringId),
    index('foalings_mare').on(table.mareId),
    index('foalings_progress').on(table.isFinished, table.endedAt),
  ],
);

export const births = sqliteTable(
  'births',
  {
    id: text().primaryKey(),
    foalingId: text()
      .notNull()
      .references(() => foalings.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    bornAt: text(),
    sex: text({ enum: NEWBORN_SEXES }),
    outcome: text({ enum: BIRTH_OUTCOMES }).notNull().default('live'),
    standingAt: text(),
    standingDismissed: integer({ mode: 'boolean' }).notNull().default(false),
    colostrumAt: text(),
    colostrumDismissed: integer({ mode: 'boolean' }).notNull().default(false),
    urinationAt: text(),
    urinationDismissed: integer({ mode: 'boolean' }).notNull().default(false),
    foalId: createHorseLinkColumn(),
    foalName: text(),
  },
  (table) => [uniqueIndex('births_foaling').on(table.foalingId, table.position), index('births_foal').on(table.foalId)],
);

export const diaryEntries = sqliteTable(
  'diaryEntries',
  {
    id: text().primaryKey(),
    foalingId: text()
      .notNull()
      .references(() => foalings.id, { onDelete: 'cascade' }),
    time: text().notNull(),
    text: text().notNull(),
  },
  (table) => [index('diaryEntries_foaling').on(table.foalingId)],
);
