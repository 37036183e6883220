import type { UseQueryResult } from '@tanstack/react-query';

import type { BreedingHistory, CoveringDetail, PregnancyRecords } from '@/models/breeding/breedingHistory';
import type { Covering, CoveringInput } from '@/models/breeding/covering';
import type { HeatCycle } from '@/models/breeding/heatCycle';
import type { PregnancyNote } from '@/models/breeding/pregnancyNote';
import type { PregnancyReadingInput, ReadingKind } from '@/models/breeding/pregnancyReading';
import { useServices } from '@/services/Services';
import {
  getBreedingHistory,
  getCoveringDetail,
  getPregnancyRecords,
} from '@/storage/repositories/breeding/breedingHistory';
import {
  closeCovering,
  confirmCovering,
  findOtherPregnancy,
  undoCoveringOutcome,
} from '@/storage/repositories/breeding/coveringOutcomes';
import {
  deleteCovering,
  getCovering,
  getCoveringDefaults,
  saveCovering,
} from '@/storage/repositories/breeding/coverings';
import { deleteHeatCycle, getHeatCycle, saveHeatCycle } from '@/storage/repositories/breeding/heatCycles';
import {
  deletePregnancyNote,
  deletePregnancyReading,
  getLastUsedUnit,
  getPregnancyNote,
  getPregnancyReading,
  savePregnancyNote,
  savePregnancyReading,
} from '@/storage/repositories/breeding/pregnancyRecords';

import { type Commands, useCommands, useDatabaseQuery, useEditedRecord, useEditorQuery } from './database';

const BREEDING_COMMANDS = {
  saveCovering,
  deleteCovering,
  confirmCovering,
  closeCovering,
  undoCoveringOutcome,
  saveHeatCycle,
  deleteHeatCycle,
  savePregnancyReading,
  deletePregnancyReading,
  savePregnancyNote,
  deletePregnancyNote,
};

export function useBreedingCommands(): Commands<typeof BREEDING_COMMANDS> {
  return useCommands(BREEDING_COMMANDS);
}

export function useBreedingHistory(mareId: string): UseQueryResult<BreedingHistory> {
  return useDatabaseQuery(['breedingHistory', mareId], (database) => getBreedingHistory(database, mareId));
}

export function useCoveringDetail(coveringId: string): UseQueryResult<CoveringDetail> {
  return useDatabaseQuery(['coveringDetail', coveringId], (database) => getCoveringDetail(database, coveringId));
}

export function usePregnancyRecords(coveringId: string): UseQueryResult<PregnancyRecords> {
  return useDatabaseQuery(['pregnancyRecords', coveringId], (database) => getPregnancyRecords(database, coveringId));
}

export function useEditedCovering(mareId: string, coveringId: string | undefined): UseQueryResult<CoveringInput> {
  return useEditorQuery((database) =>
    coveringId ? getCovering(database, coveringId) : getCoveringDefaults(database, mareId),
  );
}

export function useEditedOutcome(
  coveringId: string,
): UseQueryResult<{ covering: Covering; otherPregnancy: Covering | null }> {
  return useEditorQuery(async (database) => {
    const covering = await getCovering(database, coveringId);
    return { covering, otherPregnancy: await findOtherPregnancy(database, covering) };
  });
}

export function useEditedHeatCycle(heatId: string | undefined): UseQueryResult<HeatCycle | null> {
  return useEditedRecord(getHeatCycle, heatId);
}

export function useEditedPregnancyNote(noteId: string | undefined): UseQueryResult<PregnancyNote | null> {
  return useEditedRecord(getPregnancyNote, noteId);
}

export function useEditedReading(
  coveringId: string,
  kind: ReadingKind,
  readingId: string | undefined,
): UseQueryResult<Partial<PregnancyReadingInput>> {
  const { clock } = useServices();
  return useEditorQuery(async (database) =>
    readingId
      ? getPregnancyReading(database, readingId)
      : { coveringId, kind, measuredAt: clock.getNow().toISOString(), unit: await getLastUsedUnit(database, kind) },
  );
}
