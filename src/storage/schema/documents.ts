import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ATTACHMENT_KINDS } from '@/models/documents/attachment';

import { createOwnerColumn } from './columns';

export const attachments = sqliteTable(
  'attachments',
  {
    id: text().primaryKey(),
    horseId: createOwnerColumn(),
    date: text().notNull(),
    title: text().notNull(),
    kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
    path: text().notNull(),
    sizeBytes: integer().notNull(),
  },
  (table) => [index('attachments_horse_date').on(table.horseId, table.date)],
);
