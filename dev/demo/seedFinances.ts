import { TRANSACTION_INPUT_DEFAULTS, type TransactionCategory } from '@/models/finances/transaction';
import { saveTransaction } from '@/storage/repositories/finances/transactions';

import type { DemoContext } from './demoContext';

/** `signedAmount` is in minor units, and negative for an expense. */
type DemoTransaction = [
  dayOffset: number,
  category: TransactionCategory,
  signedAmount: number,
  note: string,
  horse?: string,
  currency?: string,
];

const MONTH_COUNT = 14;

const COUNTERPARTIES: Partial<Record<TransactionCategory, string>> = {
  vet: 'Sample Equine Clinic',
  feed: 'Sample Feed Merchant',
  farrier: 'Sample Forge',
};

const SINGLE_TRANSACTIONS: DemoTransaction[] = [
  [-3, 'vet', -18_650, 'Foal check and IgG test', 'Raven'],
  [-4, 'studFee', 180_000, 'Two bookings', 'Maestro'],
  [-28, 'vet', -9_650, 'Pre-foaling booster', 'Bella'],
  [-40, 'other', -420_000, 'Transport to Pardubice', 'Amálka', 'CZK'],
  [-94, 'vet', -64_000, 'Night call, twins', 'Gitana'],
  [-110, 'other', -1_250_000, 'Breed show entry and stabling', 'Sára', 'CZK'],
  [-146, 'studFee', -120_000, 'Comet', 'Hazel'],
  [-175, 'studFee', 90_000, 'Visiting mare', 'Maestro'],
  [-208, 'studFee', -140_000, 'Vivaldi', 'Sára'],
  [-222, 'studFee', 180_000, 'Two visiting mares', 'Indigo'],
  [-249, 'vet', -17_400, 'Foal check', 'Cinnamon'],
  [-262, 'studFee', 270_000, 'Three visiting mares', 'Maestro'],
  [-313, 'vet', -12_800, 'Pregnancy scan', 'Bella'],
  [-328, 'studFee', -120_000, 'Comet', 'Bella'],
];

function listRecurringTransactions(monthIndex: number): DemoTransaction[] {
  const dayOffset = -Math.round(monthIndex * 30.4);
  const baleCount = 9 + ((monthIndex * 5) % 7);
  const transactions: DemoTransaction[] = [
    [dayOffset - 1, 'feed', -6_000 * baleCount, `Hay, ${baleCount} bales`],
    [dayOffset - 6, 'livery', 84_000, 'Two boxes'],
  ];
  if (monthIndex % 2 === 0) transactions.push([dayOffset - 2, 'farrier', -36_000, 'Trimming, whole herd']);
  return transactions;
}

export async function seedFinances({ session, getDate, getHorseId }: DemoContext): Promise<void> {
  const recurringTransactions = Array.from({ length: MONTH_COUNT }, (_month, index) =>
    listRecurringTransactions(index),
  );
  const transactions = [...SINGLE_TRANSACTIONS, ...recurringTransactions.flat()].sort(
    (first, second) => first[0] - second[0],
  );
  for (const [index, [dayOffset, category, signedAmount, note, horse, currency = 'EUR']] of transactions.entries()) {
    await saveTransaction(session, {
      ...TRANSACTION_INPUT_DEFAULTS,
      date: getDate(dayOffset),
      type: signedAmount > 0 ? 'income' : 'expense',
      category,
      amount: Math.abs(signedAmount),
      currency,
      horseId: horse === undefined ? null : await getHorseId(horse),
      counterparty: COUNTERPARTIES[category] ?? null,
      documentNo: `SAMPLE-${101 + index}`,
      note,
    });
  }
}
