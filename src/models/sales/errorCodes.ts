export type SalesErrorCode = 'sales:errors.depositAbovePrice' | 'sales:errors.hasActiveContract';
