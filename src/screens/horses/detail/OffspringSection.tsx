import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { FloatingAddButton } from '@/components/controls/FloatingAddButton';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useOffspring } from '@/hooks/horses';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { useStackNavigation } from '@/screens/routes';

import { HorseCardList } from '../HorseCardList';

export function OffspringSection({ horse }: { horse: HorseDetail }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const offspringQuery = useOffspring(horse.id);
  const values = horse.sex === 'mare' ? { damId: horse.id, breedCode: horse.breedCode } : { sireId: horse.id };
  const addAction = {
    label: t('horses:offspring.add'),
    onPress: (): void => navigation.navigate('HorseEditor', { values }),
  };
  const emptyState = (
    <EmptyState
      icon="family-tree"
      title={t('horses:offspring.emptyTitle')}
      message={t('horses:offspring.emptyMessage')}
    >
      <Button icon="plus" {...addAction} />
    </EmptyState>
  );
  return (
    <QueryView query={offspringQuery}>
      {(offspring) => (
        <>
          <HorseCardList horses={offspring} emptyState={emptyState} />
          {offspring.length > 0 && <FloatingAddButton {...addAction} />}
        </>
      )}
    </QueryView>
  );
}
