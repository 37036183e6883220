import { addLocalDays, type Instant } from '../dates';
import { DomainError } from '../DomainError';
import type { FoalingErrorCode } from './errorCodes';
import { type Foaling, type FoalingWithBirths, listBirthTimes } from './foaling';
import { listMilestones, type Milestone } from './milestones';

export const FOALING_TIME_FIELDS = ['startedAt', 'endedAt', 'placentaAt'] as const;
export const BIRTH_TIME_FIELDS = ['bornAt', 'standingAt', 'colostrumAt', 'urinationAt'] as const;

/** Returns every time of `foaling` and its births, earliest first. */
function listRecordedTimes(foaling: FoalingWithBirths): Instant[] {
  const foalingTimes = FOALING_TIME_FIELDS.map((field) => foaling[field]);
  const birthTimes = foaling.births.flatMap((birth) => BIRTH_TIME_FIELDS.map((field) => birth[field]));
  return [...foalingTimes, ...birthTimes].filter((time) => time !== null).sort();
}

/** Returns `now`, or the latest time of `foaling` if the device clock has been set back since it was recorded. */
export function getMonotonicNow(foaling: FoalingWithBirths, now: Instant): Instant {
  const latestTime = listRecordedTimes(foaling).at(-1) ?? now;
  return latestTime > now ? latestTime : now;
}

/** A placenta can pass before a second twin is born, so it follows the first birth. */
function getEarliestMilestoneTime(foaling: FoalingWithBirths, birthId: Milestone['birthId']): Instant | null {
  const bornAt =
    birthId === null ? listBirthTimes(foaling)[0] : foaling.births.find(({ id }) => id === birthId)?.bornAt;
  return bornAt ?? null;
}

/** Returns the time to store for a milestone: not before the birth while the device clock is set back to before it. */
export function clampMilestoneTime(
  foaling: FoalingWithBirths,
  { birthId, occurredAt }: Pick<Milestone, 'birthId' | 'occurredAt'>,
  now: Instant,
): Instant | null {
  const earliestTime = getEarliestMilestoneTime(foaling, birthId);
  if (occurredAt === null || earliestTime === null) return occurredAt;
  return now < earliestTime && occurredAt < earliestTime ? earliestTime : occurredAt;
}

/**
 * Returns a start and end that enclose the births of `foaling`, after one of them moved from `previousBornAt`.
 * The start of a past foaling and the end of any foaling default to a birth time, and then move with it.
 */
export function fitPeriodToBirths(
  foaling: FoalingWithBirths,
  previousBornAt: Instant | null,
): Pick<Foaling, 'startedAt' | 'endedAt'> {
  const { startedAt, endedAt, isLive } = foaling;
  const [firstBornAt = startedAt, lastBornAt = firstBornAt] = listBirthTimes(foaling);
  const movesStart = firstBornAt < startedAt || (!isLive && startedAt === previousBornAt);
  const movesEnd = endedAt !== null && (lastBornAt > endedAt || endedAt === previousBornAt);
  return { startedAt: movesStart ? firstBornAt : startedAt, endedAt: movesEnd ? lastBornAt : endedAt };
}

/** Returns the `fields` of `row` that hold a time, each moved by `dayCount` days. */
export function shiftTimes<Field extends string>(
  row: Record<NoInfer<Field>, Instant | null>,
  fields: readonly Field[],
  dayCount: number,
): Partial<Record<Field, Instant>> {
  const times: Partial<Record<Field, Instant>> = {};
  for (const field of fields) {
    const time = row[field];
    if (time !== null) times[field] = addLocalDays(time, dayCount);
  }
  return times;
}

function assertTimeOrder(earlier: Instant | null, later: Instant | null, code: FoalingErrorCode): void {
  if (earlier && later && earlier > later) {
    throw new DomainError(code, `Expected ${earlier} to be no later than ${later}`);
  }
}

/** Throws when a time of `foaling` lies after `now` or the times are in an impossible order. */
export function assertFoalingTimes(foaling: FoalingWithBirths, now: Instant): void {
  const [firstBornAt = null] = listBirthTimes(foaling);
  for (const time of listRecordedTimes(foaling)) assertTimeOrder(time, now, 'foaling:errors.futureTime');
  assertTimeOrder(foaling.startedAt, firstBornAt, 'foaling:errors.startAfterBirth');
  assertTimeOrder(foaling.startedAt, foaling.endedAt, 'foaling:errors.endBeforeStart');
  for (const { birthId, occurredAt } of listMilestones(foaling)) {
    assertTimeOrder(getEarliestMilestoneTime(foaling, birthId), occurredAt, 'foaling:errors.beforeBirth');
  }
}
