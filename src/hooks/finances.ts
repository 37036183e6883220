import type { UseQueryResult } from '@tanstack/react-query';

import { createFinanceExport } from '@/documents/financeExport';
import type { CurrencyTotals, TransactionFilter, YearCount } from '@/models/finances/totals';
import type { Transaction, TransactionDraft } from '@/models/finances/transaction';
import {
  countTransactionsByYear,
  getHorseTotals,
  getYearTotals,
  listHorseTransactions,
  listTransactions,
} from '@/storage/repositories/finances/transactionQueries';
import {
  deleteTransaction,
  getTransaction,
  getTransactionDefaults,
  linkTransaction,
  saveTransaction,
} from '@/storage/repositories/finances/transactions';

import { type Commands, useCommands, useDatabaseQuery, useEditorQuery } from './database';

interface Ledger {
  totals: CurrencyTotals[];
  transactions: Transaction[];
}

/** `yearCounts` covers all years and horses, whatever the filter. */
export function useYearLedger(filter: TransactionFilter): UseQueryResult<Ledger & { yearCounts: YearCount[] }> {
  return useDatabaseQuery(['yearLedger', filter], async (database) => ({
    totals: await getYearTotals(database, filter),
    transactions: await listTransactions(database, filter),
    yearCounts: await countTransactionsByYear(database),
  }));
}

export function useHorseLedger(horseId: string): UseQueryResult<Ledger> {
  return useDatabaseQuery(['horseLedger', horseId], async (database) => ({
    totals: await getHorseTotals(database, horseId),
    transactions: await listHorseTransactions(database, horseId),
  }));
}

export function useTransactionDraft(transactionId: string | undefined): UseQueryResult<TransactionDraft> {
  return useEditorQuery<TransactionDraft>((database) =>
    transactionId === undefined ? getTransactionDefaults(database) : getTransaction(database, transactionId),
  );
}

const FINANCE_COMMANDS = { saveTransaction, linkTransaction, deleteTransaction, createFinanceExport };

export function useFinanceCommands(): Commands<typeof FINANCE_COMMANDS> {
  return useCommands(FINANCE_COMMANDS);
}
