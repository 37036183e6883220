import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TRANSACTION_CATEGORIES, TRANSACTION_TYPES } from '@/models/finances/transaction';

import { createHorseLinkColumn } from './columns';
import { contracts } from './sales';

export const transactions = sqliteTable(
  'transactions',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    category: text({ enum: TRANSACTION_CATEGORIES }).notNull(),
    amount: integer().notNull(),
    currency: text().notNull(),
    horseId: createHorseLinkColumn(),
    horseName: text(),
    contractId: text().references(() => contracts.id, { onDelete: 'set null' }),
    isDeposit: integer({ mode: 'boolean' }).notNull(),
    counterparty: text(),
    documentNo: text(),
    note: text().notNull(),
  },
  (table) => [
    index('transactions_date').on(table.date),
    index('transactions_horse').on(table.horseId, table.date),
    index('transactions_contract').on(table.contractId),
  ],
);
