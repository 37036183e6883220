import { z } from 'zod';

import { addCalendarDays, type IsoDate } from '../dates';
import { createSearchKey } from '../searchText';
import {
  createFieldIssue,
  createNumberSchema,
  dateSchema,
  idSchema,
  notesSchema,
  optionalLineSchema,
} from '../validation';

export const HEALTH_KINDS = ['vaccination', 'deworming', 'farrier', 'vet', 'other'] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

/** `closed` derives from the horse's other records; `dismissed` is the user's decision. */
export const DUE_STATES = ['open', 'closed', 'dismissed'] as const;
export const WITHDRAWAL_LIMITS_DAYS = { min: 0, max: 999 };
const MAX_SUGGESTION_COUNT = 8;

/** The part of a health record that all horses of a batch share. */
export const treatmentSchema = z
  .object({
    date: dateSchema,
    kind: z.enum(HEALTH_KINDS),
    product: optionalLineSchema,
    dose: optionalLineSchema,
    withdrawalDays: createNumberSchema(WITHDRAWAL_LIMITS_DAYS).int().nullable(),
    notes: notesSchema,
    nextDue: dateSchema.nullable(),
  })
  .refine(
    ({ date, nextDue }) => nextDue === null || nextDue > date,
    createFieldIssue('nextDue', 'care:errors.nextDueNotAfterDate'),
  );
export type Treatment = z.infer<typeof treatmentSchema>;

export const healthRecordInputSchema = treatmentSchema.safeExtend({ horseId: idSchema });
export type HealthRecordInput = z.infer<typeof healthRecordInputSchema>;

export const healthRecordSchema = healthRecordInputSchema.safeExtend({
  id: idSchema,
  /** Null while `nextDue` is null. It is stored so that listing due items reads no history. */
  dueState: z.enum(DUE_STATES).nullable(),
  /** The record whose `nextDue` was marked done by entering this one. */
  previousRecordId: idSchema.nullable(),
  /** Shared by the records of one batch treatment. */
  batchId: idSchema.nullable(),
});
export type HealthRecord = z.infer<typeof healthRecordSchema>;

export function createEmptyTreatment(kind: HealthKind, date: IsoDate): Treatment {
  return { date, kind, product: null, dose: null, withdrawalDays: null, notes: '', nextDue: null };
}

/** Returns the last day of the withdrawal period, or null when there is none. */
export function getWithdrawalEndDate({ date, withdrawalDays }: Treatment): IsoDate | null {
  return withdrawalDays ? addCalendarDays(date, withdrawalDays) : null;
}

/** Two products are the same when their keys are equal. */
export function createProductKey(product: string): string {
  return product.trim().toLowerCase();
}

/** Returns the `products` that contain `typedText`, in their given order, each in its first spelling. */
export function suggestProducts(products: readonly string[], typedText: string): string[] {
  const searchKey = createSearchKey(typedText);
  const suggestions = new Map<string, string>();
  for (const product of products) {
    const key = createProductKey(product);
    if (!suggestions.has(key) && createSearchKey(product).includes(searchKey)) suggestions.set(key, product);
    if (suggestions.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...suggestions.values()];
}
