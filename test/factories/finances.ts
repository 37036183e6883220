import readXlsxFile from 'read-excel-file/universal';

import { TRANSACTION_INPUT_DEFAULTS, type TransactionInput } from '@/models/finances/transaction';
import type { Database } from '@/storage/database';
import { getTransaction, saveTransaction } from '@/storage/repositories/finances/transactions';

export async function insertTransaction(database: Database, overrides: Partial<TransactionInput> = {}) {
  const input: TransactionInput = {
    ...TRANSACTION_INPUT_DEFAULTS,
    date: '2026-01-10',
    type: 'expense',
    category: 'vet',
    amount: 9650,
    currency: 'EUR',
    ...overrides,
  };
  return getTransaction(database, await saveTransaction(database, input));
}

/** Returns the rows of each sheet, read by another library than the one that wrote them. */
export async function readWorkbook(bytes: Uint8Array = new Uint8Array()) {
  const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
  return sheets.map((sheet) => sheet.data);
}
