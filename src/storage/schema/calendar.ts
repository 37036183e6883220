import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { horses } from './horses';

export const manualEvents = sqliteTable(
  'manualEvents',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    title: text().notNull(),
    horseId: text().references(() => horses.id, { onDelete: 'cascade' }),
    notes: text().notNull(),
  },
  (table) => [index('manualEvents_date').on(table.date), index('manualEvents_horse').on(table.horseId)],
);
