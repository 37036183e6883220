import { sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { GENETIC_CONDITIONS, TEST_RESULTS } from '@/models/pedigree/geneticTest';

import { createOwnerColumn } from './columns';

export const geneticTests = sqliteTable(
  'geneticTests',
  {
    id: text().primaryKey(),
    horseId: createOwnerColumn(),
    condition: text({ enum: GENETIC_CONDITIONS }).notNull(),
    result: text({ enum: TEST_RESULTS }).notNull(),
  },
  (table) => [uniqueIndex('geneticTests_horse_condition').on(table.horseId, table.condition)],
);
