import { groupItems } from '@/models/collections';
import {
  type Contract,
  type ContractDraft,
  EMPTY_BUYER,
  getEntryBuyer,
  getInheritedValues,
} from '@/models/sales/contract';
import { areSnapshotsEqual, type ContractSnapshot, createContractSnapshot } from '@/models/sales/contractSnapshot';
import {
  type ContractDetail,
  type ContractWithPayments,
  type HorseSale,
  isActiveContract,
  listLinkableIncome,
} from '@/models/sales/sale';
import type { SqlValue } from '@/services/SqlDriver';
import type { Database, Session } from '@/storage/database';
import { selectTransactions } from '@/storage/repositories/finances/transactionQueries';
import { getHorseDetail } from '@/storage/repositories/horses/horseDetail';
import { getHorse } from '@/storage/repositories/horses/horses';
import { getSettings } from '@/storage/repositories/settings/settings';
import { getRow, requireRow, selectTableRows } from '@/storage/rows';
import { contracts } from '@/storage/schema';

import { getWaitingEntry } from './waitingEntries';

export function getContract(database: Database, contractId: string): Promise<Contract> {
  return getRow(database, contracts, contractId);
}

/** `condition` must match both contracts of a sale or neither. */
function selectContracts(
  database: Database,
  condition: string,
  parameters: SqlValue[],
): Promise<ContractWithPayments[]> {
  return database.read(async (session) => {
    const rows = await selectTableRows(
      session,
      contracts,
      `WHERE ${condition} ORDER BY signedDate DESC, rowid DESC`,
      parameters,
    );
    // A sale is identified by its first contract.
    const saleIds = new Map<string | null, string>(rows.map(({ id, reservationId }) => [id, reservationId ?? id]));
    const purchaseIds = new Map(rows.map(({ id, reservationId }) => [reservationId, id]));
    const payments = await selectTransactions(session, {
      sql: `contractId IN (SELECT id FROM contracts WHERE ${condition})`,
      parameters,
    });
    const paymentsBySaleId = groupItems(payments, ({ contractId }) => saleIds.get(contractId));
    return rows.map((contract) => ({
      ...contract,
      purchaseId: purchaseIds.get(contract.id) ?? null,
      payments: paymentsBySaleId.get(saleIds.get(contract.id)) ?? [],
    }));
  });
}

/** Lists every contract, newest first. */
export function listContracts(database: Database): Promise<ContractWithPayments[]> {
  return selectContracts(database, 'true', []);
}

/** A `horseId` of null lists the contracts of deleted horses. */
export function listHorseContracts(database: Database, horseId: string | null): Promise<ContractWithPayments[]> {
  return selectContracts(database, 'horseId IS ?', [horseId]);
}

export function getHorseSale(database: Database, horseId: string): Promise<HorseSale> {
  return database.read(async (session) => {
    const { name: horseName, foalStatus } = await getHorse(session, horseId);
    const activeContract = (await listHorseContracts(session, horseId)).find(isActiveContract) ?? null;
    const unlinkedIncome = await selectTransactions(session, {
      // The unary plus keeps SQLite off the contract index, in which nearly every row is null.
      sql: "horseId = ? AND +contractId IS NULL AND category = 'foalSale' AND type = 'income'",
      parameters: [horseId],
    });
    return { horseId, horseName, foalStatus, activeContract, unlinkedIncome };
  });
}

export async function getCurrentSnapshot(session: Session, horseId: string): Promise<ContractSnapshot> {
  return createContractSnapshot(await getHorseDetail(session, horseId), await getSettings(session));
}

export function getContractDetail(database: Database, contractId: string): Promise<ContractDetail> {
  return database.read(async (session) => {
    const { horseId } = await getContract(session, contractId);
    const matchingContracts = (await listHorseContracts(session, horseId)).filter(({ id }) => id === contractId);
    const contract = requireRow(matchingContracts, contractId);
    if (horseId === null) return { ...contract, foalStatus: null, linkableIncome: [], isSnapshotOutdated: false };
    const sale = await getHorseSale(session, horseId);
    const linkableIncome = listLinkableIncome(sale, contract.buyerName);
    const isSnapshotOutdated = !areSnapshotsEqual(contract, await getCurrentSnapshot(session, horseId));
    return { ...contract, foalStatus: sale.foalStatus, linkableIncome, isSnapshotOutdated };
  });
}

/** Prefills a new contract from the waiting entry, or from the horse and its active reservation. */
export function getContractDefaults(
  database: Database,
  { horseId, waitingEntryId }: { horseId?: string; waitingEntryId?: string },
): Promise<Omit<ContractDraft, 'terms'>> {
  return database.read(async (session) => {
    const { language, defaultCurrency } = await getSettings(session);
    const defaults = {
      ...(waitingEntryId === undefined ? EMPTY_BUYER : getEntryBuyer(await getWaitingEntry(session, waitingEntryId))),
      horseId: horseId ?? null,
      deposit: null,
      currency: defaultCurrency,
      signedDate: session.getToday(),
      handoverDate: null,
      language,
    };
    if (horseId === undefined || waitingEntryId !== undefined) return { ...defaults, type: 'reservation' };

    const { activeContract, foalStatus } = await getHorseSale(session, horseId);
    if (activeContract?.type === 'reservation') {
      return { ...defaults, ...getInheritedValues(activeContract), type: 'purchase' };
    }
    return { ...defaults, type: foalStatus === null || foalStatus === 'sold' ? 'purchase' : 'reservation' };
  });
}
