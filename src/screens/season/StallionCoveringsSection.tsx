import { type ReactElement, useState } from 'react';

import { QueryView } from '@/components/states/QueryView';
import { useStallionCoverings } from '@/hooks/season';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { listAvailableMares } from '@/models/season/availableMares';
import { CoveringRow } from '@/screens/breeding/CoveringRow';
import { EmptyHistory, HistoryList } from '@/screens/care/HistoryList';
import { HorsePickerSheet } from '@/screens/horses/HorsePickerSheet';
import { useStackNavigation } from '@/screens/routes';

import { RatesCard } from './RatesCard';

export function StallionCoveringsSection({ horse }: { horse: HorseDetail }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addAction = { label: t('breeding:covering.add'), onPress: (): void => setIsPickerOpen(true) };
  return (
    <>
      <QueryView query={useStallionCoverings(horse.id)}>
        {({ coverings, rates }) =>
          coverings.length === 0 ? (
            <EmptyHistory
              icon="heart-multiple-outline"
              title={t('season:stallion.emptyTitle')}
              message={t('season:stallion.emptyMessage')}
              addAction={addAction}
            />
          ) : (
            <HistoryList
              summary={<RatesCard isRaised title={t('season:stallion.allSeasons')} rates={rates} />}
              items={coverings}
              renderRow={(covering) => <CoveringRow covering={covering} title={covering.mareName} />}
              addAction={addAction}
            />
          )
        }
      </QueryView>
      {isPickerOpen && (
        <HorsePickerSheet
          title={t('season:stallion.chooseMare')}
          selectedId={null}
          selectCandidates={listAvailableMares}
          onSelect={(mare) => navigation.navigate('CoveringEditor', { mareId: mare.id, stallionId: horse.id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
