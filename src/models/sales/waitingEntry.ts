import { z } from 'zod';

import type { FoalStatus } from '../horses/horse';
import {
  dateSchema,
  idSchema,
  notesSchema,
  optionalLineSchema,
  optionalNameSchema,
  requiredLineSchema,
} from '../validation';

export const waitingEntryInputSchema = z.object({
  personName: requiredLineSchema,
  contact: optionalLineSchema,
  wish: notesSchema,
  addedAt: dateSchema,
});
export type WaitingEntryInput = z.infer<typeof waitingEntryInputSchema>;

export const waitingEntrySchema = waitingEntryInputSchema.extend({
  id: idSchema,
  /** The sort key. Deletions leave gaps. */
  position: z.number().int().min(0),
  /** The horse of the entry's active contract. */
  foalId: idSchema.nullable(),
  foalName: optionalNameSchema,
});
export type WaitingEntry = z.infer<typeof waitingEntrySchema>;

/** An entry whose `foalName` also holds the name of a linked foal. */
export interface WaitingListItem extends WaitingEntry {
  foalStatus: FoalStatus | null;
  /** The active purchase contract, otherwise the active reservation. */
  contractId: string | null;
}

/** Returns a copy of `items` with the item at `sourceIndex` moved to `targetIndex`. */
export function moveItem<Item>(items: readonly Item[], sourceIndex: number, targetIndex: number): Item[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(sourceIndex, 1);
  reorderedItems.splice(targetIndex, 0, ...movedItems);
  return reorderedItems;
}
