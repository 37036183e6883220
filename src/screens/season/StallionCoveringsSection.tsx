import { type ReactElement, useState } from 'react';

import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { RecordList } from '@/components/lists/RecordList';
import { QueryView } from '@/components/states/QueryView';
import { useStallionCoverings } from '@/hooks/season';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CoveringDetail } from '@/models/breeding/breedingHistory';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { listAvailableMares } from '@/models/season/availableMares';
import { CoveringRow } from '@/screens/breeding/CoveringRow';
import { EmptyHistory, HistoryList } from '@/screens/care/HistoryList';
import { HorsePickerSheet } from '@/screens/horses/HorsePickerSheet';
import { useStackNavigation } from '@/screens/routes';

import { RatesCard } from './RatesCard';

function renderCovering(covering: CoveringDetail): ReactElement {
  return <CoveringRow covering={covering} title={covering.mareName} />;
}

export function StallionCoveringsSection({ horse }: { horse: HorseDetail }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addAction = { label: t('breeding:covering.add'), onPress: (): void => setIsPickerOpen(true) };
  return (
    <>
      <QueryView query={useStallionCoverings(horse.id)}>
        {({ coverings, rates }) => {
          const summary = <RatesCard isRaised title={t('season:stallion.allSeasons')} rates={rates} />;
          // A gelding keeps his history but cannot be chosen for a new covering.
          if (horse.sex === 'gelding') {
            const header = (
              <Column>
                {summary}
                <Section title={t('horses:sections.coverings')} />
              </Column>
            );
            return <RecordList header={header} items={coverings} renderRow={renderCovering} />;
          }
          if (coverings.length > 0) {
            return <HistoryList summary={summary} items={coverings} renderRow={renderCovering} addAction={addAction} />;
          }
          return (
            <EmptyHistory
              icon="heart-multiple-outline"
              title={t('season:stallion.emptyTitle')}
              message={t('season:stallion.emptyMessage')}
              addAction={addAction}
            />
          );
        }}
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
