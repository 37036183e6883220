import type { UseQueryResult } from '@tanstack/react-query';

import { createPlanTreatment } from '@/i18n/careLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { DueTask } from '@/models/care/dueItem';
import type { HandlingNote } from '@/models/care/handlingNote';
import { createEmptyTreatment, type HealthKind, type HealthRecord, type Treatment } from '@/models/care/healthRecord';
import type { Measurement } from '@/models/care/measurement';
import { repeatTreatment } from '@/models/care/nextDue';
import type { PlanItem } from '@/models/care/planItem';
import type { ShowResultInput } from '@/models/care/showResult';
import type { TrainingRecordInput } from '@/models/care/trainingRecord';
import type { Horse } from '@/models/horses/horse';
import { listBatchRecordIds } from '@/storage/repositories/care/batchTreatments';
import { getHandlingNote } from '@/storage/repositories/care/handlingNotes';
import { getHealthRecord, getLastUsedHealthKind } from '@/storage/repositories/care/healthRecords';
import { getMeasurement, listMeasurements } from '@/storage/repositories/care/measurements';
import { getPlanItem } from '@/storage/repositories/care/planItems';
import { getShowResult, getShowResultDefaults } from '@/storage/repositories/care/showResults';
import { getTrainingDefaults, getTrainingRecord } from '@/storage/repositories/care/trainingRecords';
import { getHorse } from '@/storage/repositories/horses/horses';

import { useEditedRecord, useEditorQuery } from './database';

/** Loads the initial values of a new health record, which completes `completedItem` if that is given. */
export function useNewTreatment(completedItem?: DueTask, kind?: HealthKind | null): UseQueryResult<Treatment> {
  const localization = useLocalization();
  const { today } = localization;
  return useEditorQuery(async (database) => {
    if (!completedItem) return createEmptyTreatment(kind ?? (await getLastUsedHealthKind(database)), today);
    if (completedItem.source === 'planItem') return createPlanTreatment(localization, completedItem, today);
    return repeatTreatment(await getHealthRecord(database, completedItem.id), today);
  });
}

/** `batchSize` is 0 for a record that was entered alone. */
export function useEditedHealthRecord(recordId: string): UseQueryResult<{ record: HealthRecord; batchSize: number }> {
  return useEditorQuery(async (database) => {
    const record = await getHealthRecord(database, recordId);
    return { record, batchSize: record.batchId ? (await listBatchRecordIds(database, record.batchId)).length : 0 };
  });
}

export interface EditedMeasurement {
  horse: Horse;
  measurement: Measurement | null;
  otherMeasurements: Measurement[];
}

export function useEditedMeasurement(horseId: string, recordId: string | undefined): UseQueryResult<EditedMeasurement> {
  return useEditorQuery(async (database) => ({
    horse: await getHorse(database, horseId),
    measurement: recordId ? await getMeasurement(database, recordId) : null,
    otherMeasurements: (await listMeasurements(database, horseId)).filter(({ id }) => id !== recordId),
  }));
}

export function useEditedTraining(horseId: string, recordId: string | undefined): UseQueryResult<TrainingRecordInput> {
  return useEditorQuery((database) =>
    recordId ? getTrainingRecord(database, recordId) : getTrainingDefaults(database, horseId),
  );
}

export function useEditedShowResult(horseId: string, recordId: string | undefined): UseQueryResult<ShowResultInput> {
  return useEditorQuery((database) =>
    recordId ? getShowResult(database, recordId) : getShowResultDefaults(database, horseId),
  );
}

export function useEditedHandlingNote(noteId: string | undefined): UseQueryResult<HandlingNote | null> {
  return useEditedRecord(getHandlingNote, noteId);
}

export function useEditedPlanItem(itemId: string | undefined): UseQueryResult<PlanItem | null> {
  return useEditedRecord(getPlanItem, itemId);
}
