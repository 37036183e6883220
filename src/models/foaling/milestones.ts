import { addMinutes, compareDates, countMinutesBetween, type Instant } from '../dates';
import { type FoalingWithBirths, listBirthTimes } from './foaling';

export const BIRTH_MILESTONE_KINDS = ['standing', 'colostrum', 'urination'] as const;
export type MilestoneKind = (typeof BIRTH_MILESTONE_KINDS)[number] | 'placenta';

/** The 1-2-3 rule, and first urination by 12 hours. */
const DEADLINE_MINUTES: Record<MilestoneKind, number> = { standing: 60, colostrum: 120, placenta: 180, urination: 720 };
const TIMER_MINUTES = 24 * 60;

export interface Milestone {
  foalingId: string;
  /** Null for the placenta, which belongs to the foaling. */
  birthId: string | null;
  kind: MilestoneKind;
  /** The birth from which the deadline counts. For the placenta it is the last one. */
  bornAt: Instant;
  deadline: Instant;
  occurredAt: Instant | null;
  isDismissed: boolean;
}

/** Lists the milestones of every live foal that has been born, then the placenta. Before a birth there are none. */
export function listMilestones(foaling: FoalingWithBirths): Milestone[] {
  const milestones: Omit<Milestone, 'foalingId' | 'deadline'>[] = [];
  for (const birth of foaling.births) {
    if (birth.bornAt === null || birth.outcome !== 'live') continue;
    for (const kind of BIRTH_MILESTONE_KINDS) {
      milestones.push({
        kind,
        birthId: birth.id,
        bornAt: birth.bornAt,
        occurredAt: birth[`${kind}At`],
        isDismissed: birth[`${kind}Dismissed`],
      });
    }
  }
  const lastBornAt = listBirthTimes(foaling).at(-1);
  if (lastBornAt) {
    milestones.push({
      kind: 'placenta',
      birthId: null,
      bornAt: lastBornAt,
      occurredAt: foaling.placentaAt,
      isDismissed: foaling.placentaDismissed,
    });
  }
  return milestones.map((milestone) => ({
    ...milestone,
    foalingId: foaling.id,
    deadline: addMinutes(milestone.bornAt, DEADLINE_MINUTES[milestone.kind]),
  }));
}

/** Returns `foaling` with the milestones of each archived or deleted horse dismissed, because those have no reminders. */
export function dismissInactiveMilestones(
  foaling: FoalingWithBirths,
  activeHorseIds: ReadonlySet<string | null>,
): FoalingWithBirths {
  // A foal has no horse until the foaling is finished.
  const births = foaling.births.map((birth) =>
    !foaling.isFinished || activeHorseIds.has(birth.foalId)
      ? birth
      : { ...birth, standingDismissed: true, colostrumDismissed: true, urinationDismissed: true },
  );
  return { ...foaling, births, placentaDismissed: foaling.placentaDismissed || !activeHorseIds.has(foaling.mareId) };
}

export function isMilestoneOpen({ occurredAt, isDismissed }: Milestone): boolean {
  return occurredAt === null && !isDismissed;
}

export function isMilestoneOverdue(milestone: Milestone, now: Instant): boolean {
  return isMilestoneOpen(milestone) && now >= milestone.deadline;
}

/** Returns the open milestone with the earliest deadline. */
export function getNextMilestone(milestones: readonly Milestone[]): Milestone | undefined {
  return milestones.filter(isMilestoneOpen).sort((first, second) => compareDates(first.deadline, second.deadline))[0];
}

/** A live foaling has timers until a day after its last birth, or after its start while no foal is born. */
export function hasTimers(foaling: FoalingWithBirths, now: Instant): boolean {
  return (
    foaling.isLive && countMinutesBetween(listBirthTimes(foaling).at(-1) ?? foaling.startedAt, now) < TIMER_MINUTES
  );
}

/** A foaling needs attention until it is finished, and after that while a timed milestone is open. */
export function isFoalingActive(foaling: FoalingWithBirths, now: Instant): boolean {
  return !foaling.isFinished || (hasTimers(foaling, now) && listMilestones(foaling).some(isMilestoneOpen));
}
