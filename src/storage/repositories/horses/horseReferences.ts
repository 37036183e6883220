import { getTableConfig } from 'drizzle-orm/sqlite-core';

import type { Session } from '@/storage/database';
import { queryRows } from '@/storage/rows';
import * as schema from '@/storage/schema';

export interface HorseReference {
  tableName: string;
  columnName: string;
  /** True when the referring row is the horse's own record and is deleted with it. */
  isCascading: boolean;
  /** For a column `sireId`, the column `sireName`, if it exists. It receives the horse's name on deletion. */
  nameColumnName: string | null;
}

/** Lists every foreign key to `horses`. It derives from the schema, so a new table cannot be missed. */
export function listHorseReferences(): HorseReference[] {
  return Object.values(schema).flatMap((table) => {
    const { name: tableName, columns, foreignKeys } = getTableConfig(table);
    return foreignKeys
      .filter((foreignKey) => foreignKey.reference().foreignTable === schema.horses)
      .flatMap((foreignKey) =>
        foreignKey.reference().columns.map(({ name: columnName }) => ({
          tableName,
          columnName,
          isCascading: foreignKey.onDelete === 'cascade',
          nameColumnName: columns.find(({ name }) => name === columnName.replace(/Id$/, 'Name'))?.name ?? null,
        })),
      );
  });
}

/** Returns the foreign keys through which at least one row refers to `horseId`. */
export async function countHorseReferences(
  session: Session,
  horseId: string,
): Promise<(HorseReference & { rowCount: number })[]> {
  const references = listHorseReferences();
  const subqueries = references.map(
    ({ tableName, columnName }) => `(SELECT count(*) FROM "${tableName}" WHERE "${columnName}" = ?1)`,
  );
  const [rowCounts] = await queryRows<number[]>(session, `SELECT ${subqueries.join(', ')}`, [horseId]);
  return references
    .map((reference, index) => ({ ...reference, rowCount: rowCounts?.[index] ?? 0 }))
    .filter(({ rowCount }) => rowCount > 0);
}
