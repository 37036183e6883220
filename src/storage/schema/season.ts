import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { planItems } from './care';
import { createOwnerColumn } from './columns';

export const mareExams = sqliteTable(
  'mareExams',
  {
    id: text().primaryKey(),
    mareId: createOwnerColumn(),
    date: text().notNull(),
    teasingScore: integer(),
    leftFollicleMm: real(),
    rightFollicleMm: real(),
    oedemaScore: integer(),
    hasFluid: integer({ mode: 'boolean' }).notNull(),
    hasOvulated: integer({ mode: 'boolean' }).notNull(),
    embryoCount: integer(),
    hasHeartbeat: integer({ mode: 'boolean' }).notNull(),
    notes: text().notNull(),
    nextCheckItemId: text().references(() => planItems.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('mareExams_mare').on(table.mareId, table.date),
    index('mareExams_date').on(table.date),
    index('mareExams_nextCheck').on(table.nextCheckItemId),
  ],
);
