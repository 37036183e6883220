import { type Horse, horseSchema } from '@/models/horses/horse';
import type { ImportReceipt } from '@/models/importer/importReceipt';
import type { ImportedHorse } from '@/models/importer/importRow';
import type { JsonFileServices } from '@/services/jsonFiles';
import type { SqlValue } from '@/services/SqlDriver';
import type { Database, Session } from '@/storage/database';

import { writeReceipt } from './lastImport';

const MAX_VARIABLE_COUNT = 32_766;
const COLUMN_NAMES = horseSchema.keyof().options;
const BATCH_ROW_COUNT = Math.floor(MAX_VARIABLE_COUNT / COLUMN_NAMES.length);

export interface ImportInput {
  fileName: string;
  horses: readonly ImportedHorse[];
}

function listSqlValues(row: Horse): SqlValue[] {
  return COLUMN_NAMES.map((name) => {
    const value = row[name];
    return typeof value === 'boolean' ? Number(value) : value;
  });
}

async function insertHorseRows({ connection }: Session, rows: readonly Horse[]): Promise<void> {
  const rowPlaceholders = `(${COLUMN_NAMES.map(() => '?').join()})`;
  await connection.query(
    `INSERT INTO horses (${COLUMN_NAMES.join()}) VALUES ${rows.map(() => rowPlaceholders).join()}`,
    rows.flatMap(listSqlValues),
  );
}

function createHorseRow(horse: ImportedHorse, idsByTemporaryId: ReadonlyMap<string, string>, now: string): Horse {
  const resolveId = (id: string | null): string | null => id && (idsByTemporaryId.get(id) ?? id);
  return horseSchema.parse({
    ...horse,
    id: resolveId(horse.id),
    sireId: resolveId(horse.sireId),
    sireName: horse.sireId ? null : horse.sireName,
    damId: resolveId(horse.damId),
    damName: horse.damId ? null : horse.damName,
    photoPath: null,
    thumbnailPath: null,
    foalStatus: horse.isFoal ? 'available' : null,
    twinOfId: null,
    archiveDate: null,
    archiveReason: null,
    createdAt: now,
    updatedAt: now,
  } satisfies Record<keyof Horse, unknown>);
}

/** Adds the horses of a preview in one transaction, and records the receipt with which it can be undone. */
export async function importHorses(
  database: Database,
  services: JsonFileServices,
  { fileName, horses }: ImportInput,
): Promise<ImportReceipt> {
  const receipt = await database.write(async (session) => {
    const importedAt = session.getNow();
    const idsByTemporaryId = new Map(horses.map(({ id }) => [id, session.createId()]));

    // A parent may be in a later batch than its offspring. The pragma ends with the transaction.
    await session.connection.executeScript('PRAGMA defer_foreign_keys = ON');
    for (let startIndex = 0; startIndex < horses.length; startIndex += BATCH_ROW_COUNT) {
      const batch = horses.slice(startIndex, startIndex + BATCH_ROW_COUNT);
      await insertHorseRows(
        session,
        batch.map((horse) => createHorseRow(horse, idsByTemporaryId, importedAt)),
      );
    }
    return { fileName, importedAt, horseIds: [...idsByTemporaryId.values()] };
  });
  // The import is committed, and the returned receipt still allows an undo, so this failure is not the caller's.
  await writeReceipt(services, receipt).catch((error: unknown) =>
    services.logger.logError('Writing the import receipt', error),
  );
  return receipt;
}
