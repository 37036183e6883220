import { z } from 'zod';

import { idSchema, instantSchema } from '../validation';

/** What undoing an import needs to know. */
export const importReceiptSchema = z.object({
  fileName: z.string(),
  importedAt: instantSchema,
  horseIds: z.array(idSchema),
});
export type ImportReceipt = z.infer<typeof importReceiptSchema>;

export interface UndoResult {
  deletedCount: number;
  keptCount: number;
}
