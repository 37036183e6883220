import { and, eq, getTableColumns, isNull, max, sql } from 'drizzle-orm';

import {
  type WaitingEntry,
  type WaitingEntryInput,
  waitingEntryInputSchema,
  type WaitingListItem,
} from '@/models/sales/waitingEntry';
import { assertNotInFuture } from '@/models/validation';
import type { Database } from '@/storage/database';
import { selectLinkedName } from '@/storage/repositories/horses/linkedName';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { contracts, horses, waitingEntries } from '@/storage/schema';

export function getWaitingEntry(database: Database, entryId: string): Promise<WaitingEntry> {
  return getRow(database, waitingEntries, entryId);
}

export function listWaitingEntries(database: Database): Promise<WaitingListItem[]> {
  return database.read(({ orm }) => {
    const activeContractId = orm
      .select({ id: contracts.id })
      .from(contracts)
      .where(and(eq(contracts.waitingEntryId, waitingEntries.id), isNull(contracts.cancelledDate)))
      .orderBy(isNull(contracts.reservationId))
      .limit(1);
    return orm
      .select({
        ...getTableColumns(waitingEntries),
        foalName: selectLinkedName(waitingEntries.foalId, waitingEntries.foalName),
        foalStatus: horses.foalStatus,
        contractId: sql<string | null>`${activeContractId}`,
      })
      .from(waitingEntries)
      .leftJoin(horses, eq(horses.id, waitingEntries.foalId))
      .orderBy(waitingEntries.position);
  });
}

function getNextPosition(database: Database): Promise<number> {
  return database.read(async ({ orm }) => {
    const [row] = await orm.select({ lastPosition: max(waitingEntries.position) }).from(waitingEntries);
    return (row?.lastPosition ?? -1) + 1;
  });
}

/** Appends a new entry to the list, or updates the one with `entryId` at its position. */
export function saveWaitingEntry(database: Database, input: WaitingEntryInput, entryId?: string): Promise<string> {
  return database.write(async (session) => {
    const values = waitingEntryInputSchema.parse(input);
    assertNotInFuture('addedAt', values.addedAt, session.getToday());
    const position =
      entryId === undefined ? await getNextPosition(session) : (await getWaitingEntry(session, entryId)).position;
    return saveRow(session, waitingEntries, entryId, { ...values, position });
  });
}

/** `entryIds` holds every entry, in the new order. */
export function reorderWaitingEntries(database: Database, entryIds: readonly string[]): Promise<void> {
  return database.write(async ({ orm }) => {
    for (const [position, entryId] of entryIds.entries()) {
      await orm.update(waitingEntries).set({ position }).where(eq(waitingEntries.id, entryId));
    }
  });
}

/** The entry's contracts and the status of its foal are kept. */
export function deleteWaitingEntry(database: Database, entryId: string): Promise<void> {
  return deleteRow(database, waitingEntries, entryId);
}
