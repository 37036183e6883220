import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { AUTO_BACKUP_FREQUENCIES, LANGUAGES, TEXT_SIZES } from '@/models/settings/settings';

export const SETTINGS_ROW_ID = 'settings';

/** Holds exactly one row, whose id is `SETTINGS_ROW_ID`. */
export const settings = sqliteTable('settings', {
  id: text().primaryKey(),
  language: text({ enum: LANGUAGES }).notNull(),
  textSize: text({ enum: TEXT_SIZES }).notNull().default('normal'),
  isOnboarded: integer({ mode: 'boolean' }).notNull().default(false),
  areRemindersEnabled: integer({ mode: 'boolean' }).notNull().default(true),
  leadDays: integer().notNull().default(1),
  autoBackup: text({ enum: AUTO_BACKUP_FREQUENCIES }).notNull().default('weekly'),
  defaultCurrency: text().notNull(),
  stableName: text(),
  ownerName: text(),
  address: text(),
  contact: text(),
  taxNumber: text(),
  bankAccount: text(),
  vetPhone: text(),
});
