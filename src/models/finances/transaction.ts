import { z } from 'zod';

import type { HorseSummary } from '../horses/horse';
import { currencySchema } from '../settings/settings';
import { dateSchema, idSchema, notesSchema, optionalLineSchema, optionalNameSchema } from '../validation';
import { amountSchema } from './money';

export const TRANSACTION_TYPES = ['income', 'expense'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_CATEGORIES = ['foalSale', 'studFee', 'vet', 'feed', 'farrier', 'livery', 'other'] as const;
export type TransactionCategory = (typeof TRANSACTION_CATEGORIES)[number];

export const transactionInputSchema = z.object({
  date: dateSchema,
  type: z.enum(TRANSACTION_TYPES),
  category: z.enum(TRANSACTION_CATEGORIES),
  amount: amountSchema,
  currency: currencySchema,
  horseId: idSchema.nullable(),
  /** Stored only while `horseId` is null. Lists fill it with the linked horse's name. */
  horseName: optionalNameSchema,
  /** The contract that this transaction pays or refunds. */
  contractId: idSchema.nullable(),
  isDeposit: z.boolean(),
  counterparty: optionalLineSchema,
  documentNo: optionalLineSchema,
  note: notesSchema,
});
export type TransactionInput = z.infer<typeof transactionInputSchema>;

export const transactionSchema = transactionInputSchema.extend({ id: idSchema });
export type Transaction = z.infer<typeof transactionSchema>;

/** The initial values of the editor. A new transaction has no amount yet. */
export type TransactionDraft = Omit<TransactionInput, 'amount'> & { amount?: number };

/** Every optional field of `TransactionInput`, unset. */
export const TRANSACTION_INPUT_DEFAULTS = {
  horseId: null,
  horseName: null,
  contractId: null,
  isDeposit: false,
  counterparty: null,
  documentNo: null,
  note: '',
} satisfies Partial<TransactionInput>;

export function getSignedAmount({ type, amount }: Pick<Transaction, 'type' | 'amount'>): number {
  return type === 'income' ? amount : -amount;
}

function getCandidateRank(horse: HorseSummary): number {
  if (horse.archiveReason !== null) return 3;
  if (horse.isExternal) return 2;
  return horse.isFoal ? 0 : 1;
}

/** Lists the horses that money can be linked to: foals, then own, external and archived horses. */
export function listLinkableHorses(horses: readonly HorseSummary[]): HorseSummary[] {
  return horses
    .filter((horse) => !horse.isPedigreeOnly)
    .sort((first, second) => getCandidateRank(first) - getCandidateRank(second));
}

export function listOwnLinkableHorses(horses: readonly HorseSummary[]): HorseSummary[] {
  return listLinkableHorses(horses).filter((horse) => !horse.isExternal);
}
