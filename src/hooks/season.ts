import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CoveringDetail } from '@/models/breeding/breedingHistory';
import { getYear, type IsoDate } from '@/models/dates';
import { createEmptyExam, type MareExamInput } from '@/models/season/mareExam';
import type { SeasonEntry, SeasonSummary } from '@/models/season/seasonSummary';
import type { BreedingRates } from '@/models/season/statistics';
import { findUpcomingCheckDate } from '@/models/season/vetRound';
import { getCoveringDetail, listStallionCoverings } from '@/storage/repositories/breeding/breedingHistory';
import { deleteMareExam, getMareExamInput, saveMareExam } from '@/storage/repositories/season/mareExams';
import { getSeasonSummary, getStallionRates } from '@/storage/repositories/season/seasonSummary';

import { type Commands, useCommands, useDatabaseQuery, useEditorQuery } from './database';

const SEASON_COMMANDS = { saveMareExam, deleteMareExam, getCoveringDetail };

export interface EditedExam {
  initialValues: MareExamInput;
  /** The mares of a vet round. Empty when a stored exam is edited. */
  roundEntries: SeasonEntry[];
}

export function useSeasonCommands(): Commands<typeof SEASON_COMMANDS> {
  return useCommands(SEASON_COMMANDS);
}

export function useSeasonSummary(year: number): UseQueryResult<SeasonSummary> {
  const { language, today } = useLocalization();
  return useDatabaseQuery(['seasonSummary', year, language, today], (database) =>
    getSeasonSummary(database, { year, language }),
  );
}

export function useStallionCoverings(
  stallionId: string,
): UseQueryResult<{ coverings: CoveringDetail[]; rates: BreedingRates }> {
  return useDatabaseQuery(['stallionCoverings', stallionId], async (database) => ({
    coverings: await listStallionCoverings(database, stallionId),
    rates: await getStallionRates(database, stallionId),
  }));
}

export function useEditedExam(target: { mareId: string; examId?: string; date?: IsoDate }): UseQueryResult<EditedExam> {
  const { language, today } = useLocalization();
  const { mareId, examId, date = today } = target;
  return useEditorQuery(async (database) => {
    if (examId) return { initialValues: await getMareExamInput(database, examId), roundEntries: [] };

    const { entries: roundEntries } = await getSeasonSummary(database, { year: getYear(today), language });
    const nextCheckDate = findUpcomingCheckDate(roundEntries, mareId, date);
    return { initialValues: { ...createEmptyExam(mareId, date), nextCheckDate }, roundEntries };
  });
}
