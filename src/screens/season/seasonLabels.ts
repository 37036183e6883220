import { formatDueTitle } from '@/i18n/careLabels';
import { joinFacts } from '@/i18n/formatters';
import type { Localization } from '@/i18n/localization';
import { calculateFoalingDates, getGestationStartDate } from '@/models/breeding/gestation';
import { compareDates } from '@/models/dates';
import type { MareExam } from '@/models/season/mareExam';
import { getUrgency, type NextAction } from '@/models/season/nextAction';
import type { SeasonEntry } from '@/models/season/seasonSummary';
import type { TimelineMark } from '@/models/season/timeline';

export function formatSeasonStatus(
  localization: Localization,
  { mare, status }: SeasonEntry,
  isCurrentYear: boolean,
): string {
  const { t } = localization;
  const formatDate = isCurrentYear ? localization.formatShortDate : localization.formatDate;
  const { group, heat } = status;
  if (heat === null) {
    const heatDate = mare.heatDates.at(-1);
    return heatDate ? t('season:status.lastHeat', { date: formatDate(heatDate) }) : t('season:status.notCovered');
  }
  if (group === 'inFoal') {
    const { dueDate } = calculateFoalingDates(getGestationStartDate(heat));
    return t('season:status.due', { date: formatDate(dueDate) });
  }

  const date = formatDate(heat.closedDate ?? heat.date);
  if (group === 'covered') return t('season:status.covered', { date });
  if (heat.status === 'pregnancyLoss') return t('season:status.pregnancyLoss', { date });
  if (group === 'open') return t('breeding:status.notPregnant');
  if (heat.liveFoalCount === 0) return t('season:status.stillbirth', { date });
  return heat.liveFoalCount > 1 ? t('season:status.twins', { date }) : t('season:status.foaled', { date });
}

export function formatNextAction(localization: Localization, action: NextAction): string {
  const { t, today, formatShortDate } = localization;
  const title =
    action.kind === 'planItem' ? formatDueTitle(localization, action.item) : t(`season:next.${action.kind}`);
  if (action.date === null || action.kind === 'covering' || action.kind === 'foaling') return title;
  if (action.date === today) return joinFacts(title, t('season:next.today'));

  const date = formatShortDate(action.date);
  return joinFacts(title, getUrgency(action, today) === 'overdue' ? t('season:next.overdue', { date }) : date);
}

/** Returns the text equivalent of a timeline: one sentence per mark, in date order. */
export function describeTimeline({ t, formatDate }: Localization, marks: readonly TimelineMark[]): string {
  if (marks.length === 0) return t('season:timeline.empty');
  return [...marks]
    .sort(
      (first, second) => compareDates(first.startDate, second.startDate) || compareDates(first.endDate, second.endDate),
    )
    .map(({ kind, startDate, endDate }) => {
      const event = t(`season:marks.${kind}`);
      return startDate === endDate
        ? t('season:timeline.day', { event, date: formatDate(startDate) })
        : t('season:timeline.period', { event, startDate: formatDate(startDate), endDate: formatDate(endDate) });
    })
    .join(' ');
}

export function formatExamFindings({ t, formatNumber }: Localization, exam: MareExam): string {
  const { teasingScore, leftFollicleMm, rightFollicleMm, oedemaScore, embryoCount } = exam;
  return joinFacts(
    teasingScore !== null && t('season:findings.teasing', { score: teasingScore }),
    leftFollicleMm !== null && t('season:findings.leftFollicle', { size: formatNumber(leftFollicleMm) }),
    rightFollicleMm !== null && t('season:findings.rightFollicle', { size: formatNumber(rightFollicleMm) }),
    oedemaScore !== null && t('season:findings.oedema', { score: oedemaScore }),
    exam.hasFluid && t('season:exam.hasFluid'),
    exam.hasOvulated && t('season:exam.hasOvulated'),
    embryoCount === 0 && t('season:findings.noEmbryo'),
    embryoCount !== null && embryoCount > 0 && t('season:findings.embryos', { count: embryoCount }),
    exam.hasHeartbeat && t('season:exam.hasHeartbeat'),
    exam.notes,
  );
}
