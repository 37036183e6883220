import { z } from 'zod';

import { amountSchema } from '../finances/money';
import { addressSchema, currencySchema, LANGUAGES } from '../settings/settings';
import {
  createFieldIssue,
  dateSchema,
  idSchema,
  notesSchema,
  optionalLineSchema,
  requiredLineSchema,
} from '../validation';
import { contractSnapshotSchema } from './contractSnapshot';
import type { WaitingEntry } from './waitingEntry';

export const CONTRACT_TYPES = ['reservation', 'purchase'] as const;
export type ContractType = (typeof CONTRACT_TYPES)[number];

export const contractInputSchema = z
  .object({
    type: z.enum(CONTRACT_TYPES),
    /** Null once the horse is deleted. This link and the next two are fixed when the contract is created. */
    horseId: idSchema.nullable(),
    waitingEntryId: idSchema.nullable(),
    /** The reservation that a purchase contract continues. The two share their payments. */
    reservationId: idSchema.nullable(),
    buyerName: requiredLineSchema,
    buyerContact: optionalLineSchema,
    buyerAddress: addressSchema,
    price: amountSchema,
    deposit: amountSchema.nullable(),
    currency: currencySchema,
    signedDate: dateSchema,
    handoverDate: dateSchema.nullable(),
    language: z.enum(LANGUAGES),
    terms: notesSchema,
  })
  .refine(
    ({ price, deposit }) => deposit === null || deposit <= price,
    createFieldIssue('deposit', 'sales:errors.depositAbovePrice'),
  );
export type ContractInput = z.infer<typeof contractInputSchema>;

export const newContractInputSchema = contractInputSchema.safeExtend({ horseId: idSchema.nullable().refine(Boolean) });

export const contractSchema = contractInputSchema.safeExtend({
  ...contractSnapshotSchema.shape,
  id: idSchema,
  cancelledDate: dateSchema.nullable(),
});
export type Contract = z.infer<typeof contractSchema>;

/** The initial values of the editor. A new contract may have no price yet. */
export type ContractDraft = Omit<ContractInput, 'price'> & { price?: number };

type BuyerValues = Pick<
  ContractInput,
  'waitingEntryId' | 'reservationId' | 'buyerName' | 'buyerContact' | 'buyerAddress'
>;

export const EMPTY_BUYER: BuyerValues = {
  waitingEntryId: null,
  reservationId: null,
  buyerName: '',
  buyerContact: null,
  buyerAddress: null,
};

export function getEntryBuyer({ id, personName, contact }: WaitingEntry): BuyerValues {
  return { ...EMPTY_BUYER, waitingEntryId: id, buyerName: personName, buyerContact: contact };
}

/** Returns the values that a purchase contract inherits from `reservation`. */
export function getInheritedValues(
  reservation: Contract,
): Omit<ContractInput, 'type' | 'horseId' | 'signedDate' | 'terms'> {
  const { id, waitingEntryId, buyerName, buyerContact, buyerAddress } = reservation;
  const { price, deposit, currency, handoverDate, language } = reservation;
  const buyer = { reservationId: id, waitingEntryId, buyerName, buyerContact, buyerAddress };
  return { ...buyer, price, deposit, currency, handoverDate, language };
}
