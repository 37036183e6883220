import type { UseQueryResult } from '@tanstack/react-query';

import type { DueItem } from '@/models/care/dueItem';
import type { FoalOverview } from '@/models/care/foalOverview';
import type { HealthKind, HealthRecord } from '@/models/care/healthRecord';
import type { Measurement } from '@/models/care/measurement';
import type { PlanItem, PlanOwner } from '@/models/care/planItem';
import type { ShowResult } from '@/models/care/showResult';
import type { TrainingRecord } from '@/models/care/trainingRecord';
import { deleteBatchTreatment, saveBatchTreatment } from '@/storage/repositories/care/batchTreatments';
import {
  completeDueItem,
  listDueItems,
  moveDueItem,
  reopenDueItem,
  skipDueItem,
} from '@/storage/repositories/care/dueItems';
import { getFoalOverview } from '@/storage/repositories/care/foalOverview';
import { deleteHandlingNote, saveHandlingNote } from '@/storage/repositories/care/handlingNotes';
import {
  deleteHealthRecord,
  listHealthRecords,
  listUsedProducts,
  saveHealthRecord,
} from '@/storage/repositories/care/healthRecords';
import { deleteMeasurement, listMeasurements, saveMeasurement } from '@/storage/repositories/care/measurements';
import { listPlanItems, removePlanItem, savePlanItem } from '@/storage/repositories/care/planItems';
import { deleteShowResult, listShowResults, saveShowResult } from '@/storage/repositories/care/showResults';
import { startFoalPlan } from '@/storage/repositories/care/syncPlans';
import {
  deleteTrainingRecord,
  listTrainingRecords,
  saveTrainingRecord,
} from '@/storage/repositories/care/trainingRecords';

import { type Commands, useCommands, useDatabaseQuery } from './database';

const CARE_COMMANDS = {
  saveHealthRecord,
  deleteHealthRecord,
  saveBatchTreatment,
  deleteBatchTreatment,
  completeDueItem,
  moveDueItem,
  skipDueItem,
  reopenDueItem,
  startFoalPlan,
  savePlanItem,
  removePlanItem,
  saveMeasurement,
  deleteMeasurement,
  saveTrainingRecord,
  deleteTrainingRecord,
  saveShowResult,
  deleteShowResult,
  saveHandlingNote,
  deleteHandlingNote,
};

export function useCareCommands(): Commands<typeof CARE_COMMANDS> {
  return useCommands(CARE_COMMANDS);
}

export function useHealthOverview(horseId: string): UseQueryResult<{ dueItems: DueItem[]; records: HealthRecord[] }> {
  return useDatabaseQuery(['healthOverview', horseId], async (database) => ({
    dueItems: await listDueItems(database, { horseId }),
    records: await listHealthRecords(database, horseId),
  }));
}

/** Returns no products while those of `kind` load. */
export function useUsedProducts(kind: HealthKind): string[] {
  const { data = [], isPlaceholderData } = useDatabaseQuery(['usedProducts', kind], (database) =>
    listUsedProducts(database, kind),
  );
  return isPlaceholderData ? [] : data;
}

export function usePlanItems(owner: PlanOwner): UseQueryResult<PlanItem[]> {
  return useDatabaseQuery(['planItems', owner], (database) => listPlanItems(database, owner));
}

export function useMeasurements(horseId: string): UseQueryResult<Measurement[]> {
  return useDatabaseQuery(['measurements', horseId], (database) => listMeasurements(database, horseId));
}

export function useTrainingRecords(horseId: string): UseQueryResult<TrainingRecord[]> {
  return useDatabaseQuery(['trainingRecords', horseId], (database) => listTrainingRecords(database, horseId));
}

export function useShowResults(horseId: string): UseQueryResult<ShowResult[]> {
  return useDatabaseQuery(['showResults', horseId], (database) => listShowResults(database, horseId));
}

export function useFoalOverview(foalId: string): UseQueryResult<FoalOverview> {
  return useDatabaseQuery(['foalOverview', foalId], (database) => getFoalOverview(database, foalId));
}
