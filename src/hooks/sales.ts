import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadDefaultTerms } from '@/i18n/contractTerms';
import type { ContractDraft, ContractType } from '@/models/sales/contract';
import type { ContractDetail, ContractWithPayments, HorseSale } from '@/models/sales/sale';
import type { WaitingEntry, WaitingListItem } from '@/models/sales/waitingEntry';
import type { Language } from '@/models/settings/settings';
import {
  getContractDefaults,
  getContractDetail,
  getHorseSale,
  listContracts,
  listHorseContracts,
} from '@/storage/repositories/sales/contractQueries';
import {
  cancelContract,
  createContract,
  deleteContract,
  refreshContractSnapshot,
  setFoalStatus,
  updateContract,
} from '@/storage/repositories/sales/contracts';
import {
  deleteWaitingEntry,
  getWaitingEntry,
  listWaitingEntries,
  reorderWaitingEntries,
  saveWaitingEntry,
} from '@/storage/repositories/sales/waitingEntries';

import { type Commands, useCommands, useDatabaseQuery, useEditedRecord, useEditorQuery } from './database';

export function useWaitingList(): UseQueryResult<WaitingListItem[]> {
  return useDatabaseQuery(['waitingList'], listWaitingEntries);
}

export function useEditedWaitingEntry(entryId: string | undefined): UseQueryResult<WaitingEntry | null> {
  return useEditedRecord(getWaitingEntry, entryId);
}

export function useContracts(): UseQueryResult<ContractWithPayments[]> {
  return useDatabaseQuery(['contracts'], listContracts);
}

export function useHorseContracts(horseId: string): UseQueryResult<ContractWithPayments[]> {
  return useDatabaseQuery(['horseContracts', horseId], (database) => listHorseContracts(database, horseId));
}

export function useContractDetail(contractId: string): UseQueryResult<ContractDetail> {
  return useDatabaseQuery(['contractDetail', contractId], (database) => getContractDetail(database, contractId));
}

/** Returns null without a horse and while its sale loads. */
export function useHorseSale(horseId: string | null): HorseSale | null {
  const { data: sale } = useDatabaseQuery(['horseSale', horseId], async (database) =>
    horseId === null ? null : getHorseSale(database, horseId),
  );
  return sale?.horseId === horseId ? sale : null;
}

export interface ContractEditorData {
  /** Null when the editor creates a contract. */
  contract: ContractDetail | null;
  draft: ContractDraft;
}

export function useContractEditorData(source: {
  contractId?: string;
  horseId?: string;
  waitingEntryId?: string;
}): UseQueryResult<ContractEditorData> {
  return useEditorQuery<ContractEditorData>(async (database) => {
    if (source.contractId !== undefined) {
      const contract = await getContractDetail(database, source.contractId);
      return { contract, draft: contract };
    }
    const defaults = await getContractDefaults(database, source);
    return { contract: null, draft: { ...defaults, terms: await loadDefaultTerms(defaults) } };
  });
}

export function useDefaultTerms(type: ContractType, language: Language): UseQueryResult<string> {
  return useQuery({
    queryKey: ['defaultTerms', type, language],
    queryFn: () => loadDefaultTerms({ type, language }),
    placeholderData: keepPreviousData,
  });
}

const SALES_COMMANDS = {
  saveWaitingEntry,
  reorderWaitingEntries,
  deleteWaitingEntry,
  getHorseSale,
  createContract,
  updateContract,
  refreshContractSnapshot,
  cancelContract,
  deleteContract,
  setFoalStatus,
};

export function useSalesCommands(): Commands<typeof SALES_COMMANDS> {
  return useCommands(SALES_COMMANDS);
}
