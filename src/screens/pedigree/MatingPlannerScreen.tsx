import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useGoBack } from '@/components/layout/useGoBack';
import { EmptyState } from '@/components/states/EmptyState';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { listAvailableStallions } from '@/models/horses/horseList';
import { listAvailableMares } from '@/models/pedigree/matingPlan';
import { PedigreeExportButton } from '@/screens/documents/PedigreeExportButton';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import { HorsePickerSheet } from '@/screens/horses/HorsePickerSheet';
import { type RouteProps, useStackNavigation } from '@/screens/routes';

import { MatingPlanView } from './MatingPlanView';
import { StallionRanking } from './StallionRanking';
import { useOpenPlanner } from './useOpenPlanner';

const CANDIDATE_SELECTORS = { mare: listAvailableMares, stallion: listAvailableStallions };

export function MatingPlannerScreen({ route }: RouteProps<'MatingPlanner'>): ReactElement {
  const { mareId, stallionId, rankedMareId } = route.params;
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const openPlanner = useOpenPlanner();
  const goBack = useGoBack();
  const [pickerSex, setPickerSex] = useState<'mare' | 'stallion' | null>(null);

  function openRanking(): void {
    if (mareId === rankedMareId) goBack();
    else openPlanner({ mareId });
  }

  function renderContent(): ReactElement {
    if (mareId === undefined) {
      return (
        <ScrollContent>
          {stallionId !== undefined && <HorseCaption horseId={stallionId} />}
          <EmptyState title={t('pedigree:planner.emptyTitle')} message={t('pedigree:planner.emptyMessage')}>
            <Button icon="magnify" label={t('pedigree:planner.choose.mare')} onPress={() => setPickerSex('mare')} />
          </EmptyState>
        </ScrollContent>
      );
    }
    if (stallionId === undefined) return <StallionRanking mareId={mareId} />;
    return (
      <MatingPlanView mareId={mareId} stallionId={stallionId} onChangeHorse={setPickerSex} onCompare={openRanking} />
    );
  }

  return (
    <StackScreen
      title={t('pedigree:planner.title')}
      actions={
        mareId !== undefined && stallionId !== undefined && <PedigreeExportButton sireId={stallionId} damId={mareId} />
      }
    >
      {renderContent()}
      {pickerSex && (
        <HorsePickerSheet
          title={t(`pedigree:planner.choose.${pickerSex}`)}
          selectedId={route.params[`${pickerSex}Id`] ?? null}
          selectCandidates={CANDIDATE_SELECTORS[pickerSex]}
          onSelect={({ id }) => navigation.setParams({ [`${pickerSex}Id`]: id })}
          onClose={() => setPickerSex(null)}
        />
      )}
    </StackScreen>
  );
}
