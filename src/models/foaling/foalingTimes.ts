import type { Instant } from '../dates';
import { DomainError } from '../DomainError';
import type { FoalingErrorCode } from './errorCodes';
import { type FoalingWithBirths, listBirthTimes } from './foaling';
import { listMilestones } from './milestones';

function assertTimeOrder(earlier: Instant | null, later: Instant | null, code: FoalingErrorCode): void {
  if (earlier && later && earlier > later) {
    throw new DomainError(code, `Expected ${earlier} to be no later than ${later}`);
  }
}

/** Throws when a time of `foaling` lies after `now` or the times are in an impossible order. */
export function assertFoalingTimes(foaling: FoalingWithBirths, now: Instant): void {
  const birthTimes = listBirthTimes(foaling);
  const [firstBornAt = null] = birthTimes;
  const milestones = listMilestones(foaling);

  for (const time of [
    foaling.startedAt,
    foaling.endedAt,
    ...birthTimes,
    ...milestones.map(({ occurredAt }) => occurredAt),
  ]) {
    assertTimeOrder(time, now, 'foaling:errors.futureTime');
  }
  assertTimeOrder(foaling.startedAt, firstBornAt, 'foaling:errors.startAfterBirth');
  assertTimeOrder(foaling.startedAt, foaling.endedAt, 'foaling:errors.endBeforeStart');
  for (const { kind, bornAt, occurredAt } of milestones) {
    // A placenta can pass before a second twin is born.
    assertTimeOrder(kind === 'placenta' ? firstBornAt : bornAt, occurredAt, 'foaling:errors.beforeBirth');
  }
}
