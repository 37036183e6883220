import { compareDates, countDaysBetween, type IsoDate } from '../dates';
import { DomainError } from '../DomainError';
import type { Covering } from './covering';

const SAME_HEAT_MAX_GAP_DAYS = 7;

export type CoveringOutcome = Pick<
  Covering,
  'pregnancyState' | 'confirmedDate' | 'closeReason' | 'closedDate' | 'closeNote' | 'isClosedAutomatically'
>;

export const NO_OUTCOME: CoveringOutcome = {
  pregnancyState: 'unknown',
  confirmedDate: null,
  closeReason: null,
  closedDate: null,
  closeNote: '',
  isClosedAutomatically: false,
};

/** Returns true when the user recorded an outcome on this covering, as opposed to one that another covering implies. */
export function hasOwnOutcome(covering: CoveringOutcome): boolean {
  return covering.pregnancyState !== 'unknown' && !covering.isClosedAutomatically;
}

/** Splits one mare's coverings into heats, in date order. Coverings at most 7 days apart share a heat. */
export function groupByHeat<Item extends { date: IsoDate }>(coverings: readonly Item[]): Item[][] {
  const heats: Item[][] = [];
  for (const covering of [...coverings].sort((first, second) => compareDates(first.date, second.date))) {
    const heat = heats.at(-1);
    const previous = heat?.at(-1);
    if (heat && previous && countDaysBetween(previous.date, covering.date) <= SAME_HEAT_MAX_GAP_DAYS)
      heat.push(covering);
    else heats.push([covering]);
  }
  return heats;
}

function getImpliedOutcome(
  covering: Covering,
  heat: readonly Covering[],
  coverings: readonly Covering[],
): CoveringOutcome {
  // A result cannot speak for a covering that took place after it.
  const isHeatDecided = heat.some(
    (other) => hasOwnOutcome(other) && (other.closedDate ?? other.confirmedDate ?? '') >= covering.date,
  );
  const hasLaterOutcome = coverings.some((other) => hasOwnOutcome(other) && other.date > covering.date);
  if (!isHeatDecided && !hasLaterOutcome) return NO_OUTCOME;

  const closeReason = isHeatDecided || covering !== heat.at(-1) ? 'sameHeat' : 'notPregnant';
  return { ...NO_OUTCOME, pregnancyState: 'lost', closeReason, isClosedAutomatically: true };
}

/**
 * Returns one mare's coverings with every implied outcome recomputed: an outcome closes the other open coverings of
 * its heat and all earlier ones. Removing the outcome reopens them, which is how a state change is undone.
 */
export function applyImpliedOutcomes(coverings: readonly Covering[]): Covering[] {
  return groupByHeat(coverings).flatMap((heat) =>
    heat.map((covering) =>
      hasOwnOutcome(covering) ? covering : { ...covering, ...getImpliedOutcome(covering, heat, coverings) },
    ),
  );
}

/** Returns the outcome before the last state change: a closed pregnancy was confirmed, anything else was open. */
export function getPreviousOutcome({ pregnancyState, confirmedDate }: Covering): CoveringOutcome {
  if (pregnancyState === 'confirmed' || confirmedDate === null) return NO_OUTCOME;
  return { ...NO_OUTCOME, pregnancyState: 'confirmed', confirmedDate };
}

export function getFoaledOutcome({ confirmedDate }: Covering, foalingDate: IsoDate): CoveringOutcome {
  return {
    ...NO_OUTCOME,
    pregnancyState: 'foaled',
    // An old pregnancy is often confirmed with the default date, today, just before its foaling is entered.
    confirmedDate: confirmedDate && confirmedDate <= foalingDate ? confirmedDate : null,
    closedDate: foalingDate,
  };
}

export function assertNotBeforeCovering(field: string, date: IsoDate, covering: Covering): void {
  if (date < covering.date) {
    const message = `Expected ${field} on or after ${covering.date} for covering ${covering.id}, received ${date}`;
    throw new DomainError('breeding:errors.beforeCovering', message, { field });
  }
}
