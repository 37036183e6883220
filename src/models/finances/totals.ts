import { groupItems } from '../collections';
import { TRANSACTION_TYPES, type TransactionCategory, type TransactionType } from './transaction';

const MONTH_COUNT = 12;

export interface TransactionFilter {
  year: number;
  horseId?: string | null;
}

/** The sum of the transactions that share a currency, month, type and category. */
interface Subtotal {
  currency: string;
  /** 0 is January. */
  monthIndex: number;
  type: TransactionType;
  category: TransactionCategory;
  amount: number;
}

export type CategoryTotal = Pick<Subtotal, 'type' | 'category' | 'amount'>;
type TypeTotals = Record<TransactionType, number>;

export interface CurrencyTotals extends TypeTotals {
  currency: string;
  balance: number;
  /** January to December. */
  months: TypeTotals[];
  /** Income before expenses, each in descending amount. */
  categories: CategoryTotal[];
}

export function sumByType(subtotals: readonly CategoryTotal[]): TypeTotals {
  const totals = { income: 0, expense: 0 };
  for (const { type, amount } of subtotals) totals[type] += amount;
  return totals;
}

function sumByCategory(subtotals: readonly Subtotal[], type: TransactionType): CategoryTotal[] {
  const subtotalsOfType = subtotals.filter((subtotal) => subtotal.type === type);
  return [...groupItems(subtotalsOfType, (subtotal) => subtotal.category)]
    .map(([category, group]) => ({ type, category, amount: sumByType(group)[type] }))
    .sort((first, second) => second.amount - first.amount);
}

/** Returns one entry per currency. Amounts in different currencies are never added. */
export function calculateCurrencyTotals(subtotals: readonly Subtotal[]): CurrencyTotals[] {
  return [...groupItems(subtotals, (subtotal) => subtotal.currency)].map(([currency, group]) => {
    const { income, expense } = sumByType(group);
    const groupsByMonth = groupItems(group, (subtotal) => subtotal.monthIndex);
    return {
      currency,
      income,
      expense,
      balance: income - expense,
      months: Array.from({ length: MONTH_COUNT }, (_month, index) => sumByType(groupsByMonth.get(index) ?? [])),
      categories: TRANSACTION_TYPES.flatMap((type) => sumByCategory(group, type)),
    };
  });
}

export interface YearCount {
  year: number;
  transactionCount: number;
}

/** Returns the year that gained a transaction between two loads, so that the list can follow a save into it. */
export function findIncreasedYear(previousCounts: readonly YearCount[], counts: readonly YearCount[]): number | null {
  const previousCountsByYear = new Map(previousCounts.map(({ year, transactionCount }) => [year, transactionCount]));
  return counts.find((count) => count.transactionCount > (previousCountsByYear.get(count.year) ?? 0))?.year ?? null;
}
