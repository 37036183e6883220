import { eq, or } from 'drizzle-orm';

import { DomainError } from '@/models/DomainError';
import type { FoalStatus } from '@/models/horses/horse';
import { type Contract, type ContractInput, contractInputSchema } from '@/models/sales/contract';
import {
  findContinuedReservation,
  getRelatedContractId,
  hasBuyer,
  type PaymentSuggestion,
  suggestSaleIncome,
} from '@/models/sales/sale';
import type { Database, Session } from '@/storage/database';
import { getHorse, updateHorseColumns } from '@/storage/repositories/horses/horses';
import { deleteRow, saveRow } from '@/storage/rows';
import { contracts, transactions, waitingEntries } from '@/storage/schema';

import { getContract, getContractDetail, getCurrentSnapshot, getHorseSale } from './contractQueries';

interface ConflictOptions {
  /** Allows the horse's active contract to be cancelled where it conflicts. Otherwise the conflict is an error. */
  canCancelContract?: boolean;
}

/** A horse that was never a foal of the stable has no status, and does not get one from a contract. */
async function updateExistingFoalStatus(session: Session, horseId: string, foalStatus: FoalStatus): Promise<void> {
  const horse = await getHorse(session, horseId);
  if (horse.foalStatus !== null) await updateHorseColumns(session, horseId, { foalStatus });
}

async function setEntryFoal({ orm }: Session, entryId: string | null, foalId: string | null): Promise<void> {
  if (entryId === null) return;
  await orm.update(waitingEntries).set({ foalId, foalName: null }).where(eq(waitingEntries.id, entryId));
}

/** Cancels both contracts of a sale, makes the foal available and unlinks the waiting entry. Payments are kept. */
export function cancelContract(database: Database, contractId: string): Promise<void> {
  return database.write(async (session) => {
    const { horseId, waitingEntryId, reservationId, cancelledDate } = await getContract(session, contractId);
    // The foal may since have been reserved for another buyer.
    if (cancelledDate !== null) return;
    const firstContractId = reservationId ?? contractId;
    await session.orm
      .update(contracts)
      .set({ cancelledDate: session.getToday() })
      .where(or(eq(contracts.id, firstContractId), eq(contracts.reservationId, firstContractId)));
    await setEntryFoal(session, waitingEntryId, null);
    if (horseId !== null) await updateExistingFoalStatus(session, horseId, 'available');
  });
}

async function cancelConflictingContract(
  session: Session,
  contract: Contract,
  options: ConflictOptions,
): Promise<void> {
  if (!options.canCancelContract) {
    throw new DomainError(
      'sales:errors.hasActiveContract',
      `Expected no active contract for horse ${contract.horseId}, found ${contract.id}`,
      { values: { buyer: contract.buyerName } },
    );
  }
  await cancelContract(session, contract.id);
}

/** Creates a contract with its snapshot, reserves the foal and links the waiting entry. Returns the contract's id. */
export function createContract(
  database: Database,
  input: ContractInput,
  options: ConflictOptions = {},
): Promise<string> {
  return database.write(async (session) => {
    const values = contractInputSchema.parse(input);
    const { horseId } = values;
    if (horseId === null) {
      throw new DomainError('common:errors.required', 'Expected a horseId, received null', { field: 'horseId' });
    }
    const sale = await getHorseSale(session, horseId);
    const reservation = findContinuedReservation(sale, values);
    if (sale.activeContract && !reservation) await cancelConflictingContract(session, sale.activeContract, options);

    const isSold = (await getHorse(session, horseId)).foalStatus === 'sold';
    if (!isSold || values.type === 'reservation') await updateExistingFoalStatus(session, horseId, 'reserved');
    const { waitingEntryId } = reservation ?? values;
    await setEntryFoal(session, waitingEntryId, horseId);
    return saveRow(session, contracts, undefined, {
      ...values,
      ...(await getCurrentSnapshot(session, horseId)),
      waitingEntryId,
      reservationId: reservation?.id ?? null,
    });
  });
}

/** Keeps the links and the snapshot. The type is also kept once a sale has both of its contracts. */
export function updateContract(database: Database, contractId: string, input: ContractInput): Promise<void> {
  return database.write(async (session) => {
    const { horseId, waitingEntryId, reservationId, ...values } = contractInputSchema.parse(input);
    const contract = await getContractDetail(session, contractId);
    const type = getRelatedContractId(contract) === null ? values.type : contract.type;
    await session.orm
      .update(contracts)
      .set({ ...values, type })
      .where(eq(contracts.id, contractId));
  });
}

/** Replaces the stored horse and seller details with the current ones. */
export function refreshContractSnapshot(database: Database, contractId: string): Promise<void> {
  return database.write(async (session) => {
    const { horseId } = await getContract(session, contractId);
    if (horseId === null) {
      throw new DomainError('common:errors.recordNotFound', `Expected a horse for contract ${contractId}, found none`);
    }
    const snapshot = await getCurrentSnapshot(session, horseId);
    await session.orm.update(contracts).set(snapshot).where(eq(contracts.id, contractId));
  });
}

/**
 * Deletes a contract and keeps its payments, which move to the sale's other contract if there is one. Deleting the
 * only active contract unlinks the waiting entry and makes a reserved foal available; a sold foal stays sold.
 */
export function deleteContract(database: Database, contractId: string): Promise<void> {
  return database.write(async (session) => {
    const contract = await getContractDetail(session, contractId);
    const relatedContractId = getRelatedContractId(contract);
    await session.orm
      .update(transactions)
      .set({ contractId: relatedContractId })
      .where(eq(transactions.contractId, contractId));
    await deleteRow(session, contracts, contractId);
    if (relatedContractId !== null || contract.cancelledDate !== null) return;

    await setEntryFoal(session, contract.waitingEntryId, null);
    if (contract.horseId !== null && contract.foalStatus === 'reserved') {
      await updateHorseColumns(session, contract.horseId, { foalStatus: 'available' });
    }
  });
}

/** Sets the status. For `sold` it returns the income that is still to be recorded, if any. */
export function setFoalStatus(
  database: Database,
  horseId: string,
  foalStatus: FoalStatus,
  options: ConflictOptions = {},
): Promise<PaymentSuggestion | null> {
  return database.write(async (session) => {
    const sale = await getHorseSale(session, horseId);
    if (sale.activeContract && !hasBuyer(foalStatus)) {
      await cancelConflictingContract(session, sale.activeContract, options);
    }
    await updateHorseColumns(session, horseId, { foalStatus });
    return foalStatus === 'sold' ? suggestSaleIncome(sale) : null;
  });
}
