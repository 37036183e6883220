import type { TransactionInput } from '@/models/finances/transaction';
import type { Contract, ContractInput } from '@/models/sales/contract';
import { createPaymentSuggestion } from '@/models/sales/sale';
import type { WaitingEntryInput } from '@/models/sales/waitingEntry';
import type { Database } from '@/storage/database';
import { getContract, getContractDefaults } from '@/storage/repositories/sales/contractQueries';
import { createContract } from '@/storage/repositories/sales/contracts';
import { getWaitingEntry, saveWaitingEntry } from '@/storage/repositories/sales/waitingEntries';

import { createTestDevice } from '../testDevice';
import { insertTransaction } from './finances';
import { insertFoal } from './horses';

export async function insertWaitingEntry(database: Database, overrides: Partial<WaitingEntryInput> = {}) {
  const input = { personName: 'Buyer A', contact: 'a@example.com', wish: '', addedAt: '2025-03-03', ...overrides };
  return getWaitingEntry(database, await saveWaitingEntry(database, input));
}

/** Saves the contract that the editor would offer for the horse: a reservation, or the purchase that continues it. */
export async function insertContract(database: Database, overrides: Partial<ContractInput> & { horseId: string }) {
  const defaults = await getContractDefaults(database, { horseId: overrides.horseId });
  const input = { ...defaults, buyerName: 'Buyer A', price: 1_200_000, deposit: 200_000, terms: 'Terms', ...overrides };
  return getContract(database, await createContract(database, input, { canCancelContract: true }));
}

export function insertDeposit(database: Database, contract: Contract, overrides: Partial<TransactionInput> = {}) {
  return insertTransaction(database, { ...createPaymentSuggestion(contract, 200_000), isDeposit: true, ...overrides });
}

/** Returns a device on which Buyer A has reserved Cinnamon for €12,000, with an unpaid deposit of €2,000. */
export async function createReservedFoalDevice() {
  const { services, database } = await createTestDevice();
  const foal = await insertFoal(database);
  const entry = await insertWaitingEntry(database);
  const reservation = await insertContract(database, { horseId: foal.id, waitingEntryId: entry.id });
  return { services, database, foal, entry, reservation };
}
