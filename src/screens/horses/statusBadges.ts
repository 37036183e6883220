import type { BadgeProps } from '@/components/Badge';
import type { Localization } from '@/i18n/localization';
import { calculateFoalingDates } from '@/models/breeding/gestation';
import { getHeatStatus, type MareState } from '@/models/breeding/mareState';
import { countDaysBetween } from '@/models/dates';
import type { HorseListItem } from '@/models/horses/horseList';

function getMareBadge({ t, today, formatShortDate }: Localization, mareState: MareState): BadgeProps | null {
  if (mareState.activeCovering) {
    const { gestationStartDate, isConfirmed } = mareState.activeCovering;
    const day = countDaysBetween(gestationStartDate, today);
    const date = formatShortDate(calculateFoalingDates(gestationStartDate).dueDate);
    return isConfirmed
      ? { tone: 'warning', label: t('horses:status.inFoal', { day, date }) }
      : { tone: 'neutral', label: t('horses:status.covered', { day }) };
  }

  const heat = getHeatStatus(mareState, today);
  if (!heat) return null;
  if (heat.kind === 'inHeat') return { tone: 'accent', label: t('horses:status.inHeat', { day: heat.heatDay }) };
  if (heat.date === today) return { tone: 'accent', label: t('horses:status.heatExpectedToday') };
  return { tone: 'accent', label: t('horses:status.heatExpected', { date: formatShortDate(heat.date) }) };
}

export function listStatusBadges(localization: Localization, horse: HorseListItem): BadgeProps[] {
  const { t } = localization;
  if (horse.archiveReason) return [{ tone: 'neutral', label: t(`horses:status.archived.${horse.archiveReason}`) }];
  if (horse.isPedigreeOnly) return [{ tone: 'neutral', label: t('horses:status.pedigreeOnly') }];

  const badges: BadgeProps[] = [];
  const mareBadge = horse.mareState && getMareBadge(localization, horse.mareState);
  if (mareBadge) badges.push(mareBadge);
  if (horse.isFoal && horse.foalStatus) {
    const tone = horse.foalStatus === 'available' ? 'success' : 'info';
    badges.push({ tone, label: t(`horses:status.foal.${horse.foalStatus}`) });
  }
  if (horse.isExternal) badges.push({ tone: 'neutral', label: t('horses:status.external') });
  return badges;
}
