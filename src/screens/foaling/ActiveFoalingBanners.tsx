import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useActiveFoalings } from '@/hooks/foaling';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { isFoalingActive } from '@/models/foaling/milestones';
import { useStackNavigation } from '@/screens/routes';
import { useCurrentMinute } from '@/services/useClock';

import { describeFoalingProgress, getFoalingTitle } from './foalingLabels';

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
          tone="warning"
          icon="timer-outline"
          title={getFoalingTitle(localization, foaling, now)}
          message={describeFoalingProgress(localization, foaling, now)}
          onPress={() => navigation.navigate('Foaling', { foalingId: foaling.id })}
        />
      ))}
    </>
  );
}
