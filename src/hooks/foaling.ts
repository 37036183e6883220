import type { UseQueryResult } from '@tanstack/react-query';

import type { DiaryEntry, FoalingDetail, FoalingWithBirths } from '@/models/foaling/foaling';
import { deleteDiaryEntry, getDiaryEntry, saveDiaryEntry } from '@/storage/repositories/foaling/diaryEntries';
import { finishFoaling } from '@/storage/repositories/foaling/finishFoaling';
import { getFoaling, listActiveFoalings } from '@/storage/repositories/foaling/foalingQueries';
import {
  deleteFoaling,
  setFoalCount,
  startFoaling,
  updateBirth,
  updateFoaling,
  updateMilestone,
} from '@/storage/repositories/foaling/foalings';

import { type Commands, useCommands, useDatabaseQuery, useEditedRecord } from './database';

const FOALING_COMMANDS = {
  startFoaling,
  updateFoaling,
  updateBirth,
  updateMilestone,
  setFoalCount,
  finishFoaling,
  deleteFoaling,
  saveDiaryEntry,
  deleteDiaryEntry,
};

export function useFoalingCommands(): Commands<typeof FOALING_COMMANDS> {
  return useCommands(FOALING_COMMANDS);
}

export function useFoaling(foalingId: string): UseQueryResult<FoalingDetail> {
  return useDatabaseQuery(['foaling', foalingId], (database) => getFoaling(database, foalingId));
}

export function useActiveFoalings(): UseQueryResult<FoalingWithBirths[]> {
  return useDatabaseQuery(['activeFoalings'], listActiveFoalings);
}

export function useEditedDiaryEntry(entryId: string | undefined): UseQueryResult<DiaryEntry | null> {
  return useEditedRecord(getDiaryEntry, entryId);
}
