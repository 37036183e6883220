export type SalesRoutes = {
  WaitingEntryEditor: { entryId?: string };
  ContractList: undefined;
  ContractDetail: { contractId: string };
  /** `horseId` and `waitingEntryId` prefill a new contract. */
  ContractEditor: { contractId?: string; horseId?: string; waitingEntryId?: string };
};
