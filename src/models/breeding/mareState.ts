import { addCalendarDays, countDaysBetween, type IsoDate } from '../dates';

export const HEAT_CYCLE_DAYS = 21;
const FOAL_HEAT_DAY = 7;
const HEAT_DURATION_DAYS = 6;

export interface ActiveCovering {
  id: string;
  gestationStartDate: IsoDate;
  isConfirmed: boolean;
}

/** The few facts of a mare's history from which her current status derives. */
export interface MareState {
  mareId: string;
  /** Her confirmed covering, otherwise her latest open one since her last foaling. */
  activeCovering: ActiveCovering | null;
  lastHeatDate: IsoDate | null;
  lastFoalingDate: IsoDate | null;
  lastPregnancyLossDate: IsoDate | null;
}

export interface BreedingMare {
  name: string;
  state: MareState;
}

export interface ExpectedHeat {
  date: IsoDate;
  isFoalHeat: boolean;
}

export type HeatStatus = { kind: 'inHeat'; heatDay: number } | ({ kind: 'expected' } & ExpectedHeat);

/** Returns the next expected heat, which may lie in the past. A heat that preceded a pregnancy predicts nothing. */
export function calculateExpectedHeat(state: MareState): ExpectedHeat | null {
  const { activeCovering, lastHeatDate, lastFoalingDate, lastPregnancyLossDate } = state;
  if (activeCovering?.isConfirmed) return null;

  if (lastHeatDate && lastHeatDate > (lastFoalingDate ?? '') && lastHeatDate >= (lastPregnancyLossDate ?? '')) {
    return { date: addCalendarDays(lastHeatDate, HEAT_CYCLE_DAYS), isFoalHeat: false };
  }
  if (lastFoalingDate && lastFoalingDate > (lastPregnancyLossDate ?? '')) {
    return { date: addCalendarDays(lastFoalingDate, FOAL_HEAT_DAY), isFoalHeat: true };
  }
  return null;
}

/** Returns the heat that a status badge mentions on `today`; null once the expected heat would be over. */
export function getHeatStatus(state: MareState, today: IsoDate): HeatStatus | null {
  const expectedHeat = calculateExpectedHeat(state);
  if (!expectedHeat || countDaysBetween(expectedHeat.date, today) >= HEAT_DURATION_DAYS) return null;

  if (state.lastHeatDate && !expectedHeat.isFoalHeat) {
    const heatDay = countDaysBetween(state.lastHeatDate, today) + 1;
    if (heatDay <= HEAT_DURATION_DAYS) return { kind: 'inHeat', heatDay };
  }
  return { kind: 'expected', ...expectedHeat };
}
