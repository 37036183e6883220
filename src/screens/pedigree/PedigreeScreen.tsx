import type { ReactElement } from 'react';

import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryView } from '@/components/states/QueryView';
import { useHorsePedigree } from '@/hooks/pedigree';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { PedigreeExportButton } from '@/screens/documents/PedigreeExportButton';
import type { RouteProps } from '@/screens/routes';

import { HorsePortrait } from './HorsePortrait';
import { InbreedingCard } from './InbreedingCard';
import { LinkSuggestionSection } from './LinkSuggestionSection';
import { PedigreeChart } from './PedigreeChart';
import { SharedAncestorList } from './SharedAncestorList';

export function PedigreeScreen({ route }: RouteProps<'Pedigree'>): ReactElement {
  const { horseId } = route.params;
  const { t } = useLocalization();
  const pedigreeQuery = useHorsePedigree(horseId);
  return (
    <StackScreen
      title={t('horses:groups.pedigree')}
      actions={pedigreeQuery.isSuccess && <PedigreeExportButton horseId={horseId} />}
    >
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
