import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { MenuButton } from '@/components/overlays/MenuButton';
import { QueryScreen } from '@/components/states/QueryView';
import { useBreedingHistory } from '@/hooks/breeding';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type BreedingHistory, getActiveCovering } from '@/models/breeding/breedingHistory';
import { isNearTerm } from '@/models/breeding/gestation';
import { useFoalingLauncher } from '@/screens/foaling/useFoalingLauncher';
import type { RouteProps } from '@/screens/routes';

import { BreedingHistorySections } from './BreedingHistorySections';
import { useAddRecordMenuItems, useOutcomeMenuItems } from './breedingMenuItems';
import { OpenMareCard } from './OpenMareCard';
import { OutcomeButtons } from './OutcomeButtons';
import { PregnancyCard } from './PregnancyCard';
import { PregnancyRecordSections } from './PregnancyRecordSections';

function PregnancyView({ history }: { history: BreedingHistory }): ReactElement {
  const { mareName, mareState } = history;
  const { t, today } = useLocalization();
  const { openFoaling } = useFoalingLauncher();
  const covering = getActiveCovering(history);
  const menuItems = [...useAddRecordMenuItems(mareState.mareId), ...useOutcomeMenuItems(covering)];

  return (
    <StackScreen title={mareName} actions={<MenuButton title={mareName} items={menuItems} />}>
      <ScrollContent>
        {covering ? (
          <>
            <PregnancyCard covering={covering} />
            {covering.pregnancyState === 'unknown' && <OutcomeButtons coveringId={covering.id} />}
            <PregnancyRecordSections covering={covering} />
          </>
        ) : (
          <OpenMareCard mareState={mareState} />
        )}
        <BreedingHistorySections history={history} />
      </ScrollContent>
      {covering && (
        <BottomBar>
          <Button
            isExpanded
            size={isNearTerm(covering, today) ? 'large' : 'medium'}
            variant={isNearTerm(covering, today) ? 'primary' : 'tonal'}
            label={covering.foalingId ? t('foaling:start.continue') : t('foaling:start.record')}
            onPress={() => openFoaling(covering)}
          />
        </BottomBar>
      )}
    </StackScreen>
  );
}

export function PregnancyScreen({ route }: RouteProps<'Pregnancy'>): ReactElement {
  const historyQuery = useBreedingHistory(route.params.mareId);
  return <QueryScreen query={historyQuery}>{(history) => <PregnancyView history={history} />}</QueryScreen>;
}
