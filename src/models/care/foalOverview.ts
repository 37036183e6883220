import type { IsoDate } from '../dates';
import type { FoalingDetail } from '../foaling/foaling';
import { isYearOnly } from '../horses/birthDate';
import type { Horse } from '../horses/horse';
import type { HandlingNote } from './handlingNote';
import type { MetricValue } from './measurement';
import type { PlanItem } from './planItem';

export interface FoalOverview {
  /** Null unless the day is known. */
  birthDate: IsoDate | null;
  /** In kilograms, oldest first. */
  weights: MetricValue[];
  /** The dam's latest recorded weight. */
  matureWeightKg: number | null;
  /** In order of due date. */
  planItems: PlanItem[];
  /** Newest first. */
  handlingNotes: HandlingNote[];
  /** Null for a foal that was not created by a foaling. */
  foaling: FoalingDetail | null;
  twin: Horse | null;
}

export function getFullBirthDate({ birthDate }: Pick<Horse, 'birthDate'>): IsoDate | null {
  return birthDate === null || isYearOnly(birthDate) ? null : birthDate;
}
