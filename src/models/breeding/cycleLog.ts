import { compareDates, countDaysBetween, type IsoDate } from '../dates';
import type { MareExam } from '../season/mareExam';
import type { BreedingHistory } from './breedingHistory';
import type { HeatCycle } from './heatCycle';

/** A longer gap spans a pregnancy or a winter and says nothing about her cycle. */
const MAX_INTERVAL_DAYS = 60;

type CycleLogEntry =
  | { type: 'heat'; date: IsoDate; heat: HeatCycle; intervalDays: number | null }
  | { type: 'exam'; date: IsoDate; exam: MareExam };

/** Merges heats and exams, newest first. `intervalDays` counts from the heat before. */
export function listCycleLog({ heats, exams }: Pick<BreedingHistory, 'heats' | 'exams'>): CycleLogEntry[] {
  const examEntries = exams.map((exam): CycleLogEntry => ({ type: 'exam', date: exam.date, exam }));
  const heatEntries = heats.map((heat, index): CycleLogEntry => {
    const previousHeat = heats[index + 1];
    const gapDays = previousHeat ? countDaysBetween(previousHeat.startDate, heat.startDate) : Infinity;
    return { type: 'heat', date: heat.startDate, heat, intervalDays: gapDays <= MAX_INTERVAL_DAYS ? gapDays : null };
  });
  return [...examEntries, ...heatEntries].sort((first, second) => compareDates(second.date, first.date));
}
