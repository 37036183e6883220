import { type CellObject, utils, type WorkSheet, write } from 'xlsx';

import type { Translate } from '@/i18n/createI18n';
import { joinFacts } from '@/i18n/formatters';
import { countDaysBetween, type IsoDate } from '@/models/dates';
import { convertToMajorUnits, getMinorDigitCount } from '@/models/finances/money';
import { type CurrencyTotals, sumByType } from '@/models/finances/totals';
import { type Transaction, TRANSACTION_CATEGORIES, TRANSACTION_TYPES } from '@/models/finances/transaction';

import { applyWorkbookLayout } from './workbookLayout';

/** Day 0 of spreadsheet date serials. */
const SERIAL_EPOCH = '1899-12-30';
/** The built-in short date format, which spreadsheet programs show in the reader's locale. */
const DATE_FORMAT = 'm/d/yy';
/** In characters. The padding leaves room for grouping and decimals. */
const COLUMN_WIDTH = { min: 12, max: 60, padding: 6 };
const HEADER_ROW_NUMBER = 1;

type Row = (CellObject | null)[];

function createTextCell(text: string | null): CellObject | null {
  if (!text) return null;
  // Readers decode "_x0041_" as "A" unless its underscore is escaped, and Excel prints soft hyphens.
  return { t: 's', v: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_').replaceAll('\u00ad', '') };
}

/** A serial number, unlike a `Date`, cannot be shifted by the time zone. */
function createDateCell(date: IsoDate): CellObject {
  return { t: 'n', v: countDaysBetween(SERIAL_EPOCH, date), z: DATE_FORMAT };
}

function createAmountCell(amount: number, currency: string): CellObject {
  return { t: 'n', v: convertToMajorUnits(amount, currency), z: `#,##${(0).toFixed(getMinorDigitCount(currency))}` };
}

function createSheet(headers: string[], bodyRows: Row[]): WorkSheet {
  // A header takes the number format of its column, which aligns it with the numbers below.
  const headerRow = headers.map((header, index): CellObject => ({
    t: 's',
    v: header,
    z: bodyRows.find((row) => row[index])?.[index]?.z,
  }));
  const rows = [headerRow, ...bodyRows];
  const sheet = utils.aoa_to_sheet(rows);
  sheet['!cols'] = headers.map((_header, index) => {
    const maxLength = rows.reduce((length, row) => Math.max(length, String(row[index]?.v ?? '').length), 0);
    return { wch: Math.min(COLUMN_WIDTH.max, Math.max(COLUMN_WIDTH.min, maxLength + COLUMN_WIDTH.padding)) };
  });
  return sheet;
}

function createTransactionSheet(t: Translate, transactions: readonly Transaction[]): WorkSheet {
  const categoryLabels = new Map(TRANSACTION_CATEGORIES.map((name) => [name, t(`finances:categories.${name}`)]));
  const depositLabel = t('finances:fields.deposit');
  const headers = [
    t('common:fields.date'),
    t('finances:fields.documentNo'),
    t('finances:fields.category'),
    ...TRANSACTION_TYPES.map((type) => t(`finances:types.${type}`)),
    t('finances:fields.currency'),
    t('finances:workbook.counterparty'),
    t('finances:fields.horse'),
    t('common:fields.notes'),
  ];
  const rows = transactions.map(({ amount, currency, ...transaction }) => [
    createDateCell(transaction.date),
    createTextCell(transaction.documentNo),
    createTextCell(categoryLabels.get(transaction.category) ?? null),
    ...TRANSACTION_TYPES.map((type) => (type === transaction.type ? createAmountCell(amount, currency) : null)),
    createTextCell(currency),
    createTextCell(transaction.counterparty),
    createTextCell(transaction.horseName),
    createTextCell(joinFacts(transaction.isDeposit && depositLabel, transaction.note)),
  ]);
  return createSheet(headers, rows);
}

function createTotalRows(t: Translate, totals: CurrencyTotals): Row[] {
  const { currency } = totals;
  function createRow(label: string, income: number, expense: number): Row {
    const amountCells = [income, expense, income - expense].map((amount) => createAmountCell(amount, currency));
    return [createTextCell(currency), createTextCell(label), ...amountCells];
  }

  const categoryRows = TRANSACTION_CATEGORIES.flatMap((category) => {
    const categoryTotals = totals.categories.filter((total) => total.category === category);
    if (categoryTotals.length === 0) return [];
    const { income, expense } = sumByType(categoryTotals);
    return [createRow(t(`finances:categories.${category}`), income, expense)];
  });
  return [...categoryRows, createRow(t('finances:workbook.total'), totals.income, totals.expense), []];
}

function createTotalsSheet(t: Translate, rows: Row[]): WorkSheet {
  const headers = [
    t('finances:fields.currency'),
    t('finances:fields.category'),
    t('finances:totals.income'),
    t('finances:totals.expense'),
    t('finances:workbook.balance'),
  ];
  return createSheet(headers, rows);
}

/** Returns an XLSX file with `transactions` on its first sheet, in the given order, and `totals` on its second. */
export function createFinanceWorkbook(
  t: Translate,
  { year, transactions, totals }: { year: number; transactions: Transaction[]; totals: CurrencyTotals[] },
): Uint8Array {
  const totalRows = totals.flatMap((currencyTotals) => createTotalRows(t, currencyTotals));
  // An empty row follows each currency's total. Its index in the body is one less than the total's row number.
  const sumRowNumbers = totalRows.flatMap((row, index) => (row.length === 0 ? [index + 1] : []));
  const workbook = utils.book_new();
  const transactionSheetName = t('finances:workbook.transactionSheet', { year });
  utils.book_append_sheet(workbook, createTransactionSheet(t, transactions), transactionSheetName);
  utils.book_append_sheet(workbook, createTotalsSheet(t, totalRows), t('finances:workbook.totalsSheet', { year }));
  // Without the shared string table, xlsx marks text as a formula result.
  const bytes = new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true }) as ArrayBuffer);
  return applyWorkbookLayout(bytes, [[HEADER_ROW_NUMBER], [HEADER_ROW_NUMBER, ...sumRowNumbers]]);
}
