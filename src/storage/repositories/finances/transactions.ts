import { desc, ne, sql } from 'drizzle-orm';

import { DomainError } from '@/models/DomainError';
import {
  type Transaction,
  TRANSACTION_INPUT_DEFAULTS,
  type TransactionDraft,
  type TransactionInput,
  transactionInputSchema,
} from '@/models/finances/transaction';
import type { Database, Session } from '@/storage/database';
import { getSettings } from '@/storage/repositories/settings/settings';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { contracts, transactions } from '@/storage/schema';

export function getTransaction(database: Database, transactionId: string): Promise<Transaction> {
  return getRow(database, transactions, transactionId);
}

/** Returns today, the default currency, and the type and category last used for anything but a sale. */
export function getTransactionDefaults(database: Database): Promise<TransactionDraft> {
  return database.read(async (session) => {
    const [lastUsedValues] = await session.orm
      .select({ type: transactions.type, category: transactions.category })
      .from(transactions)
      .where(ne(transactions.category, 'foalSale'))
      .orderBy(desc(sql`rowid`))
      .limit(1);
    return {
      ...TRANSACTION_INPUT_DEFAULTS,
      ...(lastUsedValues ?? { type: 'expense', category: 'vet' }),
      date: session.getToday(),
      currency: (await getSettings(session)).defaultCurrency,
    };
  });
}

async function assertContractMatchesHorse(session: Session, { contractId, horseId }: TransactionInput): Promise<void> {
  if (contractId === null) return;
  const contract = await getRow(session, contracts, contractId);
  if (contract.horseId === horseId) return;
  throw new DomainError(
    'finances:errors.contractOfOtherHorse',
    `Expected horseId ${contract.horseId} of contract ${contractId}, received ${horseId}`,
    { field: 'horseId', values: { name: contract.horseName } },
  );
}

export function saveTransaction(database: Database, input: TransactionInput, transactionId?: string): Promise<string> {
  return database.write(async (session) => {
    const parsedInput = transactionInputSchema.parse(input);
    const isSale = parsedInput.category === 'foalSale';
    const values = {
      ...parsedInput,
      horseName: parsedInput.horseId === null ? parsedInput.horseName : null,
      contractId: isSale ? parsedInput.contractId : null,
      isDeposit: isSale && parsedInput.isDeposit,
    };
    await assertContractMatchesHorse(session, values);
    return saveRow(session, transactions, transactionId, values);
  });
}

/** Makes an existing sale transaction a payment of the contract with `contractId`. */
export function linkTransaction(database: Database, transactionId: string, contractId: string): Promise<void> {
  return database.write(async (session) => {
    await saveTransaction(session, { ...(await getTransaction(session, transactionId)), contractId }, transactionId);
  });
}

export function deleteTransaction(database: Database, transactionId: string): Promise<void> {
  return deleteRow(database, transactions, transactionId);
}
