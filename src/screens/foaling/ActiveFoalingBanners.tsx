import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useActiveFoalings } from '@/hooks/foaling';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Instant } from '@/models/dates';
import type { FoalingWithBirths } from '@/models/foaling/foaling';
import { hasTimers, isFoalingActive, isMilestoneOverdue, listMilestones } from '@/models/foaling/milestones';
import { useStackNavigation } from '@/screens/routes';
import { useCurrentMinute } from '@/services/useClock';

import { describeFoalingProgress, getFoalingTitle } from './foalingLabels';

function hasOverdueMilestone(foaling: FoalingWithBirths, now: Instant): boolean {
  return hasTimers(foaling, now) && listMilestones(foaling).some((milestone) => isMilestoneOverdue(milestone, now));
}

export function ActiveFoalingBanners(): ReactElement {
  const localization = useLocalization();
  const navigation = useStackNavigation();
  const now = useCurrentMinute();
  const foalings = useActiveFoalings().data?.filter((foaling) => isFoalingActive(foaling, now));
  return (
    <>
      {foalings?.map((foaling) => (
        <Banner
          key={foaling.id}
          tone={hasOverdueMilestone(foaling, now) ? 'error' : 'warning'}
          icon="timer-outline"
          title={getFoalingTitle(localization, foaling, now)}
          message={describeFoalingProgress(localization, foaling, now)}
          onPress={() => navigation.navigate('Foaling', { foalingId: foaling.id })}
        />
      ))}
    </>
  );
}
