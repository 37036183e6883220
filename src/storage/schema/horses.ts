import { type AnySQLiteColumn, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BREED_OPTIONS } from '@/models/horses/breeds';
import { ARCHIVE_REASONS, FOAL_STATUSES, SEXES } from '@/models/horses/horse';

export const horses = sqliteTable(
  'horses',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    sex: text({ enum: SEXES }).notNull(),
    breedCode: text({ enum: BREED_OPTIONS }),
    colour: text(),
    birthDate: text(),
    microchip: text(),
    registrationNo: text(),
    dnaProfile: text(),
    sireId: text().references((): AnySQLiteColumn => horses.id, { onDelete: 'set null' }),
    sireName: text(),
    damId: text().references((): AnySQLiteColumn => horses.id, { onDelete: 'set null' }),
    damName: text(),
    photoPath: text(),
    thumbnailPath: text(),
    isExternal: integer({ mode: 'boolean' }).notNull(),
    isFoal: integer({ mode: 'boolean' }).notNull(),
    isPedigreeOnly: integer({ mode: 'boolean' }).notNull(),
    foalStatus: text({ enum: FOAL_STATUSES }),
    twinOfId: text().references((): AnySQLiteColumn => horses.id, { onDelete: 'set null' }),
    archiveDate: text(),
    archiveReason: text({ enum: ARCHIVE_REASONS }),
    notes: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('horses_sire').on(table.sireId),
    index('horses_dam').on(table.damId),
    index('horses_twin').on(table.twinOfId),
    index('horses_archive').on(table.archiveDate),
  ],
);
