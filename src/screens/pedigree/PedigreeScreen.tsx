import type { ReactElement } from 'react';

import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryView } from '@/components/states/QueryView';
import { useHorsePedigree } from '@/hooks/pedigree';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { RouteProps } from '@/screens/routes';

import { HorsePortrait } from './HorsePortrait';
import { InbreedingCard } from './InbreedingCard';
import { LinkSuggestionSection } from './LinkSuggestionSection';
import { PedigreeChart } from './PedigreeChart';
import { SharedAncestorList } from './SharedAncestorList';

export function PedigreeScreen({ route }: RouteProps<'Pedigree'>): ReactElement {
  const { t } = useLocalization();
  const pedigreeQuery = useHorsePedigree(route.params.horseId);
  return (
    <StackScreen title={t('horses:groups.pedigree')}>
      <QueryView query={pedigreeQuery}>
        {({ horse, pedigree, suggestions }) => (
          <ScrollContent>
            <InbreedingCard
              label={t('pedigree:inbreeding.ofHorse')}
              result={pedigree.inbreeding}
              leading={<HorsePortrait horse={horse} />}
            />
            <LinkSuggestionSection suggestions={suggestions} />
            <SharedAncestorList ancestors={pedigree.sharedAncestors} />
            <PedigreeChart title={t('pedigree:chart.ancestors')} tree={pedigree.tree} suggestions={suggestions} />
          </ScrollContent>
        )}
      </QueryView>
    </StackScreen>
  );
}
