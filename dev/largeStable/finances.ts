import { addCalendarDays, type IsoDate } from '@/models/dates';
import type { Horse } from '@/models/horses/horse';
import { contracts, transactions, waitingEntries } from '@/storage/schema';

import type { GeneratorContext } from './generatorContext';

const EXPENSE_CATEGORIES = ['studFee', 'vet', 'feed', 'farrier'] as const;
const CURRENCY = 'EUR';
const CONTRACT_TERMS =
  'The seller hands over the horse with its passport. Ownership passes to the buyer when the price is paid in full.';

export function addYearlyExpenses(context: GeneratorContext, horseId: string, year: number): void {
  const { addRow, pickInteger, today } = context;
  for (const category of EXPENSE_CATEGORIES) {
    const date = addCalendarDays(`${year}-01-01`, pickInteger(0, 364));
    if (date > today) continue;
    addRow(transactions, {
      date,
      type: 'expense',
      category,
      amount: pickInteger(4000, 150_000),
      currency: CURRENCY,
      horseId,
      isDeposit: false,
      counterparty: `Sample Supplier ${pickInteger(1, 20)}`,
      documentNo: `${year}-${pickInteger(10_000, 99_999)}`,
      note: 'Paid by bank transfer',
    });
  }
}

export function addFoalSale(
  { addRow, pickInteger }: GeneratorContext,
  foal: Pick<Horse, 'id' | 'name' | 'sex' | 'birthDate'>,
  date: IsoDate,
): void {
  const sale = { horseId: foal.id, currency: CURRENCY };
  const price = pickInteger(60, 200) * 10_000;
  const buyerName = `Sample Buyer ${pickInteger(1, 999)}`;
  const contractId = addRow(contracts, {
    ...sale,
    type: 'purchase',
    buyerName,
    buyerContact: 'buyer@example.com',
    price,
    signedDate: date,
    handoverDate: date,
    language: 'en',
    terms: CONTRACT_TERMS,
    horseName: foal.name,
    horseSex: foal.sex,
    horseIsFoal: true,
    horseBirthDate: foal.birthDate,
    sellerStableName: 'Sample Stud',
  });
  addRow(transactions, {
    ...sale,
    date,
    type: 'income',
    category: 'foalSale',
    amount: price,
    contractId,
    isDeposit: false,
    counterparty: buyerName,
    note: '',
  });
}

export function addWaitingList({ addRow, today }: GeneratorContext, entryCount: number): void {
  for (let position = 0; position < entryCount; position++)
    addRow(waitingEntries, { personName: `Sample Buyer ${position + 1}`, wish: 'A filly', addedAt: today, position });
}
