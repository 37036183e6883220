import { type AnySQLiteColumn, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BREED_OPTIONS } from '@/models/horses/breeds';
import { SEXES } from '@/models/horses/horse';
import { CONTRACT_TYPES } from '@/models/sales/contract';
import { LANGUAGES } from '@/models/settings/settings';

import { createHorseLinkColumn } from './columns';

export const waitingEntries = sqliteTable(
  'waitingEntries',
  {
    id: text().primaryKey(),
    personName: text().notNull(),
    contact: text(),
    wish: text().notNull(),
    addedAt: text().notNull(),
    position: integer().notNull(),
    foalId: createHorseLinkColumn(),
    foalName: text(),
  },
  (table) => [index('waitingEntries_foal').on(table.foalId)],
);

export const contracts = sqliteTable(
  'contracts',
  {
    id: text().primaryKey(),
    type: text({ enum: CONTRACT_TYPES }).notNull(),
    horseId: createHorseLinkColumn(),
    waitingEntryId: text().references(() => waitingEntries.id, { onDelete: 'set null' }),
    reservationId: text().references((): AnySQLiteColumn => contracts.id, { onDelete: 'set null' }),
    buyerName: text().notNull(),
    buyerContact: text(),
    buyerAddress: text(),
    price: integer().notNull(),
    deposit: integer(),
    currency: text().notNull(),
    signedDate: text().notNull(),
    handoverDate: text(),
    cancelledDate: text(),
    language: text({ enum: LANGUAGES }).notNull(),
    terms: text().notNull(),
    horseName: text().notNull(),
    horseSex: text({ enum: SEXES }).notNull(),
    horseIsFoal: integer({ mode: 'boolean' }).notNull(),
    horseBreedCode: text({ enum: BREED_OPTIONS }),
    horseColour: text(),
    horseBirthDate: text(),
    horseMicrochip: text(),
    horseRegistrationNo: text(),
    horseSireName: text(),
    horseDamName: text(),
    sellerStableName: text(),
    sellerOwnerName: text(),
    sellerAddress: text(),
    sellerContact: text(),
    sellerTaxNumber: text(),
    sellerBankAccount: text(),
  },
  (table) => [
    index('contracts_horse').on(table.horseId),
    index('contracts_waitingEntry').on(table.waitingEntryId),
    index('contracts_reservation').on(table.reservationId),
  ],
);
