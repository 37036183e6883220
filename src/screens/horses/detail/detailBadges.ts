import type { BadgeProps } from '@/components/Badge';
import type { Localization } from '@/i18n/localization';
import type { HorseDetail } from '@/models/horses/horseDetail';

import { listStatusBadges } from '../statusBadges';

/** Lists the status badges, most important first, and then the win count. */
export function listDetailBadges(localization: Localization, horse: HorseDetail): BadgeProps[] {
  const badges = listStatusBadges(localization, horse);
  if (horse.winCount === 0) return badges;
  const label = localization.t('care:shows.wins', { count: horse.winCount });
  return [...badges, { tone: 'gold', icon: 'trophy', label }];
}
