import { insertTransaction, readWorkbook } from '@test/factories/finances';
import { insertFoal } from '@test/factories/horses';
import { createTestDatabase, createTestLocalization } from '@test/testDevice';

import type { Database } from '@/storage/database';
import { updateSettings } from '@/storage/repositories/settings/settings';

import { createFinanceExport } from './financeExport';

async function exportYear(database: Database) {
  const file = await createFinanceExport(database, await createTestLocalization(), 2026);
  const [transactionRows = [], totalRows = []] = await readWorkbook(file.bytes);
  return { fileName: file.fileName, transactionRows, totalRows };
}

it('writes a transaction with a date cell and a number cell', async () => {
  const database = await createTestDatabase();
  const foal = await insertFoal(database);
  const details = { horseId: foal.id, counterparty: 'Buyer A', documentNo: '007', isDeposit: true, note: 'Cash' };
  await insertTransaction(database, { ...details, type: 'income', category: 'foalSale', amount: 200_050 });

  expect((await exportYear(database)).transactionRows).toEqual([
    ['Date', 'Document number', 'Category', 'Income', 'Expense', 'Currency', 'Counterparty', 'Horse', 'Notes'],
    [new Date('2026-01-10'), '007', 'Foal sale', 2000.5, null, 'EUR', 'Buyer A', 'Cinnamon', 'Deposit · Cash'],
  ]);
});

it('orders transactions oldest first', async () => {
  const database = await createTestDatabase();
  await insertTransaction(database, { date: '2026-12-31', note: 'December' });
  await insertTransaction(database, { date: '2026-01-01', note: 'January' });

  const { transactionRows } = await exportYear(database);

  expect(transactionRows.map((row) => row.at(-1))).toEqual(['Notes', 'January', 'December']);
});

it('totals each currency and category on the second sheet', async () => {
  const database = await createTestDatabase();
  await insertTransaction(database, { category: 'studFee', type: 'income', amount: 90_000 });
  await insertTransaction(database, { category: 'studFee', amount: 120_000 });
  await insertTransaction(database, { amount: 9650 });
  await insertTransaction(database, { amount: 1234, currency: 'KWD' });

  expect((await exportYear(database)).totalRows).toEqual([
    ['Currency', 'Category', 'Income', 'Expenses', 'Balance'],
    ['EUR', 'Stud fee', 900, 1200, -300],
    ['EUR', 'Vet', 0, 96.5, -96.5],
    ['EUR', 'Total', 900, 1296.5, -396.5],
    [null, null, null, null, null],
    ['KWD', 'Vet', 0, 1.234, -1.234],
    ['KWD', 'Total', 0, 1.234, -1.234],
  ]);
});

it.each(['=1+1', '<b>&"Łucja"', '&amp;', '2026-01-01', 'First line\nSecond line'])(
  'keeps the text %j literal',
  async (note) => {
    const database = await createTestDatabase();
    await insertTransaction(database, { note });

    expect((await exportYear(database)).transactionRows[1]?.at(-1)).toBe(note);
  },
);

it('names the file after the year and the stable', async () => {
  const database = await createTestDatabase();
  await updateSettings(database, { stableName: 'Hřebčín A/B' });

  expect((await exportYear(database)).fileName).toBe('Finances-2026-Hřebčín-A-B.xlsx');
});
