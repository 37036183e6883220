import { text } from 'drizzle-orm/sqlite-core';

import { horses } from './horses';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builder types. */

/** The horse that owns the row. The row is deleted with it. */
export function createOwnerColumn() {
  return text()
    .notNull()
    .references(() => horses.id, { onDelete: 'cascade' });
}

/** A link that outlives its horse. For a column `xId`, deleting the horse writes its name into the column `xName`. */
export function createHorseLinkColumn() {
  return text().references(() => horses.id, { onDelete: 'set null' });
}
