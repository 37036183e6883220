import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryView } from '@/components/states/QueryView';
import { useMatingPlan } from '@/hooks/pedigree';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useStackNavigation } from '@/screens/routes';

import { GeneticRiskSection } from './GeneticRiskSection';
import { GeneticWarnings } from './GeneticWarnings';
import { HorsePortrait } from './HorsePortrait';
import { InbreedingCard } from './InbreedingCard';
import { LinkSuggestionSection } from './LinkSuggestionSection';
import { PedigreeChart } from './PedigreeChart';
import { SharedAncestorList } from './SharedAncestorList';

interface MatingPlanViewProps {
  mareId: string;
  stallionId: string;
  onChangeHorse: (sex: 'mare' | 'stallion') => void;
  onCompare: () => void;
}

export function MatingPlanView({ mareId, stallionId, onChangeHorse, onCompare }: MatingPlanViewProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const planQuery = useMatingPlan(stallionId, mareId);
  // A second editor above the unsaved one would record the covering twice.
  const isCoveringEditorOpen = navigation.getState().routes.some(({ name }) => name === 'CoveringEditor');
  const changeStallion = { label: t('horses:sex.stallion'), onPress: (): void => onChangeHorse('stallion') };
  const changeMare = { label: t('horses:sex.mare'), onPress: (): void => onChangeHorse('mare') };

  return (
    <QueryView query={planQuery}>
      {(plan) => (
        <>
          <ScrollContent>
            <InbreedingCard
              label={t('pedigree:inbreeding.ofFoal')}
              result={plan.pedigree.inbreeding}
              leading={<HorsePortrait horse={plan.sire} changeAction={changeStallion} />}
              trailing={<HorsePortrait horse={plan.dam} changeAction={changeMare} />}
            />
            <GeneticWarnings plan={plan} />
            <LinkSuggestionSection suggestions={plan.suggestions} />
            <SharedAncestorList ancestors={plan.pedigree.sharedAncestors} />
            <PedigreeChart
              title={t('horses:groups.pedigree')}
              tree={plan.pedigree.tree}
              suggestions={plan.suggestions}
            />
            <GeneticRiskSection plan={plan} />
            <Button variant="text" icon="sort-ascending" label={t('pedigree:planner.compare')} onPress={onCompare} />
          </ScrollContent>
          {!isCoveringEditorOpen && (
            <BottomBar>
              <Button
                isExpanded
                label={t('pedigree:planner.recordCovering')}
                onPress={() => navigation.replace('CoveringEditor', { mareId, stallionId })}
              />
            </BottomBar>
          )}
        </>
      )}
    </QueryView>
  );
}
