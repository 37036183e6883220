import { countDaysBetween, type IsoDate } from '../dates';
import type { MareExam } from '../season/mareExam';
import { type Covering, getCoveringStatus } from './covering';
import { getGestationStartDate } from './gestation';
import type { HeatCycle } from './heatCycle';
import type { MareState } from './mareState';
import type { PregnancyNote } from './pregnancyNote';
import type { PregnancyReading } from './pregnancyReading';

/** A covering whose name fields also hold the names of linked horses. */
export interface CoveringDetail extends Covering {
  mareName: string;
  foalingId: string | null;
  /** Comma-separated; null until a foaling with a live foal is finished. */
  foalNames: string | null;
}

/** All lists are newest first. */
export interface BreedingHistory {
  mareName: string;
  mareState: MareState;
  coverings: CoveringDetail[];
  heats: HeatCycle[];
  exams: MareExam[];
}

export interface PregnancyRecords {
  /** Oldest first. */
  readings: PregnancyReading[];
  notes: PregnancyNote[];
}

export function getActiveCovering({ coverings, mareState }: BreedingHistory): CoveringDetail | undefined {
  return coverings.find(({ id }) => id === mareState.activeCovering?.id);
}

export interface PastPregnancy {
  covering: CoveringDetail;
  result: 'liveFoal' | 'stillbirth' | 'pregnancyLoss';
  endDate: IsoDate;
  lengthDays: number;
}

/** Lists the coverings that ended in a foaling or a lost pregnancy. One that never took was no pregnancy. */
export function listPastPregnancies(coverings: readonly CoveringDetail[]): PastPregnancy[] {
  return coverings.flatMap((covering) => {
    const status = getCoveringStatus(covering);
    const endDate = covering.closedDate;
    if (endDate === null || (status !== 'foaled' && status !== 'pregnancyLoss')) return [];

    const foalingResult = covering.foalNames === null ? 'stillbirth' : 'liveFoal';
    const lengthDays = countDaysBetween(getGestationStartDate(covering), endDate);
    return [{ covering, result: status === 'foaled' ? foalingResult : status, endDate, lengthDays }];
  });
}
