import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';

import * as schema from '@/storage/schema';

import { FILE_PATH_COLUMNS, ROW_SCHEMAS, type SchemaKey } from './rowSchemas';

export interface TableDescriptor {
  name: string;
  columns: SQLiteColumn[];
  columnNames: string[];
  filePathColumnNames: string[];
  rowSchema: z.ZodType;
}

/** Lists every backed-up table. It derives from the Drizzle schema, so a new table or column cannot be missed. */
export function listTables(): TableDescriptor[] {
  return Object.entries(schema).map(([key, table]) => {
    const { name, columns }: Pick<TableDescriptor, 'name' | 'columns'> = getTableConfig(table);
    return {
      name,
      columns,
      columnNames: columns.map((column) => column.name),
      filePathColumnNames: columns.filter((column) => FILE_PATH_COLUMNS.includes(column)).map((column) => column.name),
      rowSchema: ROW_SCHEMAS[key as SchemaKey],
    };
  });
}
