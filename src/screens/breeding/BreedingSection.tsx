import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { FloatingAddButton } from '@/components/controls/FloatingAddButton';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useBreedingHistory } from '@/hooks/breeding';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type BreedingHistory, getActiveCovering } from '@/models/breeding/breedingHistory';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { useStackNavigation } from '@/screens/routes';

import { BreedingHistorySections } from './BreedingHistorySections';
import { useAddRecordMenuItems } from './breedingMenuItems';
import { OpenMareCard } from './OpenMareCard';
import { PregnancyCard } from './PregnancyCard';

function BreedingOverview({ history }: { history: BreedingHistory }): ReactElement {
  const { mareId } = history.mareState;
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const showMenu = useShowMenu();
  const addItems = useAddRecordMenuItems(mareId);
  const covering = getActiveCovering(history);
  const openPregnancy = (): void => navigation.navigate('Pregnancy', { mareId });

  if (history.coverings.length === 0 && history.heats.length === 0 && history.exams.length === 0) {
    return (
      <ScrollContent>
        <EmptyState icon="heart-multiple-outline" title={t('breeding:emptyTitle')} message={t('breeding:emptyMessage')}>
          {addItems.map(({ label, onPress }, index) => (
            <Button key={label} variant={index === 0 ? 'primary' : 'text'} label={label} onPress={onPress} />
          ))}
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <ScrollContent>
        {covering ? (
          <>
            <PregnancyCard covering={covering} onPress={openPregnancy} />
            <Button
              variant="tonal"
              icon="chart-timeline-variant"
              label={t('breeding:pregnancy.open')}
              onPress={openPregnancy}
            />
          </>
        ) : (
          <OpenMareCard mareState={history.mareState} />
        )}
        <BreedingHistorySections history={history} />
      </ScrollContent>
      <FloatingAddButton
        label={t('breeding:addRecord')}
        onPress={() => showMenu({ title: history.mareName, items: addItems })}
      />
    </>
  );
}

export function BreedingSection({ horse }: { horse: HorseDetail }): ReactElement {
  return (
    <QueryView query={useBreedingHistory(horse.id)}>{(history) => <BreedingOverview history={history} />}</QueryView>
  );
}
