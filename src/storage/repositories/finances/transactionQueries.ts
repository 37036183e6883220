import {
  calculateCurrencyTotals,
  type CurrencyTotals,
  type TransactionFilter,
  type YearCount,
} from '@/models/finances/totals';
import type { Transaction, TransactionCategory, TransactionType } from '@/models/finances/transaction';
import type { SqlValue } from '@/services/SqlDriver';
import type { Database } from '@/storage/database';
import { queryJsonRows, queryRows } from '@/storage/rows';

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

type TransactionRow = [
  id: string,
  date: string,
  type: TransactionType,
  category: TransactionCategory,
  amount: number,
  currency: string,
  horseId: string | null,
  horseName: string | null,
  contractId: string | null,
  isDeposit: number,
  counterparty: string | null,
  documentNo: string | null,
  note: string,
];

function createFilterCondition({ year, horseId }: TransactionFilter): Condition {
  const yearText = String(year).padStart(4, '0');
  const dateRange = [`${yearText}-01-01`, `${yearText}-12-31`];
  return horseId
    ? { sql: 'horseId = ? AND date BETWEEN ? AND ?', parameters: [horseId, ...dateRange] }
    : { sql: 'date BETWEEN ? AND ?', parameters: dateRange };
}

/** Lists the transactions that match `condition`, newest first, with the current name of each linked horse. */
export function selectTransactions(database: Database, condition: Condition): Promise<Transaction[]> {
  return database.read(async (session) => {
    const rows = await queryJsonRows<TransactionRow>(
      session,
      `SELECT json_array(transactions.id, date, type, category, amount, currency, horseId,
              coalesce(horses.name, horseName), contractId, isDeposit, counterparty, documentNo, note)
       FROM transactions LEFT JOIN horses ON horses.id = horseId
       WHERE ${condition.sql} ORDER BY date DESC, transactions.rowid DESC`,
      condition.parameters,
    );
    return rows.map((row) => ({
      id: row[0],
      date: row[1],
      type: row[2],
      category: row[3],
      amount: row[4],
      currency: row[5],
      horseId: row[6],
      horseName: row[7],
      contractId: row[8],
      isDeposit: row[9] === 1,
      counterparty: row[10],
      documentNo: row[11],
      note: row[12],
    }));
  });
}

function selectTotals(database: Database, condition: Condition): Promise<CurrencyTotals[]> {
  return database.read(async (session) => {
    const rows = await queryRows<[string, number, TransactionType, TransactionCategory, number]>(
      session,
      `SELECT currency, substr(date, 6, 2) - 1 AS monthIndex, type, category, sum(amount)
       FROM transactions WHERE ${condition.sql} GROUP BY currency, monthIndex, type, category ORDER BY currency`,
      condition.parameters,
    );
    return calculateCurrencyTotals(
      rows.map(([currency, monthIndex, type, category, amount]) => ({ currency, monthIndex, type, category, amount })),
    );
  });
}

export function listTransactions(database: Database, filter: TransactionFilter): Promise<Transaction[]> {
  return selectTransactions(database, createFilterCondition(filter));
}

export function getYearTotals(database: Database, filter: TransactionFilter): Promise<CurrencyTotals[]> {
  return selectTotals(database, createFilterCondition(filter));
}

export function listHorseTransactions(database: Database, horseId: string): Promise<Transaction[]> {
  return selectTransactions(database, { sql: 'horseId = ?', parameters: [horseId] });
}

/** Returns the horse's totals over all years. */
export function getHorseTotals(database: Database, horseId: string): Promise<CurrencyTotals[]> {
  return selectTotals(database, { sql: 'horseId = ?', parameters: [horseId] });
}

export function countTransactionsByYear(database: Database): Promise<YearCount[]> {
  return database.read(async (session) => {
    const rows = await queryRows<[string, number]>(
      session,
      'SELECT substr(date, 1, 4) AS year, count(*) FROM transactions GROUP BY year',
    );
    return rows.map(([year, transactionCount]) => ({ year: Number(year), transactionCount }));
  });
}
