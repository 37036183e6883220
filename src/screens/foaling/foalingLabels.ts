import { formatMinutes } from '@/i18n/durationLabels';
import { joinFacts } from '@/i18n/formatters';
import type { Localization } from '@/i18n/localization';
import { countMinutesBetween, type Instant } from '@/models/dates';
import { type FoalingWithBirths, listBirthTimes } from '@/models/foaling/foaling';
import { getNextMilestone, hasTimers, listMilestones, type Milestone } from '@/models/foaling/milestones';

export function getFoalingTitle({ t }: Localization, foaling: FoalingWithBirths, now: Instant): string {
  const name = foaling.mareName;
  return hasTimers(foaling, now) && !foaling.isFinished
    ? t('foaling:title.live', { name })
    : t('foaling:title.record', { name });
}

export function describeTimeAfterBirth(localization: Localization, bornAt: Instant, occurredAt: Instant): string {
  const duration = formatMinutes(localization, Math.max(0, countMinutesBetween(bornAt, occurredAt)));
  return localization.t('foaling:milestone.after', { duration });
}

/** `now` is null for a foaling without timers. */
export function describeMilestone(localization: Localization, milestone: Milestone, now: Instant | null): string {
  const { t, formatTime } = localization;
  const { bornAt, occurredAt } = milestone;
  if (occurredAt) return joinFacts(formatTime(occurredAt), describeTimeAfterBirth(localization, bornAt, occurredAt));
  if (now === null || milestone.isDismissed) return t('foaling:notRecorded');
  const time = formatTime(milestone.deadline);
  return now >= milestone.deadline
    ? t('foaling:milestone.overdue', { time })
    : t('foaling:milestone.expected', { time });
}

export function describeFoalingProgress(localization: Localization, foaling: FoalingWithBirths, now: Instant): string {
  const { t, formatTime } = localization;
  const nextMilestone = getNextMilestone(listMilestones(foaling));
  if (!hasTimers(foaling, now)) return t('foaling:notFinished');
  if (nextMilestone)
    return joinFacts(
      t(`foaling:milestones.${nextMilestone.kind}`),
      describeMilestone(localization, nextMilestone, now),
    );
  return listBirthTimes(foaling).length === 0
    ? t('foaling:timer.startedAt', { time: formatTime(foaling.startedAt) })
    : t('foaling:notFinished');
}
