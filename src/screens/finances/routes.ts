import type { TransactionDraft } from '@/models/finances/transaction';

export type FinancesRoutes = {
  /** `suggestion` prefills a new transaction. */
  TransactionEditor: { transactionId?: string; suggestion?: Partial<TransactionDraft> };
};
