export type FinancesErrorCode = 'finances:errors.contractOfOtherHorse';
