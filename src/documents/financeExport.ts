import type { Localization } from '@/i18n/localization';
import type { Database } from '@/storage/database';
import { getYearTotals, listTransactions } from '@/storage/repositories/finances/transactionQueries';
import { getSettings } from '@/storage/repositories/settings/settings';

import { createFileName, type ExportedFile } from './exportedFile';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Returns the workbook of all transactions dated in `year`, oldest first. */
export async function createFinanceExport(
  database: Database,
  { t }: Localization,
  year: number,
): Promise<ExportedFile> {
  // Imported on demand, so that startup does not evaluate xlsx.
  const { createFinanceWorkbook } = await import('./financeWorkbook');
  const { stableName, transactions, totals } = await database.read(async (session) => ({
    stableName: (await getSettings(session)).stableName,
    transactions: (await listTransactions(session, { year })).reverse(),
    totals: await getYearTotals(session, { year }),
  }));
  return {
    fileName: createFileName([t('common:tabs.finances'), year, stableName], 'xlsx'),
    mimeType: XLSX_MIME_TYPE,
    bytes: createFinanceWorkbook(t, { year, transactions, totals }),
  };
}
