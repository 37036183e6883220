import { joinFacts } from '@/i18n/formatters';
import type { Localization } from '@/i18n/localization';
import { compareDates } from '@/models/dates';
import type { FoalingWithBirths } from '@/models/foaling/foaling';
import { isMilestoneOpen, listMilestones, type Milestone } from '@/models/foaling/milestones';
import type { Reminder } from '@/services/Scheduler';

function createAlert({ t, formatTime }: Localization, foaling: FoalingWithBirths, milestone: Milestone): Reminder {
  const { birthId, kind, deadline } = milestone;
  const twin = foaling.births.length > 1 ? foaling.births.find(({ id }) => id === birthId) : undefined;
  return {
    id: `${kind}:${birthId ?? foaling.id}`,
    channel: 'foaling',
    triggerAt: deadline,
    title: joinFacts(
      foaling.mareName,
      twin && t('foaling:birth.numbered', { position: twin.position }),
      t(`calendar:notifications.milestones.${kind}`),
    ),
    body: t('calendar:notifications.milestoneLate', { time: formatTime(deadline) }),
    target: { type: 'foaling', id: foaling.id },
  };
}

/** Returns an alert for the deadline of each open milestone of the live `foalings`, earliest first. */
export function createFoalingAlerts(localization: Localization, foalings: readonly FoalingWithBirths[]): Reminder[] {
  return foalings
    .filter(({ isLive }) => isLive)
    .flatMap((foaling) =>
      listMilestones(foaling)
        .filter(isMilestoneOpen)
        .map((milestone) => createAlert(localization, foaling, milestone)),
    )
    .sort((first, second) => compareDates(first.triggerAt, second.triggerAt));
}
